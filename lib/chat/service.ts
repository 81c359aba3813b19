import type { Message } from '../../utils/chat/Message';
import { on } from '../signals';
import { receiveMessage, refreshChat, stopRefreshing } from './fetching';
import { closeChats, openChat, wipeChat } from './keeping';
import { receiveReadSeq, stopReporting } from './reading';
import { carryThroughTencent, leaveTencent } from './tencent/carrier';

on('book', async (book, previous) => {
  const { id } = book.event;
  if (!book.me.canChat) return previous?.me.canChat === false ? undefined : wipeChat(id);
  await openChat(book);
  if (previous?.me.canChat === false) await refreshChat(id);
});

on('caughtUp', (eventId) => refreshChat(eventId));

on('frame', async (frame) => {
  if (frame.type === 'message') await receiveMessage(frame.message);
  if (frame.type === 'read') await receiveReadSeq(frame.eventId, frame.readSeq);
});

// It is stored as sent before it leaves the outbox, so there is no moment when the device shows neither.
on('sent', async (item, reply) => {
  if (item.kind !== 'message') return;
  await receiveMessage(reply as Message);
  void carryThroughTencent(reply as Message);
});

on('eventGone', wipeChat);

on('closed', () => {
  stopRefreshing();
  stopReporting();
  leaveTencent();
  return closeChats();
});
