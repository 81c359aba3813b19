import type { EventInfo } from '../model/records';
import { DAY, toIso, toMs } from './days';
import { dayIn, endOfDay, startOfDay } from './zone';

export type EventSpan = Pick<EventInfo, 'startAt' | 'endAt' | 'timeZone'>;

export interface EventDays {
  firstDay: string;
  lastDay: string;
}

export const eventDays = ({ startAt, endAt, timeZone }: EventSpan): EventDays => ({
  firstDay: dayIn(startAt, timeZone),
  lastDay: dayIn(toMs(endAt) - 1, timeZone),
});

export const eventSpan = ({ firstDay, lastDay }: EventDays, timeZone: string): EventSpan => ({
  startAt: toIso(startOfDay(firstDay, timeZone)),
  endAt: toIso(endOfDay(lastDay, timeZone)),
  timeZone,
});

/** Coming, under way or just over: devices keep these books in step without being asked. */
export const isCurrentEvent = (event: EventSpan, now: number): boolean => toMs(event.endAt) + 7 * DAY > now;
