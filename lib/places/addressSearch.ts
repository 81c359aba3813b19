import debounce from 'lodash.debounce';
import { messageOf } from '../../utils/model/errors';
import type { AddressMatch } from '../../utils/places/addressMatch';

const PAUSE_IN_TYPING = 400;

export type Lookup = (address: string, signal: AbortSignal) => Promise<AddressMatch[]>;

export type SearchState =
  | { step: 'idle' | 'searching' }
  | { step: 'found'; matches: AddressMatch[] }
  | { step: 'failed'; reason: string };

/** Reports only on the latest address: whatever an earlier one answers later is dropped. */
export function createAddressSearch(lookup: Lookup, report: (state: SearchState) => void) {
  let latest: AbortController | undefined;

  const ask = debounce(async (address: string, signal: AbortSignal) => {
    const state = await lookup(address, signal).then(
      (matches): SearchState => ({ step: 'found', matches }),
      (error: unknown): SearchState => ({ step: 'failed', reason: messageOf(error) }),
    );
    if (!signal.aborted) report(state);
  }, PAUSE_IN_TYPING);

  function afterPause(address: string): void {
    latest?.abort();
    latest = new AbortController();
    report({ step: 'searching' });
    void ask(address, latest.signal);
  }

  return {
    afterPause,
    now(address: string): void {
      afterPause(address);
      void ask.flush();
    },
    cancel(): void {
      ask.cancel();
      latest?.abort();
      report({ step: 'idle' });
    },
  };
}
