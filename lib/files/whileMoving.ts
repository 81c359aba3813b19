import { Refusal } from '../../utils/model/errors';
import { MINUTE } from '../../utils/time/days';

/** Generous, because the system takes megabytes into its buffers and then reports nothing while they drain. */
const STALLED_AFTER = 2 * MINUTE;

/**
 * Runs a transfer for as long as it takes, provided that it keeps calling `moved`. One that stalls fails as
 * offline; one that `cancel` aborts rejects with whatever the transfer threw.
 */
export async function whileMoving<T>(
  cancel: AbortSignal | undefined,
  transfer: (signal: AbortSignal, moved: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let isOver = false;
  const moved = () => {
    clearTimeout(watchdog);
    if (!isOver) watchdog = setTimeout(abort, STALLED_AFTER);
  };

  if (cancel?.aborted) abort();
  cancel?.addEventListener('abort', abort);
  moved();
  try {
    return await transfer(controller.signal, moved);
  } catch (error) {
    if (controller.signal.aborted && !cancel?.aborted)
      throw new Refusal('offline', 'The connection stalled. Try again.');
    throw error;
  } finally {
    isOver = true;
    clearTimeout(watchdog);
    cancel?.removeEventListener('abort', abort);
  }
}
