import { openFile, openText } from '../../../utils/import/openSource';
import { readSource } from '../../../utils/import/readSource';
import { eventSpan } from '../../../utils/time/eventDays';
import { clockIn, dayIn } from '../../../utils/time/zone';

export const noPause = () => undefined;

export const spanOf = (firstDay, lastDay = firstDay, zone = 'Europe/Paris') =>
  eventSpan({ firstDay, lastDay }, zone);

/** Friday to Sunday. */
export const WEEKEND = spanOf('2027-06-11', '2027-06-13');

export async function read(content, event = WEEKEND, choices = {}) {
  const source = await (typeof content === 'string'
    ? openText(content, noPause)
    : openFile(content, noPause));
  return readSource(source, event, choices, noPause);
}

/** Each row as "06-12 19:00 06-12 21:00 Dinner", then each error as "4 invalid time". */
export async function outline(content, event = WEEKEND, choices = {}) {
  const { rows, errors } = await read(content, event, choices);
  const at = (instant) =>
    instant && `${dayIn(instant, event.timeZone).slice(5)} ${clockIn(instant, event.timeZone)}`;
  return [
    ...rows.map((row) => [at(row.startsAt), at(row.endsAt), row.title].filter(Boolean).join(' ')),
    ...errors.map(({ line, reason }) => `${line} ${reason}`),
  ];
}
