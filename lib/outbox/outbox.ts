import { create } from 'zustand';
import { backoff } from '../../utils/backoff';
import { keyedQueue } from '../../utils/keyedQueue';
import { isRefusal, isTemporary, Refusal } from '../../utils/model/errors';
import { connectionStore, onReconnect } from '../api/connection';
import { eventRequest } from '../book/eventRequest';
import { newId } from '../device/newId';
import { storage } from '../device/storage';
import { notify } from '../notices';
import { sessionStore, userKey } from '../session/store';
import { emit, on } from '../signals';
import type { OutboxItem } from './OutboxItem';

/** In the order of writing. */
export const outboxStore = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

const keyOf = (id: string) => userKey(`outbox/${id}`);
const laneOf = ({ eventId, kind }: OutboxItem) => `outbox ${eventId} ${kind}`;
const retries = new Map<string, { failures: number; timer: ReturnType<typeof setTimeout> }>();
const inOrder = keyedQueue();
let lastTick = 0;

/** Later than every id before it, even when the clock steps back. */
export function nextOutboxId(): string {
  lastTick = Math.max(Date.now(), lastTick + 1);
  return `${String(lastTick).padStart(15, '0')}-${newId().slice(0, 8)}`;
}

const byId = (a: OutboxItem, b: OutboxItem) => (a.id < b.id ? -1 : 1);

const save = (id: string, item: OutboxItem | null): Promise<void> =>
  inOrder('storage', async () => {
    const { user } = sessionStore.getState();
    await storage.write([
      [keyOf(id), item && JSON.stringify(item)],
      [userKey('outboxClock'), String(lastTick)],
    ]);
    if (sessionStore.getState().user?.id !== user?.id) return;
    outboxStore.setState(({ items }) => ({
      items: [...items.filter((other) => other.id !== id), ...(item ? [item] : [])].sort(byId),
    }));
  });

/** Also takes in what another tab wrote or sent. */
export const loadOutbox = (): Promise<void> =>
  inOrder('storage', async () => {
    const [entries, clock] = await Promise.all([
      storage.readAll(keyOf('')),
      storage.read(userKey('outboxClock')),
    ]);
    lastTick = Math.max(lastTick, Number(clock));
    const known = new Map(outboxStore.getState().items.map((item) => [JSON.stringify(item), item]));
    outboxStore.setState({
      items: entries.map(([, value]) => known.get(value) ?? (JSON.parse(value) as OutboxItem)).sort(byId),
    });
  });

async function send(item: OutboxItem): Promise<void> {
  try {
    await emit(
      'sent',
      item,
      await eventRequest(item.eventId, item.method, item.path, item.body ?? undefined),
    );
  } catch (error) {
    if (!isRefusal(error) || isTemporary(error) || error.code === 'signed_out') throw error;
    if (error.code === 'stale')
      notify({ text: `Not applied: ${item.label}. ${error.message}.`, sticky: true });
    else if (error.code !== 'not_a_member') return save(item.id, { ...item, failure: error.message });
  }
  await save(item.id, null);
}

function drain(lane: string): void {
  const failures = retries.get(lane)?.failures ?? 0;
  clearTimeout(retries.get(lane)?.timer);
  if (!connectionStore.getState().online || !sessionStore.getState().token) return;
  const next = () =>
    outboxStore.getState().items.find((item) => laneOf(item) === lane && item.failure === null);
  storage
    .exclusively(lane, async () => {
      await loadOutbox();
      for (let item = next(); item; item = next()) await send(item);
      retries.delete(lane);
    })
    .catch(() => {
      clearTimeout(retries.get(lane)?.timer);
      if (!sessionStore.getState().token) return;
      retries.set(lane, {
        failures: failures + 1,
        timer: setTimeout(() => drain(lane), backoff(failures, 1000, 30_000)),
      });
    });
}

const drainAll = () => new Set(outboxStore.getState().items.map(laneOf)).forEach(drain);

type NewItem = Pick<OutboxItem, 'eventId' | 'kind' | 'label' | 'method' | 'path'> &
  Partial<Pick<OutboxItem, 'id' | 'subject' | 'body'>>;

/** Stores the request before it is shown or sent. Rejects if the device could not store it. */
export async function enqueue({
  id = nextOutboxId(),
  subject = null,
  body = null,
  ...rest
}: NewItem): Promise<void> {
  const item: OutboxItem = {
    format: 1,
    id,
    subject,
    body,
    ...rest,
    createdAt: new Date().toISOString(),
    failure: null,
  };
  await save(id, item).catch(() => {
    throw new Refusal('unavailable', 'This could not be saved on the device. Free some space and try again.');
  });
  drain(laneOf(item));
}

export const discard = (item: OutboxItem): Promise<void> => save(item.id, null);

export async function retry(item: OutboxItem): Promise<void> {
  await save(item.id, { ...item, failure: null });
  drain(laneOf(item));
}

on('opened', drainAll);
on('woke', drainAll);
onReconnect(drainAll);
on('eventGone', (eventId) =>
  Promise.all(
    outboxStore
      .getState()
      .items.filter((item) => item.eventId === eventId)
      .map(discard),
  ),
);
on('closed', () =>
  inOrder('storage', async () => {
    retries.forEach(({ timer }) => clearTimeout(timer));
    retries.clear();
    outboxStore.setState({ items: [] });
  }),
);
