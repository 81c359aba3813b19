import type { Remedy } from '../../utils/reminders/obstacles';
import { HOUR, SECOND } from '../../utils/time/days';
import { on } from '../signals';
import { notifier } from './notifier';
import { report } from './report';
import { held, reschedule } from './schedule';

let refill: ReturnType<typeof setTimeout> | undefined;

on('closed', () => clearTimeout(refill));

/** Each reminder that rings makes room for one more. */
function refillAfterNext(): void {
  clearTimeout(refill);
  const now = Date.now();
  const next = held()?.reminders.find(({ fireAt }) => fireAt > now);
  if (next) refill = setTimeout(refreshQuietly, Math.min(next.fireAt - now + SECOND, HOUR));
}

export async function refreshReminders(): Promise<void> {
  await reschedule();
  refillAfterNext();
  await report();
}

/** After a failure the server pushes what it was not told of, and the next change tries again. */
export const refreshQuietly = (): void => void refreshReminders().catch(() => undefined);

export async function applyRemedy(remedy: Remedy): Promise<void> {
  await notifier.apply(remedy);
  refreshQuietly();
}
