import { calendarOf } from '../../support/importFiles';
import { outline, read, spanOf, WEEKEND } from './support';

const entry = (lines) => outline(calendarOf(`SUMMARY:A|${lines}`));

test.each([
  ['/mozilla.org/20050126_1/America/New_York', '16:00'],
  ['"(UTC-05:00) Eastern Time (US & Canada)"', '16:00'],
  ['(UTC-05:00) Eastern Time (US & Canada)', '16:00'],
  ['"(GMT+00:00) Dublin, Edinburgh, Lisbon, London"', '11:00'],
  ['"(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi"', '06:30'],
  ['Pacific Daylight Time', '19:00'],
  ['US/Central', '17:00'],
  ['GMT+0300', '09:00'],
])('the zone %s needs no definition', async (zone, clock) => {
  expect(await entry(`DTSTART;TZID=${zone}:20270612T100000`)).toEqual([`06-12 ${clock} A`]);
});

test.each([
  ['DTSTART;TZID=BST:20270612T100000', 'unknown time zone'],
  ['DTSTART;TZID=Mars/Olympus:20270612T100000', 'unknown time zone'],
  ['DTSTART:20270612T250000', 'invalid time'],
  ['DTSTART:20270230T100000', 'invalid date'],
  ['DTSTART:20270328T023000', 'invalid time: the clocks skip it that night'],
  ['DTEND:20270612T100000', 'missing start'],
  ['DTSTART:20270612T100000|DTEND:20270612T090000', 'end is before start'],
  ['DTSTART:20270612T100000|DURATION:soon', 'invalid duration'],
  ['DTSTART:20270612T100000|RRULE:FREQ=SOMETIMES', 'invalid repeat rule'],
])('%s is an error on the line where its entry begins', async (lines, reason) => {
  const good = 'SUMMARY:Folded| title|not a property|DTSTART:20270611T080000';
  expect(await outline(calendarOf(good, `SUMMARY:A|${lines}`))).toEqual([
    '06-11 08:00 Foldedtitle',
    `8 ${reason}`,
  ]);
});

test.each([
  ['20270611T100000|RRULE:FREQ=DAILY;COUNT=2', ['06-11 10:00', '06-12 10:00']],
  ['20270611T100000|RRULE:FREQ=DAILY;UNTIL=20270612', ['06-11 10:00', '06-12 10:00']],
  ['20270611T100000|RRULE:FREQ=DAILY;UNTIL=20270612T080000Z;', ['06-11 10:00', '06-12 10:00']],
  ['20270611T100000|RRULE:FREQ=DAILY|EXDATE;VALUE=DATE:20270612,20270614', ['06-11 10:00', '06-13 10:00']],
  ['20270611T100000|RDATE:20270613T150000,20270611T100000', ['06-11 10:00', '06-13 15:00']],
  ['20270612T090000|RRULE:FREQ=DAILY;BYHOUR=15,9;COUNT=3', ['06-12 09:00', '06-12 15:00', '06-13 09:00']],
  ['19990102T100000|RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU', ['06-12 10:00', '06-13 10:00']],
  ['19990109T100000|RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU', []],
  ['20200111T100000|RRULE:FREQ=MONTHLY;BYDAY=2SA', ['06-12 10:00']],
  ['19800612T100000|RRULE:FREQ=YEARLY', ['06-12 10:00']],
  ['20200101T100000|RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', []],
])('series %s', async (lines, starts) => {
  expect(await entry(`DTSTART:${lines}`)).toEqual(starts.map((start) => `${start} A`));
});

test('an exception changes its own series only, and keeps the key of its occurrence', async () => {
  const daily = (uid) => `UID:${uid}|SUMMARY:${uid}|DTSTART:20270611T100000|RRULE:FREQ=DAILY;COUNT=2`;
  const moved = 'UID:a|RECURRENCE-ID:20270612T080000Z|DTSTART:20270613T120000';
  const text = calendarOf(daily('a'), daily('b'), moved);
  expect((await outline(text)).sort()).toEqual([
    '06-11 10:00 a',
    '06-11 10:00 b',
    '06-12 10:00 b',
    '06-13 12:00 a',
  ]);
  const keys = async (calendar) => (await read(calendar)).rows.map((row) => row.key).sort();
  expect(await keys(text)).toEqual(await keys(calendarOf(daily('a'), daily('b'))));
});

test('a change to this and all later occurrences', async () => {
  const series = 'UID:a|SUMMARY:A|DTSTART:20270611T100000|RRULE:FREQ=DAILY;COUNT=3';
  const later = 'UID:a|SUMMARY:B|RECURRENCE-ID;RANGE=THISANDFUTURE:20270612T100000|DTSTART:20270612T110000';
  expect((await outline(calendarOf(series, later))).sort()).toEqual([
    '06-11 10:00 A',
    '06-12 11:00 B',
    '06-13 11:00 B',
  ]);
});

test('of several versions of an entry, the last', async () => {
  const version = (sequence, time) => `UID:a|SUMMARY:A|SEQUENCE:${sequence}|DTSTART:20270611T${time}00`;
  expect(await outline(calendarOf(version(2, '1200'), version(1, '1000'), version(2, '1200')))).toEqual([
    '06-11 12:00 A',
  ]);
});

test('a day lasts until the same clock time, also when the clocks change', async () => {
  const text = calendarOf(
    'SUMMARY:A|DTSTART:20270327T120000|DURATION:P1DT1H',
    'SUMMARY:B|DTSTART;VALUE=DATE:20270328',
  );
  expect(await outline(text, spanOf('2027-03-27'))).toEqual([
    '03-27 12:00 03-28 13:00 A',
    '03-28 00:00 03-29 00:00 B',
  ]);
});

test('text loses its escapes, and place and note come along', async () => {
  const text = calendarOf(
    'SUMMARY;LANGUAGE=en:Toasts\\, then: cake|LOCATION:Hall A, east|DESCRIPTION:One\\nTwo|DTSTART:20270611T100000',
  );
  expect((await read(text, WEEKEND)).rows).toMatchObject([
    { title: 'Toasts, then: cake', place: 'Hall A, east', note: 'One\nTwo' },
  ]);
});

test.each(['\n', '\r', '\r\r\n'])(
  'a file with %j line ends keeps folded titles and line numbers',
  async (end) => {
    const text = calendarOf('SUMMARY:Do| ors|DTSTART:20270611T080000', 'SUMMARY:B').replaceAll('\r\n', end);
    expect(await outline(Buffer.from(text))).toEqual(['06-11 08:00 Doors', '7 missing start']);
  },
);

test('a calendar that is cut off is refused, since its missing entries would be offered for removal', async () => {
  await expect(read(calendarOf('SUMMARY:A|DTSTART:20270611T100000').slice(0, 50))).rejects.toThrow('cut off');
});
