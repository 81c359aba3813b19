import type { Moment } from '../model/records';
import { formatDay } from '../time/format';
import { typedTimes } from '../timeline/momentTimes';
import type { Stated, Timeline } from './match/incoming';

type Times = Pick<Stated, 'startsAt' | 'endsAt' | 'allDay'>;

/** "Sat 12 Jun, 19:15–20:00". The year is named when it is not the event's, since a wrong one is easily missed. */
export function describeWhen(times: Times, { event }: Timeline): string {
  const { day, start, end, endDay, allDay } = typedTimes(times, event.timeZone);
  const isUsualYear = (date: string) =>
    [event.startAt, event.endAt].some((at) => at.startsWith(date.slice(0, 4)));
  const short = (date: string) => formatDay(date, isUsualYear(date) ? 'EEE d MMM' : 'EEE d MMM yyyy');
  if (allDay) return `${short(day)}${endDay && ` to ${short(endDay)}`}, all day`;
  return `${short(day)}, ${start}${endDay ? ` to ${short(endDay)}, ${end}` : end && `–${end}`}`;
}

/** One short sentence for each thing that changes, saying what it was. */
export function describeChanges(changes: Partial<Stated>, moment: Moment, timeline: Timeline): string[] {
  const venue = (id: string | null | undefined) => timeline.venues[id ?? '']?.name ?? 'none';
  const { title, isKey, remindMinutesBefore, venueId, track, note } = changes;
  const isRetimed = 'startsAt' in changes || 'endsAt' in changes || 'allDay' in changes;
  return [
    isRetimed && `Was ${describeWhen(moment, timeline)}`,
    title !== undefined && `Was called “${moment.title}”`,
    venueId !== undefined && `Venue: ${venue(moment.venueId)} → ${venue(venueId)}`,
    track !== undefined && `Track: ${moment.track ?? 'none'} → ${track ?? 'none'}`,
    isKey !== undefined && (isKey ? 'Becomes a key moment' : 'No longer a key moment'),
    remindMinutesBefore !== undefined &&
      `Reminder: ${moment.remindMinutesBefore} → ${remindMinutesBefore} min`,
    note !== undefined && (note ? `New note: ${note}` : 'Note removed'),
  ].filter((sentence) => typeof sentence === 'string');
}
