import { object } from 'yup';
import type { Book } from '../model/book';
import { wholeNumber } from '../model/fields';
import { parseInput } from '../model/parseInput';
import { toIso } from '../time/days';
import { messageSchema, type Message } from './Message';

export interface TencentLogin {
  sdkAppId: number;
  userId: string;
  userSig: string;
}

/** Tencent allows 32 bytes, which is a UUID without its hyphens. */
export const tencentUserId = (userId: string): string => userId.replace(/-/g, '');

export const tencentGroupId = (eventId: string): string => `event-${eventId}`;

/** What travels beside the text. An attachment's name never does. */
export const customDataOf = ({ clientMsgId, seq, attachmentFileId }: Message): string =>
  JSON.stringify({ clientMsgId, seq, attachmentFileId });

/** A message that came through Tencent and that the backend has yet to confirm. */
export type Unconfirmed = Pick<Message, 'seq' | 'senderId' | 'clientMsgId' | 'text' | 'sentAt'>;

interface Carried {
  from: string;
  payload?: { text?: unknown };
  cloudCustomData: string;
  isModified: boolean;
  isRevoked: boolean;
}

const carriedSchema = messageSchema.concat(
  object({ seq: wholeNumber('seq', 1, Number.MAX_SAFE_INTEGER).required() }),
);

/** Null unless it is text from a member, as this app sends it. Any member can edit one, so none that was. */
export function readCarried(carried: Carried, members: Book['members'], now: number): Unconfirmed | null {
  const senderId = Object.values(members).find(
    ({ userId, status }) => status === 'active' && userId && tencentUserId(userId) === carried.from,
  )?.userId;
  if (!senderId || carried.isModified || carried.isRevoked) return null;
  try {
    const { seq, clientMsgId, text } = parseInput(carriedSchema, {
      ...(JSON.parse(carried.cloudCustomData) as object),
      text: carried.payload?.text,
    });
    return text ? { seq, senderId, clientMsgId, text, sentAt: toIso(now) } : null;
  } catch {
    return null;
  }
}
