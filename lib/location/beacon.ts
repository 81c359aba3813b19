import { isRefusal, isTemporary, type Refusal } from '../../utils/model/errors';
import type { Position } from '../../utils/places/location';
import { waitBeforeSending, type SendHistory } from '../../utils/places/whenToSend';
import { SECOND } from '../../utils/time/days';

/** An older position is never sent, since it would be shown as new. */
const FRESH_FOR = 20 * SECOND;
const LOOK_EVERY = 10 * SECOND;

interface BeaconLinks {
  /** Asked before anything else on every turn. */
  mayGoOn(): Promise<boolean>;
  send(position: Position): Promise<unknown>;
  askForPosition(): void;
  refused(refusal: Refusal): unknown;
}

export interface Beacon {
  /** Resolves once the position has been sent, if it was due. */
  report(position: Position): Promise<void>;
  /** The server may no longer have the last position. */
  resend(): void;
  stop(): void;
}

/** Sends the device's latest position whenever one is due. It keeps no other, and queues none. */
export function startBeacon({ mayGoOn, send, askForPosition, refused }: BeaconLinks): Beacon {
  const history: SendHistory = {};
  let latest: { position: Position; at: number } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isBusy = false;
  let isStopped = false;

  const wait = () => (latest ? waitBeforeSending(latest.position, history, Date.now()) : 0);

  async function sendIfDue(): Promise<void> {
    if (!(await mayGoOn()) || isStopped || wait() > 0) return;
    const at = Date.now();
    if (!latest || Math.abs(at - latest.at) > FRESH_FOR) return askForPosition();
    const { position } = latest;
    history.triedAt = at;
    await send(position);
    history.delivered = { ...position, at };
  }

  function lookAgain(): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(turn, Math.min(wait() || LOOK_EVERY, LOOK_EVERY));
  }

  async function turn(): Promise<void> {
    if (isBusy || isStopped) return;
    isBusy = true;
    await sendIfDue().catch((error: unknown) => isRefusal(error) && !isTemporary(error) && refused(error));
    isBusy = false;
    lookAgain();
  }

  lookAgain();
  return {
    report(position) {
      latest = { position, at: Date.now() };
      return turn();
    },
    resend: () => void (history.delivered = undefined),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
