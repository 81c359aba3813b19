import {
  LARGEST_PAGE,
  messageSchema,
  readSchema,
  USUAL_PAGE,
  type ChatStatus,
} from '../../utils/chat/Message';
import { Refusal } from '../../utils/model/errors';
import { notAMember } from '../book/BookStore';
import type { Feature } from '../context';
import type { Db } from '../database/tables';
import { attachmentsFeature } from './attachments';
import { deliverLive } from './delivery';
import { lastSeqOf, listMessages, lockChat } from './messages';
import { postMessage } from './postMessage';
import { connectTencent } from './tencent/connectTencent';

function wholeQuery(name: string, value: string | null, min = 0, max = Number.MAX_SAFE_INTEGER) {
  if (value === null) return undefined;
  if (/^\d+$/.test(value) && Number(value) >= min && Number(value) <= max) return Number(value);
  throw new Refusal('invalid', `${name} must be a whole number from ${min} to ${max}`, name);
}

async function readSeqOf(db: Db, eventId: string, userId: string): Promise<number> {
  const row = await db
    .selectFrom('chatReads')
    .select('seq')
    .where((eb) => eb.and({ eventId, userId }))
    .executeTakeFirst();
  return row?.seq ?? 0;
}

export const chatFeature: Feature = async (api, context) => {
  const { bus, database, db } = context;
  const usesTencent = connectTencent(api, context);
  await attachmentsFeature(api, context);
  deliverLive(context);

  api.member(
    'GET /api/events/:eventId/messages',
    {
      summary: 'The latest messages, or those before or after a seq, oldest first',
      needs: 'chat',
      query: ['before', 'after', 'limit'],
    },
    ({ book, query }) =>
      listMessages(db, book.eventId, {
        before: wholeQuery('before', query('before')),
        after: wholeQuery('after', query('after')),
        limit: wholeQuery('limit', query('limit'), 1, LARGEST_PAGE) ?? USUAL_PAGE,
      }),
  );

  api.member(
    'POST /api/events/:eventId/messages',
    { summary: 'Send a message; repeating its clientMsgId is harmless', needs: 'chat', body: messageSchema },
    ({ book, me, body }) => postMessage(context, book, me, body),
  );

  api.member(
    'GET /api/events/:eventId/chat',
    { summary: 'The last seq, and how far the caller has read', needs: 'chat' },
    async ({ book: { eventId }, userId }): Promise<ChatStatus> => ({
      readSeq: await readSeqOf(db, eventId, userId),
      lastSeq: await lastSeqOf(db, eventId),
      usesTencent,
    }),
  );

  api.member(
    'PUT /api/events/:eventId/chat/read',
    { summary: 'Mark the chat read up to a seq; it never moves back', needs: 'chat', body: readSchema },
    async ({ book: { eventId }, userId, body }) => {
      const readSeq = await database.transaction(async (trx) => {
        if (!(await lockChat(trx, eventId))) throw notAMember();
        const before = await readSeqOf(trx, eventId, userId);
        const seq = Math.min(body.seq, await lastSeqOf(trx, eventId));
        if (seq <= before) return before;
        await trx
          .insertInto('chatReads')
          .values({ eventId, userId, seq })
          .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet({ seq }))
          .execute();
        return seq;
      });
      bus.publish('read', { eventId, userId, readSeq });
      return { readSeq };
    },
  );
};
