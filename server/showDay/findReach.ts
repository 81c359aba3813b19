import { formatCursor } from '../../utils/book/cursor';
import type { Membership } from '../../utils/model/people';
import { differs } from '../../utils/showDay/baseline';
import { baselineFrom, isNewsTo, type LoggedWrite } from '../../utils/showDay/changeLog';
import type { Reach, ReachReply, Receipt } from '../../utils/showDay/reach';
import { toIso } from '../../utils/time/days';
import type { EventBook } from '../book/EventBook';
import type { Context } from '../context';
import type { ChangeLog } from './ChangeLog';
import { hasTimeline, momentsSeenBy, receiptsOf } from './receipts';
import type { ReceiptRow } from './tables';

/** Enough to tag the rows of a delay; an import is not sent again with every receipt. */
const MOMENTS_NAMED = 50;

/** For each moment of a write, the log with that moment's steps alone. */
function historiesOf(latest: LoggedWrite, writes: readonly LoggedWrite[]): [string, LoggedWrite[]][] {
  const histories = new Map(latest.steps.map(({ id }): [string, LoggedWrite[]] => [id, []]));
  for (const write of writes) {
    for (const step of write.steps) histories.get(step.id)?.push({ ...write, steps: [step] });
  }
  return [...histories];
}

function reachOf(
  book: EventBook,
  writes: readonly LoggedWrite[],
  rowOf: (member: Membership) => ReceiptRow,
  now: number,
): Reach | null {
  const members = book.list('members').filter((member) => hasTimeline(member) && member.role !== 'owner');
  const counts = (member: Membership, write: LoggedWrite) =>
    rowOf(member).joined < write.revision && isNewsTo(member, write);
  const latest = [...writes]
    .reverse()
    .find((write) => write.until > now && members.some((member) => counts(member, write)));
  if (!latest) return null;
  const histories = historiesOf(latest, writes);

  const receiptFor = (member: Membership): Receipt | [] => {
    const row = rowOf(member);
    const memberId = member.id;
    // After a restore, a device may hold times that this history never had, whatever it confirmed.
    const isOfThisEpoch = row.epoch === book.epoch || row.epoch === '';
    if (isOfThisEpoch && row.confirmed >= latest.revision)
      return { memberId, state: 'confirmed', since: toIso(row.confirmedAt) };
    const held = isOfThisEpoch ? Math.max(row.stored, row.confirmed) : 0;
    if (held < latest.revision) {
      const missed = writes.find(
        (write) => write.revision > held && write.until > now && counts(member, write),
      );
      return { memberId, state: 'unreached', since: toIso((missed ?? latest).at) };
    }
    // Someone for whom it only undid a change that they had not confirmed has no "Got it" to press.
    const find = momentsSeenBy(member, book);
    const hasSummary = histories.some(([id, history]) => {
      const was = baselineFrom(history, member, row, find)[id];
      return was !== undefined && differs(member, was, find(id));
    });
    return hasSummary ? { memberId, state: 'stored', since: toIso(row.storedAt) } : [];
  };

  const receipts = members.filter((member) => counts(member, latest)).flatMap(receiptFor);
  if (receipts.length === 0) return null;
  const named = latest.steps.slice(0, MOMENTS_NAMED);
  const starts = latest.steps.flatMap(({ id, before }) => [
    before?.startsAt,
    book.get('moments', id)?.startsAt,
  ]);
  const until = toIso(latest.until);
  return {
    at: toIso(latest.at),
    authorId: latest.authorId,
    soonest: starts.reduce<string>((first, start) => (start && start < first ? start : first), until),
    until,
    momentCount: latest.steps.length,
    before: Object.fromEntries(named.map(({ id, before }) => [id, before ?? null])),
    receipts,
  };
}

export async function findReach({ db, now }: Context, log: ChangeLog, book: EventBook): Promise<ReachReply> {
  const asOf = toIso(now());
  const { revision, writes } = await log.read(book);
  const latest = writes.length > 0 ? reachOf(book, writes, await receiptsOf(db, book.eventId), now()) : null;
  return { cursor: formatCursor({ epoch: book.epoch, revision, view: 'owner' }), asOf, latest };
}
