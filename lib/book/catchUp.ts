import { applyUpdate } from '../../utils/book/applyUpdate';
import { keyedQueue } from '../../utils/keyedQueue';
import type { BookUpdate } from '../../utils/model/book';
import { isRefusal } from '../../utils/model/errors';
import type { EventSummary } from '../../utils/model/records';
import { request } from '../api/request';
import { forgetEvent, keepBook, keepEvents, markSynced } from './keeping';
import { bookOf } from './store';

/** The one way that changes reach a book. False when the update does not follow from what the device has. */
export function receiveUpdate(eventId: string, update: BookUpdate, from: string | null): boolean {
  const book = bookOf(eventId);
  const next = applyUpdate(book, update, from);
  if (!next) return false;
  if (next !== book) keepBook(next);
  markSynced(eventId);
  return true;
}

const oneAtATime = keyedQueue();

export const catchUp = (eventId: string): Promise<void> =>
  oneAtATime(eventId, async () => {
    try {
      for (let received = false; !received;) {
        const since = bookOf(eventId)?.cursor ?? null;
        // A whole book can take its time on bad Wi-Fi.
        const update = await request<BookUpdate>('GET', `/api/events/${eventId}/book`, undefined, {
          params: { since },
          timeout: 60_000,
        });
        received = receiveUpdate(eventId, update, since);
      }
    } catch (error) {
      if (!isRefusal(error, 'not_a_member')) throw error;
      await forgetEvent(eventId);
    }
  });

export const refreshEvents = async (): Promise<void> =>
  keepEvents(await request<EventSummary[]>('GET', '/api/events'));
