import type { Context } from '../context';
import type { ChangeLog } from './ChangeLog';
import { findReach } from './findReach';

declare module '../live/Bus' {
  interface Topics {
    receipts: { eventId: string };
    confirmed: { eventId: string; memberId: string; confirmed: string };
  }
}

/** Receipts that arrive within this time share one frame. */
const GATHER = 400;

/** Keeps the owner's view of who has the new times current, and a person's devices agreed on their "Got it". */
export function sendReceiptsLive(context: Context, log: ChangeLog): void {
  const { books, bus, jobs, live } = context;
  const gathering = new Map<string, NodeJS.Timeout>();

  async function send(eventId: string): Promise<void> {
    const book = live.has(eventId) && (await books.read(eventId));
    const listens = (userId: string) =>
      live.all.some((one) => one.eventId === eventId && one.session.userId === userId);
    if (!book || !listens(book.event.ownerId)) return;
    const reply = await findReach(context, log, book);
    await live.send(eventId, { type: 'receipts', eventId, ...reply }, ({ role }) => role === 'owner');
  }

  function sendSoon(eventId: string): void {
    if (!live.has(eventId) || gathering.has(eventId)) return;
    const due = () => {
      gathering.delete(eventId);
      jobs.track(send(eventId));
    };
    gathering.set(eventId, setTimeout(due, GATHER));
  }

  bus.on('receipts', ({ eventId }) => sendSoon(eventId));
  bus.on('missed', () => live.eventIds.forEach(sendSoon));
  bus.on('confirmed', ({ eventId, memberId, confirmed }) => {
    sendSoon(eventId);
    return live.send(eventId, { type: 'confirmed', eventId, confirmed }, ({ id }) => id === memberId);
  });
  context.onStop(() => gathering.forEach(clearTimeout));
}
