import { create } from 'zustand';
import type { ById } from '../../utils/model/book';
import type { ReachReply } from '../../utils/showDay/reach';
import { NOTHING_KNOWN, type Unconfirmed } from '../../utils/showDay/unconfirmed';
import { storage } from '../device/storage';
import { eventKey } from '../session/store';

export interface ShowDay {
  unconfirmed: Unconfirmed;
  /** For the owner. `isOutdated` from a change of the book until the server has said whom that reached. */
  reach?: ReachReply & { isOutdated: boolean };
  /** The last "Running late" from this device, while it can be undone. */
  lastDelay?: { batchId: string; text: string };
}

export const showDayStore = create<{ events: ById<ShowDay> }>(() => ({ events: {} }));

export const NO_SHOW_DAY: ShowDay = { unconfirmed: NOTHING_KNOWN };

export const showDayOf = (eventId: string): ShowDay => showDayStore.getState().events[eventId] ?? NO_SHOW_DAY;

export const updateShowDay = (eventId: string, fields: Partial<ShowDay>): void =>
  showDayStore.setState(({ events }) => ({
    events: { ...events, [eventId]: { ...showDayOf(eventId), ...fields } },
  }));

const keyOf = (eventId: string) => eventKey(eventId, 'unconfirmed');

export const saveUnconfirmed = (eventId: string): Promise<void> =>
  storage.write([[keyOf(eventId), JSON.stringify(showDayOf(eventId).unconfirmed)]]);

export async function readUnconfirmed(eventId: string): Promise<Unconfirmed> {
  // A copy that cannot be read is fetched again.
  const stored = await storage.read(keyOf(eventId)).catch(() => null);
  return stored ? (JSON.parse(stored) as Unconfirmed) : NOTHING_KNOWN;
}
