import {
  accessFor,
  eventAsSeenBy,
  memberAsSeenBy,
  memberDetailFor,
  type FullRecords,
} from '../../utils/access/access';
import { formatCursor, parseCursor, viewOf } from '../../utils/book/cursor';
import { KINDS, type Kind } from '../../utils/model/book';
import type { Membership } from '../../utils/model/people';
import type { ReminderChoice } from '../../utils/model/records';
import type { Entry, EventBook } from './EventBook';

const memberViews = new WeakMap<Membership, Partial<Record<string, string>>>();

function jsonFor(me: Membership, entry: Entry): string {
  if (entry.kind !== 'members') return entry.json as string;
  const member = entry.record as Membership;
  let views = memberViews.get(member);
  if (!views) memberViews.set(member, (views = {}));
  return (views[memberDetailFor(me, member)] ??= JSON.stringify(memberAsSeenBy(me, member)));
}

export const cursorFor = (book: EventBook, me: Membership): string =>
  formatCursor({ epoch: book.epoch, revision: book.revision, view: viewOf(me) });

/** The JSON array of the records of one kind that this member may see. */
export function serialiseList(
  book: EventBook,
  me: Membership,
  kind: Kind,
  access = accessFor(me, book),
): string {
  const visible: string[] = [];
  for (const entry of book.entriesOf(kind)) {
    if (entry.record && access(kind, entry.record) !== 'none') visible.push(jsonFor(me, entry));
  }
  return `[${visible.join(',')}]`;
}

function wholeBook(book: EventBook, me: Membership): string {
  const access = accessFor(me, book);
  const lists = KINDS.map((kind) => `,"${kind}":${serialiseList(book, me, kind, access)}`).join('');
  const event = JSON.stringify(eventAsSeenBy(me, book.event));
  return `,"event":${event},"me":${JSON.stringify(me)}${lists},"removed":{}`;
}

function changes(book: EventBook, me: Membership, revision: number): string {
  const access = accessFor(me, book);
  const arrived = new Map<Kind, string[]>();
  let removed: Partial<Record<Kind, string[]>> | undefined;
  let fields = '';
  for (const entry of book.changedSince(revision)) {
    const { kind, record } = entry;
    if (kind === 'event') {
      fields += `,"event":${JSON.stringify(eventAsSeenBy(me, book.event))}`;
    } else if (record && access(kind, record as FullRecords[Kind]) !== 'none') {
      if (!arrived.get(kind)?.push(jsonFor(me, entry))) arrived.set(kind, [jsonFor(me, entry)]);
      if (record === me) fields += `,"me":${JSON.stringify(me)}`;
    } else if (kind !== 'reminders' || !record || (record as ReminderChoice).userId === me.userId) {
      // Someone else's reminder was never in this book, so its change wakes nobody else.
      ((removed ??= {})[kind] ??= []).push(entry.id);
    }
  }
  for (const [kind, records] of arrived) fields += `,"${kind}":[${records.join(',')}]`;
  return fields || removed ? `${fields},"removed":${JSON.stringify(removed ?? {})}` : '';
}

export interface SerialisedUpdate {
  cursor: string;
  isEmpty: boolean;
  /** The members of a `BookUpdate` in JSON, without the braces, so that a socket frame can add its own. */
  fields: string;
}

/** What this member needs to get from `since` to now: the changes or, when in doubt, everything. */
export function serialiseUpdate(book: EventBook, me: Membership, since: string | null): SerialisedUpdate {
  const from = parseCursor(since);
  const follows = from?.epoch === book.epoch && from.view === viewOf(me) && from.revision <= book.revision;
  const content = follows ? changes(book, me, from.revision) : wholeBook(book, me);
  const cursor = cursorFor(book, me);
  return {
    cursor,
    isEmpty: content === '',
    fields: `"cursor":"${cursor}","reset":${!follows}${content || ',"removed":{}'}`,
  };
}
