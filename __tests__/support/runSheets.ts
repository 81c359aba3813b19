import fc from 'fast-check';
import { MINUTE, toIso, toMs } from '../../utils/time/days';

/** A time on the second day of the sample gala, in Paris. */
export const at = (clock, day = '2031-06-12') => new Date(`${day}T${clock}:00+02:00`).toISOString();

/** Evenings that run through midnight: a plain one, and those on which the clocks change. */
const EVENINGS = [
  { zone: 'Europe/Paris', start: '2031-06-12T19:00:00.000Z' },
  { zone: 'Europe/Paris', start: '2031-03-29T21:00:00.000Z' },
  { zone: 'Europe/Paris', start: '2031-10-25T20:00:00.000Z' },
  { zone: 'America/Santiago', start: '2031-09-07T01:00:00.000Z' },
  { zone: 'Australia/Lord_Howe', start: '2031-04-05T11:00:00.000Z' },
];

const fives = (min, max) => fc.integer({ min, max }).map((steps) => steps * 5);
const rarely = fc.nat(7).map((draw) => draw === 0);

/** A night of moments with gaps, overlaps and tracks, and a delay from one of them: `from` picks which. */
export const lateNights = fc
  .record({
    evening: fc.constantFrom(...EVENINGS),
    rows: fc.array(
      fc.record({
        after: fives(0, 12),
        length: fc.option(fives(1, 14), { freq: 4 }),
        track: fc.constantFrom(null, 'Stage', 'Garden'),
        fixed: rarely,
        allDay: rarely,
      }),
      { minLength: 8, maxLength: 24 },
    ),
    from: fc.nat(8),
    minutes: fc.integer({ min: -90, max: 120 }).filter(Boolean),
    allTracks: fc.boolean(),
  })
  .map(({ evening, rows, ...delay }) => {
    let start = toMs(evening.start);
    const moments = rows.map(({ after, length, ...flags }, index) => {
      start += after * MINUTE;
      const endsAt = length && toIso(start + length * MINUTE);
      return { title: `Moment ${index}`, startsAt: toIso(start), endsAt, ...flags };
    });
    return { zone: evening.zone, moments, ...delay };
  })
  .filter(({ moments }) => moments.some(({ fixed, allDay }) => !fixed && !allDay));

export function delayIn(moments, { from, minutes, allTracks }) {
  const movable = moments.filter(({ fixed, allDay }) => !fixed && !allDay);
  return { from: movable[from % movable.length], minutes, allTracks };
}

/** Changes moments in one batch, by title, as this person sees them now. */
export async function changeMoments(person, path, byTitle) {
  const moments = await person.get(`${path}/moments`);
  const update = Object.entries(byTitle).map(([name, fields]) => {
    const { id, updatedAt } = moments.find(({ title }) => title === name);
    return { id, updatedAt, ...fields };
  });
  return (await person.post(`${path}/moments/batch`, { update })).batchId;
}
