import { KINDS, type Book, type ById, type Kind } from '../../utils/model/book';
import { storage } from '../device/storage';

/** Keeps a row under Android's 2 MB, and lets one edit rewrite one row. */
const CHUNKS = 64;

/** Written last: its cursor promises that every chunk is at least that new. */
interface Head extends Pick<Book, 'cursor' | 'event' | 'me'> {
  format: 1;
}

type Identified = { id: string };
type Entry = [string, string | null];

const chunkOf = (id: string): number => parseInt(id.slice(-2), 16) % CHUNKS;

function changedChunks(prefix: string, kind: Kind, now: ById<Identified>, before: ById<Identified>): Entry[] {
  if (now === before) return [];
  const chunks = new Map<number, Identified[]>();
  for (const id in now) if (now[id] !== before[id]) chunks.set(chunkOf(id), []);
  for (const id in before) if (!now[id]) chunks.set(chunkOf(id), []);
  for (const record of Object.values(now)) chunks.get(chunkOf(record.id))?.push(record);
  return [...chunks].map(([chunk, records]) => [
    `${prefix}${kind}/${chunk}`,
    records.length > 0 ? JSON.stringify(records) : null,
  ]);
}

/** Writes what differs from `lastSaved`, or everything if the device no longer holds that. */
export async function saveBook(prefix: string, book: Book, lastSaved: Book | undefined): Promise<void> {
  const headKey = `${prefix}head`;
  const onDevice = (JSON.parse((await storage.read(headKey)) ?? 'null') as Head | null)?.cursor;
  // Another tab got there first.
  if (onDevice === book.cursor) return;

  const base = onDevice === lastSaved?.cursor ? lastSaved : undefined;
  const entries = new Map<string, string | null>();
  if (!base) {
    await storage.write([[headKey, null]]);
    for (const key of await storage.keys(prefix)) entries.set(key, null);
  }
  for (const kind of KINDS) {
    for (const [key, value] of changedChunks(prefix, kind, book[kind], base?.[kind] ?? {}))
      entries.set(key, value);
  }
  await storage.write([...entries]);
  const head: Head = { format: 1, cursor: book.cursor, event: book.event, me: book.me };
  await storage.write([[headKey, JSON.stringify(head)]]);
}

export async function loadBook(prefix: string): Promise<Book | undefined> {
  const sections = Object.fromEntries(KINDS.map((kind) => [kind, {}])) as Record<
    Kind,
    Record<string, Identified>
  >;
  let head: Head | undefined;
  for (const [key, value] of await storage.readAll(prefix)) {
    const [name] = key.slice(prefix.length).split('/');
    if (name === 'head') head = JSON.parse(value) as Head;
    else for (const record of JSON.parse(value) as Identified[]) sections[name as Kind][record.id] = record;
  }
  return head && ({ cursor: head.cursor, event: head.event, me: head.me, ...sections } as Book);
}
