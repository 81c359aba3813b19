import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { describeError, describeMapping, describeReading, isOutsideEvent } from '../../utils/import/describe';
import { checkImportSize, openFile } from '../../utils/import/openSource';
import { readSource, type SourceReading } from '../../utils/import/readSource';
import { DATE_ORDERS } from '../../utils/import/sheet/fields';
import { eventSpan, type EventSpan } from '../../utils/time/eventDays';
import { isDay, isTimeZone } from '../../utils/time/parse';
import { clockIn, dayIn } from '../../utils/time/zone';
import { count, dotted, listOf } from '../../utils/words';

const USAGE =
  'Usage: production-book check-timeline FILE --zone ZONE --from DATE --to DATE ' +
  `[--json] [--sheet NAME] [--dates ${DATE_ORDERS.join('|')}]`;

function readOptions(args: string[]) {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { zone: text, from: text, to: text, sheet: text, dates: text, json: { type: 'boolean' } },
  });
  const [file] = positionals;
  const { zone, from, to = from, sheet, dates, json } = values;
  if (!file || positionals.length > 1) throw new Error(USAGE);
  if (!zone || !isTimeZone(zone)) throw new Error('--zone must be a time zone such as Europe/Paris');
  if (!from || !isDay(from)) throw new Error('--from must be a date such as 2027-06-12');
  if (!to || !isDay(to) || to < from) throw new Error('--to must be a date, and not before --from');
  const dateOrder = DATE_ORDERS.find((order) => order === dates);
  if (dates && !dateOrder) throw new Error(`--dates must be ${DATE_ORDERS.join(' or ')}`);
  const event = eventSpan({ firstDay: from, lastDay: to }, zone);
  return { file, json, event, choices: { worksheet: sheet, dateOrder } };
}

async function readBytes(file: string): Promise<Uint8Array> {
  const found = await stat(file).catch(() => null);
  if (!found || found.isDirectory()) throw new Error(`There is no file ${file}`);
  checkImportSize(found.size);
  return readFile(file);
}

/** What the preview would ask or point out, beyond the moments and errors. */
function remarksOn(reading: SourceReading, event: EventSpan): string[] {
  const { worksheet, worksheets, columns, mapping, guessed, firstDay, rows, skipped } = reading;
  const outside = rows.filter((row) => isOutsideEvent(row, event)).length;
  return [
    worksheets.length > 1 && `Read worksheet “${worksheet}” of ${listOf(worksheets)}; --sheet picks another`,
    ...guessed.map((field) => `No header names the ${field}: took ${columns[mapping.indexOf(field)]?.name}`),
    firstDay && `The first rows have no date, and were put on ${firstDay}`,
    outside > 0 && `${count(outside, 'moment')} outside the event’s dates`,
    ...skipped.map(({ line }) => `line ${line}: skipped as a heading`),
    ...rows.flatMap(({ line, warnings }) => warnings.map((warning) => `line ${line}: ${warning}`)),
  ].filter((remark) => typeof remark === 'string');
}

function asText(reading: SourceReading, zone: string): string {
  const { rows, errors } = reading;
  const moments = rows.map(({ title, startsAt, endsAt, allDay, isKey }) => {
    const times = allDay ? 'all day' : clockIn(startsAt, zone) + (endsAt ? `–${clockIn(endsAt, zone)}` : '');
    return `${dayIn(startsAt, zone)}  ${times.padEnd(11)}  ${dotted(title, isKey && 'key')}`;
  });
  return [
    ...describeMapping(reading).split('\n').filter(Boolean),
    ...moments,
    ...errors.map((error) => dotted(describeError(error), error.value)),
    `${count(rows.length, 'valid row')}, ${count(errors.length, 'error')}`,
  ]
    .map((line) => line.replace(/\p{Cc}+/gu, ' '))
    .join('\n');
}

export async function checkTimeline(args: string[]): Promise<void> {
  const { file, json, event, choices } = readOptions(args);
  const withoutPause = () => undefined;
  const source = await openFile(await readBytes(file), withoutPause);
  const reading = await readSource(source, event, choices, withoutPause);

  const { missing, ambiguous, rows, errors } = reading;
  if (missing.length > 0) {
    throw new Error(
      `No column holds the ${listOf(missing)}. Add a header row such as: title,date,start,end,key`,
    );
  }
  if (ambiguous && !reading.dateOrder) {
    const [dayFirst, monthFirst] = DATE_ORDERS.map((order) => describeReading(ambiguous, order));
    throw new Error(
      `Day and month are ambiguous: “${ambiguous.text}” on line ${ambiguous.line} is ${dayFirst} with ` +
        `--dates day-first, or ${monthFirst} with --dates month-first`,
    );
  }

  for (const remark of remarksOn(reading, event)) console.error(remark);
  const result = {
    moments: rows.map(({ title, startsAt, endsAt, isKey = false }) => ({ title, startsAt, endsAt, isKey })),
    errors: errors.map(({ line, reason }) => ({ line, reason })),
  };
  console.log(json ? JSON.stringify(result, null, 2) : asText(reading, event.timeZone));
}
