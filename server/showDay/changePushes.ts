import type { Membership } from '../../utils/model/people';
import { seesVenues } from '../../utils/showDay/baseline';
import { baselineFrom, knownUpTo, type LoggedWrite, type Standing } from '../../utils/showDay/changeLog';
import { changeInWords, headlineOf } from '../../utils/showDay/describeChanges';
import { summarise } from '../../utils/showDay/summarise';
import { HOUR, MINUTE, SECOND } from '../../utils/time/days';
import { dotted } from '../../utils/words';
import type { EventBook } from '../book/EventBook';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import type { Job } from '../jobs/Jobs';
import { queuePush, sendsPushes, type Push } from '../notifications/push';
import type { ChangeLog } from './ChangeLog';
import { hasTimeline, momentsSeenBy, receiptsOf } from './receipts';

/** Writes this close together share a push, and one that is undone at once makes none. */
const SETTLE = 3 * SECOND;
/** Someone who edits moment after moment rings the others no more often than this. A batch does not wait. */
const QUIET = MINUTE;
const LIFETIME = 12 * HOUR;
const MOMENTS_NAMED = 3;

type Wording = Pick<Push, 'title' | 'body' | 'momentIds'>;

/** Names what changed since the last push, and counts the rest, since it takes that push's place. */
function wordFor(
  member: Membership,
  standing: Standing,
  {
    book,
    writes,
    pushed,
    now,
  }: { book: EventBook; writes: readonly LoggedWrite[]; pushed: number; now: number },
): Wording | undefined {
  const find = momentsSeenBy(member, book);
  const since = (confirmed: number) =>
    summarise(member, baselineFrom(writes, member, { ...standing, confirmed }, find), find, now);
  const fresh = since(Math.max(standing.confirmed, pushed));
  if (fresh.length === 0) return undefined;
  const unconfirmed = knownUpTo(standing) < pushed ? since(standing.confirmed) : [];
  const named = fresh.slice(0, MOMENTS_NAMED);
  const more = new Set([...fresh, ...unconfirmed].map(({ id }) => id)).size - named.length;
  const setting = {
    zone: book.event.timeZone,
    now,
    venueName: seesVenues(member) ? (id: string | null) => book.get('venues', id ?? '')?.name : undefined,
  };
  const lines = named.map((change) => changeInWords(change, setting));
  return {
    title: dotted(headlineOf(fresh), book.event.name),
    body: [...lines, ...(more > 0 ? [`and ${more.toLocaleString('en')} more`] : [])].join('\n'),
    momentIds: named.flatMap(({ moment }) => moment?.id ?? []),
  };
}

/** The ids of the users and memberships that these writes, or their moments, single out. */
function namedIn(book: EventBook, writes: readonly LoggedWrite[]): Set<string | null> {
  const ids = new Set<string | null>();
  for (const { authorId, steps } of writes) {
    ids.add(authorId);
    for (const { id, before, from, to } of steps) {
      const moment = book.get('moments', id);
      for (const audience of [from, to, moment]) audience?.visibleMemberIds.forEach((one) => ids.add(one));
      for (const state of [before, moment]) state?.assigneeIds.forEach((one) => ids.add(one));
    }
  }
  return ids;
}

/** Returns what a logged write calls, in its transaction, to have its push sent. */
export function startChangePushes(context: Context, log: ChangeLog) {
  const { books, database, db, jobs } = context;

  /** Members who would be told the same are worked out once and share a push. */
  async function pushesFor(book: EventBook, writes: readonly LoggedWrite[], pushed: number, now: number) {
    const rowOf = await receiptsOf(db, book.eventId);
    const named = namedIn(book, writes);
    const countUpTo = (limit: number) => writes.filter(({ revision }) => revision <= limit).length;
    const groups = new Map<string, { wording: Wording | undefined; userIds: string[] }>();
    for (const member of book.list('members').filter(hasTimeline)) {
      const { id, userId, role, perms } = member;
      const row = rowOf(member);
      const key =
        named.has(id) || named.has(userId)
          ? id
          : [role, perms.timeline, perms.venues, countUpTo(knownUpTo(row)), countUpTo(row.viewSince)].join();
      const group = groups.get(key) ?? {
        wording: wordFor(member, row, { book, writes, pushed, now }),
        userIds: [],
      };
      group.userIds.push(userId as string);
      groups.set(key, group);
    }
    return [...groups.values()].flatMap(({ wording, userIds }) => (wording ? { ...wording, userIds } : []));
  }

  const job: Job<{ eventId: string }> = jobs.define('timeline-changed', async ({ eventId }) => {
    const book = await books.read(eventId);
    if (!book) return;
    const now = context.now();
    const last = await db
      .selectFrom('changePushes')
      .selectAll()
      .where('eventId', '=', eventId)
      .executeTakeFirst();
    const pushed = last?.revision ?? 0;
    const { revision, writes } = await log.read(book);
    const fresh = writes.filter((write) => write.revision > pushed);
    if (fresh.length === 0) return;

    const runAt = (last?.at ?? 0) + QUIET;
    if (now < runAt && fresh.every(({ steps }) => steps.length === 1))
      return job.add(db, { eventId }, { key: `${eventId} ${runAt}`, runAt });

    const pushes = await pushesFor(book, writes, pushed, now);
    const done = { revision, at: pushes.length > 0 ? now : (last?.at ?? 0) };
    await database.transaction(async (trx) => {
      const claimed = await trx
        .insertInto('changePushes')
        .values({ eventId, ...done })
        .onConflict((conflict) =>
          conflict.column('eventId').doUpdateSet(done).where('changePushes.revision', '=', pushed),
        )
        .returning('revision')
        .executeTakeFirst();
      // The job that was put off ran at the same time, and may have seen less.
      if (!claimed) return job.add(trx, { eventId }, { key: eventId });
      const shared = { eventId, topic: 'changes', collapseKey: 'changes', lifetimeMs: LIFETIME } as const;
      for (const push of pushes)
        await queuePush(context, trx, { ...shared, ...push, path: `/events/${eventId}/timeline` });
    });
  });

  return async (trx: Db, eventId: string, write: LoggedWrite): Promise<void> => {
    if (sendsPushes(context)) await job.add(trx, { eventId }, { key: eventId, runAt: write.at + SETTLE });
  };
}
