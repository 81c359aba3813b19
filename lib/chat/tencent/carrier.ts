import { create } from 'zustand';
import type { Message } from '../../../utils/chat/Message';
import { customDataOf } from '../../../utils/chat/tencent';
import { chatOf } from '../store';
import { TencentSession } from './TencentSession';

export const tencentStore = create(() => ({ isUnavailable: false }));

let session: TencentSession | undefined;

const sessionFor = (eventId: string): TencentSession | undefined =>
  chatOf(eventId)?.usesTencent
    ? (session ??= new TencentSession((isAvailable) =>
        tencentStore.setState({ isUnavailable: !isAvailable }),
      ))
    : undefined;

/** Called when someone opens the chat, not at every start: most plans let one device in at a time. */
export const followOnTencent = async (eventId: string): Promise<void> => sessionFor(eventId)?.follow(eventId);

/** For a message that the backend has taken. Tencent needs some text, even for an attachment alone. */
export const carryThroughTencent = async (message: Message): Promise<void> =>
  sessionFor(message.eventId)?.send(message.eventId, message.text || 'Attachment', customDataOf(message));

export function leaveTencent(): void {
  session?.close();
  session = undefined;
  tencentStore.setState({ isUnavailable: false });
}
