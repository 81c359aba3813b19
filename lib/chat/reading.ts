import debounce from 'lodash.debounce';
import { completeUpTo } from '../../utils/chat/history';
import { SECOND } from '../../utils/time/days';
import { eventRequest } from '../book/eventRequest';
import { changeChat } from './keeping';
import { chatOf } from './store';

const unreported = new Set<string>();

/** A report that fails is made up for by the next refresh, which finds the server behind. */
export async function reportRead(eventId: string): Promise<void> {
  const seq = chatOf(eventId)?.readSeq;
  unreported.delete(eventId);
  if (seq) await eventRequest(eventId, 'PUT', '/chat/read', { seq });
}

/** A lively chat costs each reader one request every few seconds, not one a message. */
const reportSoon = debounce(() => void Promise.allSettled([...unreported].map(reportRead)), SECOND, {
  leading: true,
  maxWait: 5 * SECOND,
});

export const stopReporting = (): void => reportSoon.cancel();

export const receiveReadSeq = (eventId: string, readSeq: number): Promise<void> =>
  changeChat(eventId, (chat) => ({ readSeq: Math.max(chat.readSeq, readSeq) }));

/** The person has seen the foot of the list. What lies in a gap is not read yet. */
export function markRead(eventId: string): void {
  const chat = chatOf(eventId);
  if (!chat || completeUpTo(chat) <= chat.readSeq) return;
  void receiveReadSeq(eventId, completeUpTo(chat));
  unreported.add(eventId);
  reportSoon();
}
