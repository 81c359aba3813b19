import type { Moment } from '../model/records';
import { formatWhen } from '../time/format';
import { fireTime, type Choice } from './fireTime';

interface Situation {
  zone: string;
  now: number;
  /** The person's switch for all reminders. */
  wantsReminders: boolean;
}

/** What a person's reminder for a moment will do, in words. */
export function describeReminder(
  moment: Moment,
  choice: Choice | undefined,
  { zone, now, wantsReminders }: Situation,
): { rings: boolean; text: string } {
  const fireAt = fireTime(moment, choice, zone);
  if (fireAt === null) return { rings: false, text: 'Off for you' };
  if (!wantsReminders) return { rings: false, text: 'All your reminders are off in Settings' };
  const when = formatWhen(fireAt, zone, now);
  return fireAt > now
    ? { rings: true, text: `Your reminder: ${when}` }
    : { rings: false, text: `Its time, ${when}, has passed` };
}
