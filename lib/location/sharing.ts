import { create } from 'zustand';
import { keyedQueue } from '../../utils/keyedQueue';
import { Refusal } from '../../utils/model/errors';
import { isSharingOpen, OUTSIDE_WINDOW, type Position } from '../../utils/places/location';
import { eventRequest } from '../book/eventRequest';
import { bookOf } from '../book/store';
import { newId } from '../device/newId';
import { storage } from '../device/storage';
import { notify } from '../notices';
import { discard, enqueue, outboxStore } from '../outbox/outbox';
import { sessionStore, userKey } from '../session/store';
import { startBeacon, type Beacon } from './beacon';
import { locator } from './locator';
import type { LocatorListener, Obstacle } from './locatorTypes';

/** One spell of sharing. It is stored, so that it outlasts a restart; no position ever is. */
interface Share {
  id: string;
  eventId: string;
  userId: string;
  /** It ended together with the sign-in, so the server has not been told. */
  isOver?: boolean;
}

interface SharingState {
  /** The one event that this device is sharing with. */
  eventId: string | null;
  /** Whether a position has reached the server since sharing began. */
  hasSent: boolean;
  obstacle: Obstacle | null;
}

export const sharingStore = create<SharingState>(() => ({
  eventId: null,
  hasSent: false,
  obstacle: locator.obstacle ?? null,
}));

let running: { share: Share; key: string; beacon: Beacon } | undefined;

const queue = keyedQueue();
const inTurn = <T>(work: () => Promise<T>) => queue('sharing', work);

const shareKey = () => userKey('sharing');
const readShare = async (key: string) => JSON.parse((await storage.read(key)) ?? 'null') as Share | null;
const pathOf = ({ userId }: Share) => `/locations/${userId}`;

export const queuedStops = () => outboxStore.getState().items.filter(({ kind }) => kind === 'stop-sharing');

/** Judged on the device's own book and clock, so that it also holds offline. */
function reasonToStop(eventId: string): string | undefined {
  const book = bookOf(eventId);
  if (!book?.me.onMap) return 'You are no longer on the map of this event';
  return isSharingOpen(book.event, Date.now()) ? undefined : OUTSIDE_WINDOW;
}

/** Collects and sends nothing from this moment on, whatever fails afterwards. */
async function halt(): Promise<void> {
  running?.beacon.stop();
  running = undefined;
  sharingStore.setState({ eventId: null, hasSent: false });
  await locator.unwatch();
}

/** The stop is queued before the share is forgotten, so that a crash between the two loses neither. */
async function withdraw(key: string, own: Share | undefined): Promise<void> {
  const stored = await readShare(key);
  const share = own ?? stored;
  if (share && bookOf(share.eventId)) {
    const { eventId } = share;
    const path = `${pathOf(share)}?shareId=${share.id}`;
    const label = 'Stop sharing my location';
    await enqueue({ eventId, kind: 'stop-sharing', label, method: 'DELETE', path }).catch(() => {
      // A full disk must not keep anyone on the map.
      eventRequest(eventId, 'DELETE', path).catch(() =>
        notify({ text: 'Sharing has stopped, but your last pin could not be removed.', sticky: true }),
      );
    });
  }
  if (stored && stored.id === share?.id) await storage.write([[key, null]]);
}

/** Ends the running share, or else one that is only stored: from before a restart, or another tab's. */
async function end(): Promise<void> {
  const ending = running;
  await Promise.all([halt(), withdraw(ending?.key ?? shareKey(), ending?.share)]);
}

/** For every end that the person did not ask for. */
const interrupt = (share: Share | undefined, reason: string): Promise<void> =>
  inTurn(async () => {
    if (!share || running?.share !== share) return;
    notify({ text: `Location sharing stopped. ${reason}.`, sticky: true });
    await end();
  }).catch(() => undefined);

export const listener: LocatorListener = {
  found: (position: Position) => running?.beacon.report(position),
  blocked(obstacle) {
    sharingStore.setState({ obstacle });
    return interrupt(running?.share, 'This device no longer gives its location; the Map says why');
  },
};

const watch = ({ eventId }: Share): Promise<void> =>
  locator.watch(listener, bookOf(eventId)?.event.name ?? '').catch(() => void listener.blocked('failed'));

async function mayGoOn(share: Share, key: string): Promise<boolean> {
  const reason = reasonToStop(share.eventId);
  if (reason) await interrupt(share, reason);
  // Another tab of this browser stopped it, or began to share with another event.
  else if ((await readShare(key))?.id !== share.id)
    await inTurn(async () => running?.share === share && halt());
  return running?.share === share;
}

async function begin(share: Share, key: string): Promise<void> {
  const beacon = startBeacon({
    mayGoOn: () => mayGoOn(share, key),
    async send(position) {
      await eventRequest(share.eventId, 'PUT', pathOf(share), { ...position, shareId: share.id });
      if (running?.share === share) sharingStore.setState({ hasSent: true });
    },
    askForPosition: () => locator.refresh(listener),
    refused: ({ message }) => interrupt(share, message),
  });
  running = { share, key, beacon };
  sharingStore.setState({ eventId: share.eventId, hasSent: false, obstacle: null });
  await watch(share);
}

/** The person's opt-in. It takes the place of sharing with any other event. */
export async function startSharing(eventId: string): Promise<void> {
  const userId = sessionStore.getState().user?.id;
  const obstacle = locator.obstacle ?? (await locator.askPermission());
  sharingStore.setState({ obstacle });
  if (obstacle) return;

  await inTurn(async () => {
    // The system's question can stay open for any length of time.
    if (!userId || sessionStore.getState().user?.id !== userId || running?.share.eventId === eventId) return;
    const reason = reasonToStop(eventId);
    if (reason) throw new Refusal('not_allowed', reason);
    await end();
    const [share, key] = [{ id: newId(), eventId, userId }, shareKey()];
    await storage.write([[key, JSON.stringify(share)]]);
    for (const stop of queuedStops()) if (stop.eventId === eventId) await discard(stop);
    await begin(share, key);
  });
}

export const stopSharing = (): Promise<void> => inTurn(end);

/** Carries on from before a restart, or ends what should not. Resolves to whether this device is sharing. */
export const resumeSharing = (): Promise<boolean> =>
  inTurn(async () => {
    if (running) return true;
    const key = shareKey();
    const share = await readShare(key);
    if (share && !share.isOver && !reasonToStop(share.eventId)) await begin(share, key);
    else await end();
    return running !== undefined;
  });

/** Stops at once if the book or the clock says so. */
export const reviewSharing = async (): Promise<unknown> => running && mayGoOn(running.share, running.key);

/** While the app was away, the system may have ended the updates or the person the permission. */
export async function renewWatch(): Promise<void> {
  await reviewSharing();
  await inTurn(async () => running && watch(running.share));
}

/** A stop that was already on its way may have deleted the position of the spell that followed it. */
export function resendTo(eventId: string): void {
  if (running?.share.eventId === eventId) running.beacon.resend();
}

/** Signing in again is not an opt-in, so all that is left for then is to tell the server. */
export const abandonSharing = (): Promise<void> =>
  inTurn(async () => {
    const ending = running;
    await halt();
    if (ending) await storage.write([[ending.key, JSON.stringify({ ...ending.share, isOver: true })]]);
  });
