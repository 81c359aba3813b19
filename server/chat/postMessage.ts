import { randomUUID } from 'node:crypto';
import type { InferType } from 'yup';
import type { Message, messageSchema } from '../../utils/chat/Message';
import { keyedQueue } from '../../utils/keyedQueue';
import { Refusal } from '../../utils/model/errors';
import type { Membership } from '../../utils/model/people';
import { notAMember } from '../book/BookStore';
import type { BookView } from '../book/EventBook';
import type { Context } from '../context';
import { findAttachable } from './attachments';
import { findMessage, lastSeqOf, lockChat } from './messages';

/** A burst for one event waits here, not on its lock with every database connection in hand. */
const oneAtATime = keyedQueue();

/** Archives a message and announces it. A repeat gives the first one, even if its document has gone since. */
export async function postMessage(
  context: Context,
  book: BookView,
  me: Membership,
  { clientMsgId, text = null, attachmentFileId = null }: InferType<typeof messageSchema>,
): Promise<Message> {
  if (!text && !attachmentFileId)
    throw new Refusal('invalid', 'A message needs text or an attachment', 'text');
  const { eventId } = book;
  const key = { eventId, senderId: me.userId as string, clientMsgId };

  const message = await oneAtATime(eventId, () =>
    context.database.transaction(async (trx) => {
      if (!(await lockChat(trx, eventId))) throw notAMember();
      const repeated = await findMessage(trx, key);
      if (repeated) return repeated;
      if (attachmentFileId && !(await findAttachable(trx, book, me, attachmentFileId)))
        throw new Refusal('invalid', 'The attached file is not available', 'attachmentFileId');

      const seq = (await lastSeqOf(trx, eventId)) + 1;
      await trx
        .insertInto('messages')
        .values({ ...key, seq, id: randomUUID(), text: text ?? '', attachmentFileId, sentAt: context.now() })
        .execute();
      return (await findMessage(trx, key)) as Message;
    }),
  );
  context.bus.publish('message', { eventId, seq: message.seq });
  return message;
}
