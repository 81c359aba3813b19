import type { Moment, ReminderChoice } from '../model/records';
import { MINUTE, toMs } from '../time/days';
import { dayIn, instantAt } from '../time/zone';

export type Choice = Pick<ReminderChoice, 'enabled' | 'minutesBefore'>;

/** Counting back from an all-day moment's midnight would wake the crew. */
export const ALL_DAY_CLOCK = '09:00';

export const isSwitchedOn = (moment: Moment, choice: Choice | undefined): boolean =>
  choice?.enabled ?? moment.isKey;

export const minutesBefore = (moment: Moment, choice: Choice | undefined): number =>
  choice?.minutesBefore ?? moment.remindMinutesBefore;

/** The instant that a reminder counts back from. */
export function reminderTarget({ allDay, startsAt }: Moment, zone: string): number {
  return (allDay ? instantAt(dayIn(startsAt, zone), ALL_DAY_CLOCK, zone) : null) ?? toMs(startsAt);
}

/** Null when the reminder is off. */
export const fireTime = (moment: Moment, choice: Choice | undefined, zone: string): number | null =>
  isSwitchedOn(moment, choice) ? reminderTarget(moment, zone) - minutesBefore(moment, choice) * MINUTE : null;
