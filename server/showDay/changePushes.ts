import { setImmediate } from 'node:timers/promises';
import type { Membership } from '../../utils/model/people';
import { seesVenues } from '../../utils/showDay/baseline';
import type { LoggedWrite } from '../../utils/showDay/changeLog';
import { changeInWords, headlineOf } from '../../utils/showDay/describeChanges';
import type { MomentChange } from '../../utils/showDay/summarise';
import { HOUR, MINUTE, SECOND } from '../../utils/time/days';
import { dotted } from '../../utils/words';
import type { EventBook } from '../book/EventBook';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import type { Job } from '../jobs/Jobs';
import { queuePush, sendsPushes, type Push } from '../notifications/push';
import type { ChangeLog } from './ChangeLog';
import { hasTimeline, receiptsOf } from './receipts';
import { Summaries } from './Summaries';

/** Writes this close together share a push, and one that is undone at once makes none. */
const SETTLE = 3 * SECOND;
/** Someone who edits moment after moment rings the others no more often than this. A batch does not wait. */
const QUIET = MINUTE;
const LIFETIME = 12 * HOUR;
const MOMENTS_NAMED = 3;

type Wording = Pick<Push, 'title' | 'body' | 'momentIds'>;

function wordFor(member: Membership, changes: MomentChange[], book: EventBook, now: number): Wording {
  const named = changes.slice(0, MOMENTS_NAMED);
  const more = changes.length - named.length;
  const setting = {
    zone: book.event.timeZone,
    now,
    venueName: seesVenues(member) ? (id: string | null) => book.get('venues', id ?? '')?.name : undefined,
  };
  const lines = named.map((change) => changeInWords(change, setting));
  return {
    title: dotted(headlineOf(changes), book.event.name),
    body: [...lines, ...(more > 0 ? [`and ${more.toLocaleString('en')} more`] : [])].join('\n'),
    momentIds: named.flatMap(({ moment }) => moment?.id ?? []),
  };
}

/** Returns what a logged write calls, in its transaction, to have its push sent. */
export function startChangePushes(context: Context, log: ChangeLog) {
  const { books, database, db, jobs } = context;

  /** Members who are told the same share a push. */
  async function pushesFor(book: EventBook, writes: readonly LoggedWrite[], now: number) {
    const rowOf = await receiptsOf(db, book.eventId);
    const summaries = new Summaries(book, writes, now);
    const worded = new WeakMap<MomentChange[], Wording & Pick<Push, 'userIds'>>();
    const pushes: (Wording & Pick<Push, 'userIds'>)[] = [];
    for (const member of book.list('members').filter(hasTimeline)) {
      const changes = summaries.of(member, rowOf(member), MOMENTS_NAMED);
      if (changes.length === 0 || worded.get(changes)?.userIds.push(member.userId as string)) continue;
      const push = { ...wordFor(member, changes, book, now), userIds: [member.userId as string] };
      worded.set(changes, push);
      pushes.push(push);
      // A large import for a large crew must not hold up requests.
      await setImmediate();
    }
    return pushes;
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

    const pushes = await pushesFor(book, fresh, now);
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
      // Each tells only what is new, so none replaces an earlier one that may not have been read.
      const shared = {
        eventId,
        topic: 'changes',
        collapseKey: String(revision),
        lifetimeMs: LIFETIME,
      } as const;
      for (const push of pushes)
        await queuePush(context, trx, { ...shared, ...push, path: `/events/${eventId}/timeline` });
    });
  });

  return async (trx: Db, eventId: string, write: LoggedWrite): Promise<void> => {
    if (sendsPushes(context)) await job.add(trx, { eventId }, { key: eventId, runAt: write.at + SETTLE });
  };
}
