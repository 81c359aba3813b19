import { hasReached } from '../../utils/book/cursor';
import type { Book } from '../../utils/model/book';
import type { EventSummary } from '../../utils/model/records';
import { MINUTE } from '../../utils/time/days';
import { storage } from '../device/storage';
import { notify } from '../notices';
import { eventKey, sessionStore, userKey } from '../session/store';
import { emit, on } from '../signals';
import { bookOf, bookStore, opened } from './store';
import { loadBook, saveBook } from './storedBook';

const lastSaved = new Map<string, Book>();
/** Every read and write of books takes this lock, so that none sees half of another or outlives a wipe. */
const withBooks = <T>(work: () => Promise<T>) => storage.exclusively('books', work);

const reportFullDisk = () =>
  notify({
    text: 'The book could not be saved on this device, so it may be out of date offline. Free some space.',
    sticky: true,
  });

const markStored = (book: Book) => {
  lastSaved.set(book.event.id, book);
  bookStore.setState(({ stored }) => ({ stored: { ...stored, [book.event.id]: book.cursor } }));
  void emit('bookStored', book);
};

/** Saves the book as it is when its turn comes, so a burst of changes is written once. */
const storeBook = (eventId: string): Promise<void> =>
  withBooks(async () => {
    const book = bookOf(eventId);
    if (!book || book === lastSaved.get(eventId)) return;
    await saveBook(eventKey(eventId, 'book/'), book, lastSaved.get(eventId));
    if (bookOf(eventId)) markStored(book);
  }).catch(reportFullDisk);

/** Resolves once what is in memory now is on the device. Background tasks wait for it. */
export const booksStored = (): Promise<void> => withBooks(async () => undefined);

export function keepEvents(events: EventSummary[]): void {
  bookStore.setState({ events });
  storage.write([[userKey('events'), JSON.stringify(events)]]).catch(reportFullDisk);
}

export function keepBook(book: Book): void {
  const { id } = book.event;
  const previous = bookOf(id);
  bookStore.setState(({ books, gone: { [id]: _returned, ...gone } }) => ({
    books: { ...books, [id]: book },
    gone,
  }));
  if (book.event !== previous?.event || book.me !== previous.me) {
    const others = (bookStore.getState().events ?? []).filter((event) => event.id !== id);
    keepEvents([...others, { ...book.event, role: book.me.role }]);
  }
  void emit('book', book, previous);
  void storeBook(id);
}

export function markSynced(eventId: string): void {
  const now = Date.now();
  const last = bookStore.getState().syncedAt[eventId] ?? 0;
  const cursor = bookOf(eventId)?.cursor;
  // It is shown to the minute.
  if (!cursor || Math.floor(last / MINUTE) === Math.floor(now / MINUTE)) return;
  bookStore.setState(({ syncedAt }) => ({ syncedAt: { ...syncedAt, [eventId]: now } }));
  const key = eventKey(eventId, 'syncedAt');
  // Behind a save, which also retries one that failed, so that the device never claims more than it holds.
  void storeBook(eventId);
  withBooks(async () => {
    if (bookOf(eventId) && hasReached(lastSaved.get(eventId)?.cursor, cursor))
      await storage.write([[key, String(now)]]);
  }).catch(reportFullDisk);
}

export async function forgetEvent(eventId: string): Promise<void> {
  const prefix = eventKey(eventId, '');
  const { events } = bookStore.getState();
  bookStore.setState(({ books: { [eventId]: _gone, ...books }, gone }) => ({
    books,
    gone: { ...gone, [eventId]: true },
  }));
  if (events) keepEvents(events.filter(({ id }) => id !== eventId));
  await emit('eventGone', eventId);
  await withBooks(async () => {
    lastSaved.delete(eventId);
    await storage.write((await storage.keys(prefix)).map((key) => [key, null]));
  });
}

async function loadOne(eventId: string): Promise<void> {
  const { user } = sessionStore.getState();
  // A copy that cannot be read is fetched again.
  const [book, syncedAt] = await Promise.all([
    loadBook(eventKey(eventId, 'book/')).catch(() => undefined),
    storage.read(eventKey(eventId, 'syncedAt')),
  ]);
  if (!book || sessionStore.getState().user?.id !== user?.id) return;
  bookStore.setState((state) => ({
    books: { ...state.books, [eventId]: book },
    syncedAt: syncedAt ? { ...state.syncedAt, [eventId]: Number(syncedAt) } : state.syncedAt,
  }));
  void emit('book', book, undefined);
  markStored(book);
}

export const loadLibrary = (): Promise<void> =>
  withBooks(async () => {
    const prefix = userKey('event/');
    const [events, keys] = await Promise.all([storage.read(userKey('events')), storage.keys(prefix)]);
    bookStore.setState({ events: JSON.parse(events ?? 'null') as EventSummary[] | null });
    const unread = new Set(keys.map((key) => key.slice(prefix.length).split('/')[0] as string));
    while (unread.size > 0) {
      // The book that someone is waiting for goes next, even if they asked only just now.
      const eventId = [...opened, ...unread].find((id) => unread.has(id)) as string;
      unread.delete(eventId);
      await loadOne(eventId);
    }
  });

on('closed', () => {
  bookStore.setState(bookStore.getInitialState());
  return withBooks(async () => lastSaved.clear());
});
