import { backoff } from '../../utils/backoff';
import type { Frame } from '../../utils/model/live';
import { isCurrentEvent } from '../../utils/time/eventDays';
import { connectionStore } from '../api/connection';
import { refreshServerInfo, refreshUser } from '../session/auth';
import { sessionStore } from '../session/store';
import { emit, on } from '../signals';
import { catchUp, receiveUpdate, refreshEvents } from './catchUp';
import { markSynced } from './keeping';
import { openLiveSocket, type LiveSocket } from './liveSocket';
import { bookOf, bookStore, opened } from './store';

let socket: LiveSocket | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;
/** By event: whether this socket's subscription has been answered. */
const subscriptions = new Map<string, boolean>();

const isRunning = () => bookStore.getState().loaded && sessionStore.getState().token !== null;

/** Every current event, whether or not it was opened, and any other that is on the device or on the screen. */
function wantedEvents(): string[] {
  const { events, books } = bookStore.getState();
  const current = (events ?? []).filter((event) => isCurrentEvent(event, Date.now())).map(({ id }) => id);
  return [...new Set([...opened, ...current, ...Object.keys(books)])];
}

function disconnect(): void {
  clearTimeout(retry);
  socket?.close();
  socket = undefined;
  subscriptions.clear();
}

/** Where sockets are blocked, this is also what keeps the books fresh, by polling. */
function reconnectLater(): void {
  disconnect();
  if (isRunning() && connectionStore.getState().online)
    retry = setTimeout(syncQuietly, backoff(failures++, 1000, 15_000));
}

function receive(frame: Frame): void {
  if (frame.type === 'book') {
    failures = 0;
    if (!receiveUpdate(frame.eventId, frame, frame.from)) catchUp(frame.eventId).catch(reconnectLater);
    if (!subscriptions.get(frame.eventId)) void emit('caughtUp', frame.eventId);
    subscriptions.set(frame.eventId, true);
  } else if (frame.type === 'gone') {
    subscriptions.delete(frame.eventId);
    // The reply tells a removal, which wipes the book, from an ended sign-in, which only locks it.
    follow(frame.eventId).catch(reconnectLater);
  } else if (frame.type === 'pong') {
    for (const [eventId, answered] of subscriptions) if (answered) markSynced(eventId);
  }
  void emit('frame', frame);
}

async function follow(eventId: string): Promise<void> {
  await catchUp(eventId);
  const since = bookOf(eventId)?.cursor;
  if (!since || !isRunning() || subscriptions.has(eventId)) return;
  if (failures > 1) void emit('caughtUp', eventId);
  socket ??= openLiveSocket({ frame: receive, closed: reconnectLater });
  subscriptions.set(eventId, false);
  socket.send({ type: 'subscribe', token: sessionStore.getState().token, eventId, since });
}

/** Brings the list and every book up to date, and keeps them so. */
export async function syncNow(): Promise<void> {
  if (!isRunning()) return;
  try {
    const known = wantedEvents();
    await Promise.all([refreshEvents(), ...known.map(follow)]);
    await Promise.all(
      wantedEvents()
        .filter((eventId) => !known.includes(eventId))
        .map(follow),
    );
  } catch (error) {
    reconnectLater();
    throw error;
  }
}

/** A failure shows as the offline strip, and is retried. */
export const syncQuietly = (): void => void syncNow().catch(() => undefined);

export async function openEvent(eventId: string): Promise<void> {
  opened.add(eventId);
  if (isRunning() && !subscriptions.has(eventId)) await follow(eventId).catch(reconnectLater);
}

function resume(): void {
  disconnect();
  if (!isRunning()) return;
  syncQuietly();
  void Promise.allSettled([refreshUser(), refreshServerInfo()]);
}

on('opened', resume);
on('woke', () => (socket ? socket.check() : syncQuietly()));
on('eventGone', (eventId) => opened.delete(eventId));
on('closed', () => {
  disconnect();
  opened.clear();
});
connectionStore.subscribe(({ online }) => (online ? resume() : disconnect()));
