import { keyedQueue } from '../../utils/keyedQueue';

/** For work that reads the latest state when it starts: calls made while it runs share one more run. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  const inTurn = keyedQueue();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inTurn('', () => {
      waiting = undefined;
      return work();
    }));
}
