import type { Message } from '../../utils/chat/Message';
import { toIso } from '../../utils/time/days';
import type { Db } from '../database/tables';

/**
 * Makes an event's chat writers take turns until they commit, in every process. So a `seq` is never visible
 * before a lower one. False when the event is gone.
 */
export async function lockChat(trx: Db, eventId: string): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('events')
    .set((eb) => ({ epoch: eb.ref('epoch') }))
    .where('id', '=', eventId)
    .executeTakeFirst();
  return numUpdatedRows === 1n;
}

export async function lastSeqOf(db: Db, eventId: string): Promise<number> {
  const { seq } = await db
    .selectFrom('messages')
    .select((eb) => eb.fn.max<number | null>('seq').as('seq'))
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow();
  return seq ?? 0;
}

/** Only an upload is joined to its file: a book document's name is not for everyone in the chat. */
const messagesOf = (db: Db, eventId: string) =>
  db
    .selectFrom('messages')
    .leftJoin('chatUploads', 'chatUploads.fileId', 'messages.attachmentFileId')
    .leftJoin('files', 'files.id', 'chatUploads.fileId')
    .selectAll('messages')
    .select(['files.name', 'files.mimeType', 'files.sizeBytes'])
    .where('messages.eventId', '=', eventId);

async function read(query: ReturnType<typeof messagesOf>): Promise<Message[]> {
  return (await query.execute()).map(({ name, mimeType, sizeBytes, sentAt, ...row }) => ({
    ...row,
    attachment: name !== null && mimeType !== null ? { name, mimeType, sizeBytes: sizeBytes ?? 0 } : null,
    sentAt: toIso(sentAt),
    updatedAt: toIso(sentAt),
  }));
}

interface Page {
  after?: number;
  before?: number;
  limit: number;
}

/** Oldest first: those that follow `after` or, without it, the latest. */
export async function listMessages(db: Db, eventId: string, page: Page): Promise<Message[]> {
  let query = messagesOf(db, eventId).limit(page.limit);
  if (page.before !== undefined) query = query.where('seq', '<', page.before);
  if (page.after !== undefined) return read(query.where('seq', '>', page.after).orderBy('seq'));
  return (await read(query.orderBy('seq', 'desc'))).reverse();
}

export async function findMessage(
  db: Db,
  { eventId, senderId, clientMsgId }: Pick<Message, 'eventId' | 'senderId' | 'clientMsgId'>,
): Promise<Message | undefined> {
  const [message] = await read(messagesOf(db, eventId).where((eb) => eb.and({ senderId, clientMsgId })));
  return message;
}
