import { object } from 'yup';
import { formatCursor, viewOf } from '../../utils/book/cursor';
import { text } from '../../utils/model/fields';
import type { Membership } from '../../utils/model/people';
import type { BaselineReply } from '../../utils/showDay/baseline';
import { baselineFrom, knownUpTo } from '../../utils/showDay/changeLog';
import { MINUTE } from '../../utils/time/days';
import type { EventBook } from '../book/EventBook';
import type { Feature } from '../context';
import { ChangeLog, writeOf } from './ChangeLog';
import { startChangePushes } from './changePushes';
import { findReach } from './findReach';
import { sendReceiptsLive } from './liveReceipts';
import {
  followMembers,
  hasTimeline,
  momentsSeenBy,
  noteConfirmed,
  noteStored,
  receiptOf,
  revisionIn,
} from './receipts';

const cursorSchema = object({ cursor: text('cursor', 200) });

const cursorAt = ({ epoch }: EventBook, me: Membership, revision: number) =>
  formatCursor({ epoch, revision, view: viewOf(me) });

export const showDayFeature: Feature = (api, context) => {
  const { books, bus, db, jobs, now } = context;
  const view = ['timeline', 'view'] as const;
  const log = new ChangeLog(db);
  const pushSoon = startChangePushes(context, log);
  sendReceiptsLive(context, log);
  jobs.every(10 * MINUTE, () => log.prune(now()));

  books.observe((draft) => {
    if (draft.deletesEvent) return;
    followMembers(draft);
    const write = writeOf(draft);
    if (!write) return;
    draft.effect((trx) => log.add(trx, draft.eventId, write));
    draft.effect((trx) => pushSoon(trx, draft.eventId, write));
  });

  api.member(
    'GET /api/events/:eventId/changes',
    {
      summary:
        'How the moments that changed since the caller\'s last "Got it" were before; null for a new one',
      needs: view,
      // A "Got it" that is still on its way.
      query: ['confirmed'],
    },
    async ({ book, me, query }): Promise<BaselineReply> => {
      const [row, { writes }] = await Promise.all([receiptOf(db, me), log.read(book)]);
      const confirmed = Math.max(knownUpTo(row), revisionIn(book, query('confirmed')));
      return {
        confirmed: cursorAt(book, me, confirmed),
        baseline: baselineFrom(writes, me, { ...row, confirmed }, momentsSeenBy(me, book)),
      };
    },
  );

  api.member(
    'PUT /api/events/:eventId/changes/stored',
    {
      summary: "Report that a device of the caller's holds the book up to a cursor",
      needs: view,
      body: cursorSchema,
    },
    async ({ book, me, body }): Promise<Pick<BaselineReply, 'confirmed'>> => {
      const stored = revisionIn(book, body.cursor);
      const [row, { writes }] = await Promise.all([receiptOf(db, me), log.read(book)]);
      const held = row.epoch === book.epoch ? Math.max(row.stored, row.joined) : row.joined;
      const isRestored = stored > 0 && row.epoch !== '' && row.epoch !== book.epoch;
      // Most reports, such as the one after every reconnection, say nothing new.
      if (isRestored || writes.some(({ revision }) => revision > held && revision <= stored)) {
        await noteStored(db, me, { stored, storedAt: now(), epoch: book.epoch });
        bus.publish('receipts', { eventId: book.eventId });
      }
      return { confirmed: cursorAt(book, me, knownUpTo(row)) };
    },
  );

  api.member(
    'PUT /api/events/:eventId/changes/confirmed',
    // Not refused for a lost timeline, which would leave a queued "Got it" failed for no reason.
    { summary: '"Got it": confirm the changes up to a cursor', needs: 'member', body: cursorSchema },
    async ({ book, me, body }) => {
      const revision = revisionIn(book, body.cursor);
      if (revision === 0 || !hasTimeline(me)) return;
      await noteConfirmed(db, me, { confirmed: revision, confirmedAt: now() });
      bus.publish('confirmed', {
        eventId: book.eventId,
        memberId: me.id,
        confirmed: cursorAt(book, me, revision),
      });
    },
  );

  api.member(
    'GET /api/events/:eventId/receipts',
    {
      summary: 'Who has confirmed the latest change, whose device has it, and who is not reached',
      needs: 'owner',
    },
    ({ book }) => findReach(context, log, book),
  );
};
