import type { Membership } from '../model/people';
import type { Message } from './Message';

/** The part of a chat that a device has. */
export interface History {
  /** In order, with none missing between the first and the last. */
  messages: Message[];
  /** Later ones that arrived beyond a gap, in order. */
  ahead: Message[];
}

/** Nothing up to this seq is missing, back to the first message that the device has. */
export const completeUpTo = ({ messages }: History): number => messages[messages.length - 1]?.seq ?? 0;

export const hasOlder = ({ messages }: History): boolean => (messages[0]?.seq ?? 1) > 1;

/** Takes messages in any order, any number of times. An older one is kept only if it adjoins. */
export function withMessages(history: History, incoming: readonly Message[]): History {
  const bySeq = new Map([...incoming, ...history.ahead].map((message) => [message.seq, message]));
  const run = (from: number, step: number): Message[] => {
    const found: Message[] = [];
    for (let next = bySeq.get(from); next; next = bySeq.get(next.seq + step)) found.push(next);
    return found;
  };
  const older = run((history.messages[0]?.seq ?? 1) - 1, -1).reverse();
  const newer = run(completeUpTo(history) + 1, 1);
  const last = completeUpTo(history) + newer.length;
  const ahead = [...bySeq.values()].filter(({ seq }) => seq > last).sort((a, b) => a.seq - b.seq);
  return {
    messages: older.length + newer.length > 0 ? [...older, ...history.messages, ...newer] : history.messages,
    ahead: ahead.length + history.ahead.length > 0 ? ahead : history.ahead,
  };
}

/** Starts again from `base`, keeping whatever of `history` adjoins it or lies beyond it. */
export const rebased = (history: History, base: History): History =>
  withMessages(base, [...history.messages, ...history.ahead]);

/** One's own messages are never unread, and nor is what was said before one joined. */
export const unreadIn = (
  { messages, ahead }: History,
  readSeq: number,
  me: Pick<Membership, 'userId' | 'joinedAt'>,
): Message[] =>
  [...messages, ...ahead].filter(
    ({ seq, senderId, sentAt }) => seq > readSeq && senderId !== me.userId && sentAt >= (me.joinedAt ?? ''),
  );
