import { toMs } from '../time/days';
import { eventDays, type EventSpan } from '../time/eventDays';
import { formatDay } from '../time/format';
import { timelineDay } from '../timeline/order';
import type { FileRow, RowError } from './reading';
import type { DateOrder } from './sheet/fields';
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
