import { Refusal } from '../model/errors';
import type { Moment } from '../model/records';
import { addDays, toIso, toMs } from '../time/days';
import { formatDay } from '../time/format';
import { isClock, isDay } from '../time/parse';
import { clockIn, dayIn, endOfDay, instantAt, startOfDay } from '../time/zone';

type Times = Pick<Moment, 'startsAt' | 'endsAt' | 'allDay'>;

/** A moment's times as a person types them, on the event's clocks. */
export interface TypedTimes {
  day: string;
  start: string;
  end: string;
  /** Empty unless the moment lasts a day or more. */
  endDay: string;
  allDay: boolean;
}

const impliedEndDay = (day: string, start: string, end: string) => (end < start ? addDays(day, 1) : day);

export function typedTimes({ startsAt, endsAt, allDay }: Times, zone: string): TypedTimes {
  const day = dayIn(startsAt, zone);
  if (allDay) {
    const lastDay = endsAt ? dayIn(toMs(endsAt) - 1, zone) : day;
    return { day, start: '', end: '', endDay: lastDay === day ? '' : lastDay, allDay };
  }
  const start = clockIn(startsAt, zone);
  const end = endsAt ? clockIn(endsAt, zone) : '';
  const endDay = endsAt ? dayIn(endsAt, zone) : '';
  return {
    day,
    start,
    end,
    endDay: endsAt && endDay !== impliedEndDay(day, start, end) ? endDay : '',
    allDay,
  };
}

/** Throws a Refusal that names `field` when the time is missing or the clocks skip it. */
export function typedInstant(day: string, clock: string, zone: string, field: string): string {
  if (!isClock(clock)) throw new Refusal('invalid', 'Enter a time', field);
  const instant = instantAt(day, clock, zone);
  if (instant === null)
    throw new Refusal('invalid', `The clocks skip ${clock} on ${formatDay(day, 'd MMMM')}`, field);
  return toIso(instant);
}

export function timesOf({ day, start, end, endDay, allDay }: TypedTimes, zone: string): Times {
  if (endDay && (!isDay(endDay) || endDay < day))
    throw new Refusal('invalid', 'Last day cannot be before the first', 'endDay');
  if (allDay)
    return { allDay, startsAt: toIso(startOfDay(day, zone)), endsAt: toIso(endOfDay(endDay || day, zone)) };
  const startsAt = typedInstant(day, start, zone, 'start');
  if (!end) return { allDay, startsAt, endsAt: null };
  const endsAt = typedInstant(endDay || impliedEndDay(day, start, end), end, zone, 'end');
  if (endsAt < startsAt) throw new Refusal('invalid', 'End must be after the start', 'end');
  return { allDay, startsAt, endsAt };
}

/** "Saturday 12 June, 19:15–20:00", with the end's day where it is not obvious. */
export function describeTimes(times: Times, zone: string): string {
  const { day, start, end, endDay, allDay } = typedTimes(times, zone);
  if (allDay) return `${formatDay(day)}${endDay ? ` to ${formatDay(endDay)}` : ''}, all day`;
  if (endDay) return `${formatDay(day)}, ${start} to ${formatDay(endDay)}, ${end}`;
  return `${formatDay(day)}, ${start}${end ? `–${end}` : ''}`;
}
