import { completeUpTo } from '../../../utils/chat/history';
import { readCarried, tencentGroupId } from '../../../utils/chat/tencent';
import { bookOf } from '../../book/store';
import { refreshChat } from '../fetching';
import { changeChat } from '../keeping';
import { chatStore } from '../store';
import type { SdkMessage } from './openSdk';

const MOST_UNCONFIRMED = 50;

/** Draws what an event's group carried, and asks the backend, whose list is final. All else is ignored. */
export function receiveFromTencent(carried: SdkMessage[]): void {
  for (const [eventId, chat] of Object.entries(chatStore.getState().chats)) {
    const fresh = carried
      .filter(({ conversationID }) => conversationID === `GROUP${tencentGroupId(eventId)}`)
      .flatMap((one) => readCarried(one, bookOf(eventId)?.members ?? {}, Date.now()) ?? [])
      .filter(({ seq }) => seq > completeUpTo(chat));
    if (fresh.length === 0) continue;
    void changeChat(eventId, ({ unconfirmed }) => ({
      unconfirmed: [...unconfirmed, ...fresh].slice(-MOST_UNCONFIRMED),
    }));
    void refreshChat(eventId);
  }
}
