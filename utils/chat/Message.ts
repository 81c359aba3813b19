import { object } from 'yup';
import { id, optionalText, text, wholeNumber } from '../model/fields';
import { LIMITS } from '../model/limits';

export interface Upload {
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface Message {
  id: string;
  eventId: string;
  /** Counts an event's messages from 1, without a gap. */
  seq: number;
  senderId: string;
  clientMsgId: string;
  text: string;
  attachmentFileId: string | null;
  /** Null for a document of the book: each reader looks that up in their own book, so it keeps its audience. */
  attachment: Upload | null;
  sentAt: string;
  updatedAt: string;
}

export interface ChatStatus {
  lastSeq: number;
  /** How far the caller has read, on any of their devices. */
  readSeq: number;
  usesTencent: boolean;
}

declare module '../model/live' {
  interface Frames {
    message: { eventId: string; message: Message };
    /** Only to the reader's own devices. */
    read: { eventId: string; readSeq: number };
  }
}

export const USUAL_PAGE = 50;
export const LARGEST_PAGE = 200;

export const messageSchema = object({
  clientMsgId: text('clientMsgId', 100),
  text: optionalText('A message', LIMITS.messageLength),
  attachmentFileId: id('attachmentFileId').nullable(),
});

export const readSchema = object({
  seq: wholeNumber('seq', 0, Number.MAX_SAFE_INTEGER).required('seq is required'),
});

/** What makes a message the same one in the outbox, on Tencent and on the backend. */
export const messageKey = ({ senderId, clientMsgId }: Pick<Message, 'senderId' | 'clientMsgId'>): string =>
  `${senderId} ${clientMsgId}`;
