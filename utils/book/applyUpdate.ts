import { KINDS, type Book, type BookUpdate, type ById, type Kind, type Records } from '../model/book';
import { hasReached, parseCursor } from './cursor';

function merge<K extends Kind>(kind: K, known: ById<Records[K]>, update: BookUpdate): ById<Records[K]> {
  const arrived = (update[kind] ?? []) as Records[K][];
  const removed = (update.removed?.[kind] ?? []).filter((id) => id in known);
  // An untouched section keeps its identity, so nothing that shows it is redrawn or stored again.
  if (arrived.length === 0 && removed.length === 0) return known;
  const merged = { ...known };
  for (const record of arrived) merged[record.id] = record;
  for (const id of removed) delete merged[id];
  return merged;
}

/**
 * The book after an update that was made for the cursor `from`. HTTP and the socket can overtake each
 * other: an outdated update changes nothing, and one that leaves a gap gives null, so the caller catches up.
 */
export function applyUpdate(book: Book | undefined, update: BookUpdate, from: string | null): Book | null {
  const answersThisBook = from === book?.cursor;
  if (book && hasReached(book.cursor, update.cursor) && !(update.reset && answersThisBook)) return book;
  const follows =
    hasReached(book?.cursor, from) && parseCursor(book?.cursor)?.view === parseCursor(from)?.view;
  if (!update.reset && !follows) return null;

  const base = update.reset ? undefined : book;
  const next: Record<string, unknown> = {
    cursor: update.cursor,
    event: update.event ?? base?.event,
    me: update.me ?? base?.me,
  };
  for (const kind of KINDS) next[kind] = merge(kind, base?.[kind] ?? {}, update);
  return next as Book;
}
