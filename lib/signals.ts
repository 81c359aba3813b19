import type { Book } from '../utils/model/book';
import type { Frame } from '../utils/model/live';
import type { OutboxItem } from './outbox/OutboxItem';

/** What happens on the device, for the parts of `lib/` that must follow it. */
interface Signals {
  /** The stored books are in memory, after a start or a sign-in. */
  opened: [];
  /** A deliberate sign-out is coming; the token still works. */
  signingOut: [];
  /** Signed out, by choice or by the server. Drop what is in memory and stop working. */
  closed: [];
  /** Delete everything of that person that is kept outside `storage`: files, reminders. */
  wiped: [];
  /** A book changed or was loaded. Whatever is no longer in it must leave the device. */
  book: [book: Book, previous: Book | undefined];
  /** That state of the book is safely on the device. */
  bookStored: [book: Book];
  eventGone: [eventId: string];
  /** The book has been brought up to date after a time without the live socket: fetch whatever else was missed. */
  caughtUp: [eventId: string];
  frame: [frame: Frame];
  /** The server took it. It leaves the outbox once the listeners are done. */
  sent: [item: OutboxItem, reply: unknown];
  /** The app came to the front, or the network changed. */
  woke: [];
}

type Listener = (...args: never[]) => unknown;
const listeners = new Map<keyof Signals, Set<Listener>>();

export function on<Name extends keyof Signals>(
  name: Name,
  listener: (...args: Signals[Name]) => unknown,
): () => void {
  const set = listeners.get(name) ?? new Set();
  listeners.set(name, set.add(listener as Listener));
  return () => void set.delete(listener as Listener);
}

/** Resolves when every listener is done. One that fails stops no other. */
export async function emit<Name extends keyof Signals>(name: Name, ...args: Signals[Name]): Promise<void> {
  await Promise.allSettled(
    [...(listeners.get(name) ?? [])].map(async (listener) => listener(...(args as never[]))),
  );
}
