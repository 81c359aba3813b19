import { formatCursor } from '../../utils/book/cursor';
import type { Membership } from '../../utils/model/people';
import { isNewsTo, type LoggedWrite, type Step } from '../../utils/showDay/changeLog';
import type { Reach, ReachReply, Receipt } from '../../utils/showDay/reach';
import { toIso } from '../../utils/time/days';
import type { EventBook } from '../book/EventBook';
import type { Context } from '../context';
import type { ChangeLog } from './ChangeLog';
import { hasTimeline, receiptsOf } from './receipts';
import { Summaries } from './Summaries';
import type { ReceiptRow } from './tables';

/** Enough to tag the rows of a delay; an import is not sent again with every receipt. */
const MOMENTS_NAMED = 50;

const samples = new WeakMap<LoggedWrite, LoggedWrite>();

/** The write with one step of each kind, which is news to the same people as all of them. */
function sampleOf(write: LoggedWrite): LoggedWrite {
  let sample = samples.get(write);
  if (!sample) {
    const kindOf = ({ before, from, to, changed }: Step) => JSON.stringify([!before, from, to, changed]);
    const kinds = new Map(write.steps.map((step) => [kindOf(step), step]));
    samples.set(write, (sample = { ...write, steps: [...kinds.values()] }));
  }
  return sample;
}

/** The log, as far as it touches the moments of one write. */
function historyOf(latest: LoggedWrite, writes: readonly LoggedWrite[]): LoggedWrite[] {
  const ids = new Set(latest.steps.map(({ id }) => id));
  return writes
    .map((write) => ({ ...write, steps: write.steps.filter(({ id }) => ids.has(id)) }))
    .filter(({ steps }) => steps.length > 0);
}

function reachOf(
  book: EventBook,
  writes: readonly LoggedWrite[],
  rowOf: (member: Membership) => ReceiptRow,
  now: number,
): Reach | null {
  const members = book.list('members').filter((member) => hasTimeline(member) && member.role !== 'owner');
  const counts = (member: Membership, write: LoggedWrite) =>
    rowOf(member).joined < write.revision && isNewsTo(member, sampleOf(write));
  const latest = [...writes]
    .reverse()
    .find((write) => write.until > now && members.some((member) => counts(member, write)));
  if (!latest) return null;
  let summaries: Summaries | undefined;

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
    summaries ??= new Summaries(book, historyOf(latest, writes), now);
    return summaries.isEmptyFor(member, row) ? [] : { memberId, state: 'stored', since: toIso(row.storedAt) };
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
