import { Refusal } from '../model/errors';
import type { Task } from '../model/records';
import { addDays, toIso, toMs } from '../time/days';
import { formatDay } from '../time/format';
import { isDay } from '../time/parse';
import { clockIn, dayIn, endOfDay } from '../time/zone';
import { typedInstant } from '../timeline/momentTimes';

/** A due date as a person types it, on the event's clocks. Either part may be empty. */
export interface TypedDue {
  dueDay: string;
  dueTime: string;
}

/** A date without a time is stored as that day's last millisecond, which no typed time can be. */
const lastInstantOf = (day: string, zone: string) => endOfDay(day, zone) - 1;

export function typedDue(dueAt: string | null, zone: string): TypedDue {
  if (!dueAt) return { dueDay: '', dueTime: '' };
  const dueDay = dayIn(dueAt, zone);
  return { dueDay, dueTime: toMs(dueAt) === lastInstantOf(dueDay, zone) ? '' : clockIn(dueAt, zone) };
}

/** Throws a Refusal that names the field at fault. */
export function dueAtOf({ dueDay, dueTime }: TypedDue, zone: string): string | null {
  if (!dueDay && !dueTime) return null;
  if (!isDay(dueDay))
    throw new Refusal('invalid', dueDay ? 'Due date must be a real date' : 'A time needs a date', 'dueDay');
  return dueTime ? typedInstant(dueDay, dueTime, zone, 'dueTime') : toIso(lastInstantOf(dueDay, zone));
}

export const isOverdue = ({ status, dueAt }: Pick<Task, 'status' | 'dueAt'>, now: number): boolean =>
  status === 'open' && dueAt !== null && toMs(dueAt) <= now;

/** "Sat 12 Jun, 18:00" or "Sat 12 Jun": for what may be read on another day, such as paper or a push. */
export function formatDue(dueAt: string, zone: string, pattern = 'EEE d MMM'): string {
  const { dueDay, dueTime } = typedDue(dueAt, zone);
  return formatDay(dueDay, pattern) + (dueTime && `, ${dueTime}`);
}

/** "today, 18:00", "tomorrow", "Sat 12 Jun, 18:00" */
export function describeDue(dueAt: string, zone: string, now: number): string {
  const [day, today] = [dayIn(dueAt, zone), dayIn(now, zone)];
  const near = { [addDays(today, -1)]: "'yesterday'", [today]: "'today'", [addDays(today, 1)]: "'tomorrow'" };
  return formatDue(
    dueAt,
    zone,
    near[day] ?? (day.slice(0, 4) === today.slice(0, 4) ? undefined : 'd MMM yyyy'),
  );
}
