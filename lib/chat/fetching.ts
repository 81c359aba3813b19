import { backoff } from '../../utils/backoff';
import { completeUpTo, rebased, withMessages } from '../../utils/chat/history';
import { LARGEST_PAGE, USUAL_PAGE, type ChatStatus, type Message } from '../../utils/chat/Message';
import { keyedQueue } from '../../utils/keyedQueue';
import { isTemporary } from '../../utils/model/errors';
import { SECOND } from '../../utils/time/days';
import { connectionStore } from '../api/connection';
import { eventRequest } from '../book/eventRequest';
import { changeChat, chatsSettled } from './keeping';
import { reportRead } from './reading';
import { chatOf } from './store';

/** Further behind than this, the device starts from the latest and fetches the rest on scrolling back. */
const FAR_BEHIND = 5 * LARGEST_PAGE;

const oneAtATime = keyedQueue();
const waiting = new Set<string>();
const retries = new Map<string, ReturnType<typeof setTimeout>>();

const fetchPage = (eventId: string, params: { after?: number; before?: number; limit?: number }) =>
  eventRequest<Message[]>(eventId, 'GET', '/messages', undefined, {
    params: { limit: LARGEST_PAGE, ...params },
    timeout: 60 * SECOND,
  });

async function fetchMissed(eventId: string): Promise<void> {
  await chatsSettled();
  const doubted = chatOf(eventId)?.unconfirmed;
  if (!doubted) return;
  const { lastSeq, readSeq, usesTencent } = await eventRequest<ChatStatus>(eventId, 'GET', '/chat');
  void changeChat(eventId, (chat) => ({ readSeq: Math.max(chat.readSeq, readSeq), usesTencent }));

  for (let chat = chatOf(eventId); chat && completeUpTo(chat) < lastSeq; chat = chatOf(eventId)) {
    const after = completeUpTo(chat);
    const startsOver = after === 0 || lastSeq - after > FAR_BEHIND;
    const messages = await fetchPage(eventId, startsOver ? {} : { after });
    if (messages.length === 0) break;
    void changeChat(eventId, (now) =>
      startsOver ? rebased(now, { messages, ahead: [] }) : withMessages(now, messages),
    );
  }

  // The backend takes a message before Tencent does, so by now each of these is in the list or was never sent.
  await changeChat(eventId, ({ unconfirmed }) => ({
    isFetched: true,
    unconfirmed: doubted.length > 0 ? unconfirmed.filter((one) => !doubted.includes(one)) : unconfirmed,
  }));
  if ((chatOf(eventId)?.readSeq ?? 0) > readSeq) await reportRead(eventId);
}

/** Fetches whatever the device lacks, and keeps trying. Calls that pile up behind a running one share the next. */
export async function refreshChat(eventId: string, failures = 0): Promise<void> {
  if (waiting.has(eventId)) return;
  waiting.add(eventId);
  await oneAtATime(eventId, async () => {
    waiting.delete(eventId);
    clearTimeout(retries.get(eventId));
    await fetchMissed(eventId).catch((error: unknown) => {
      // Offline, it is the reconnection that asks again.
      if (!isTemporary(error) || !connectionStore.getState().online || !chatOf(eventId)) return;
      const again = () => void refreshChat(eventId, failures + 1);
      retries.set(eventId, setTimeout(again, backoff(failures, SECOND, 30 * SECOND)));
    });
  });
}

export const stopRefreshing = (): void => retries.forEach((timer) => clearTimeout(timer));

export async function receiveMessage(message: Message): Promise<void> {
  const stored = changeChat(message.eventId, (chat) => withMessages(chat, [message]));
  if (chatOf(message.eventId)?.ahead.length) void refreshChat(message.eventId);
  await stored;
}

export async function loadOlder(eventId: string): Promise<void> {
  const before = chatOf(eventId)?.messages[0]?.seq ?? 1;
  if (before === 1) return;
  const older = await fetchPage(eventId, { before, limit: USUAL_PAGE });
  await changeChat(eventId, (chat) => withMessages(chat, older));
}
