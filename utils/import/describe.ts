import { toMs } from '../time/days';
import { eventDays, type EventSpan } from '../time/eventDays';
import { formatDay } from '../time/format';
import { timelineDay } from '../timeline/order';
import { dotted, fold, listOf } from '../words';
import type { Incoming } from './match/incoming';
import type { FileRow, RowError } from './reading';
import type { SourceReading } from './readSource';
import { FIELD_LABELS, type DateOrder } from './sheet/fields';
import type { AmbiguousDate } from './sheet/readSheet';

export const describeError = ({ line, reason }: RowError): string => `line ${line}: ${reason}`;

/** "5 June 2027", as the ambiguous date reads in that order. */
export function describeReading({ days }: AmbiguousDate, order: DateOrder): string {
  const day = days[order];
  return day ? formatDay(day, 'd MMMM yyyy') : 'no real date';
}

/** The small hours after the last day still belong to the event. */
export function isOutsideEvent(row: Pick<FileRow, 'startsAt' | 'allDay'>, event: EventSpan): boolean {
  if (toMs(row.startsAt) < toMs(event.startAt)) return true;
  return (
    toMs(row.startsAt) >= toMs(event.endAt) && timelineDay(row, event.timeZone) > eventDays(event).lastDay
  );
}

/** "Date · Time → Start · Item → Title. Left out: Price" */
export function describeMapping({ columns, mapping }: SourceReading): string {
  const used = columns.flatMap(({ name }, column) => {
    const field = mapping[column];
    if (!field) return [];
    const label = FIELD_LABELS[field];
    return [field, fold(label)].includes(fold(name)) ? label : `${name}\u00a0→\u00a0${label}`;
  });
  const left = columns.filter(({ example }, column) => example && !mapping[column]).map(({ name }) => name);
  return [dotted(...used), left.length > 0 && `Left out: ${left.join(', ')}`].filter(Boolean).join('\n');
}

const PLACES_NAMED = 3;

/** What becomes of the places that are none of the event's venues, or null if there are none. */
export function describePlaces(incoming: Incoming[]): string | null {
  const unknown = incoming.filter(({ placeKeptAs }) => placeKeptAs);
  if (unknown.length === 0) return null;
  const names = [
    ...new Set(unknown.map(({ row }) => `“${row.place?.replace(/\s+/g, ' ').replace(/(.{40}).+/, '$1…')}”`)),
  ];
  const more = names.length - PLACES_NAMED;
  const listed = listOf(more > 1 ? [...names.slice(0, PLACES_NAMED), `${more} more`] : names);
  const homes = [...new Set(unknown.map(({ placeKeptAs }) => placeKeptAs))].join(' or ');
  return `Not among the event’s venues, so kept as the ${homes}: ${listed}.`;
}
