import { create } from 'zustand';
import type { Book, ById } from '../../utils/model/book';
import type { EventSummary } from '../../utils/model/records';

interface Library {
  /** Whether the device's stored books have been read. */
  loaded: boolean;
  /** Null until the list has been fetched once on this device. */
  events: EventSummary[] | null;
  books: ById<Book>;
  /** When each book was last known to be current. */
  syncedAt: ById<number>;
  /** The cursor up to which each book is safely on the device. */
  stored: ById<string>;
  /** Events that the server said the person is not in. */
  gone: ById<true>;
}

/** The one store. Screens draw from it; only the rest of this folder writes to it. */
export const bookStore = create<Library>(() => ({
  loaded: false,
  events: null,
  books: {},
  syncedAt: {},
  stored: {},
  gone: {},
}));

/** Events that have been on screen since the app started. */
export const opened = new Set<string>();

export const bookOf = (eventId: string): Book | undefined => bookStore.getState().books[eventId];
