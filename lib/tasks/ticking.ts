import { create } from 'zustand';
import type { Task } from '../../utils/model/records';
import type { Tick } from '../../utils/tasks/ticks';
import { bookOf, bookStore } from '../book/store';
import { discard, enqueue, outboxStore } from '../outbox/outbox';
import type { OutboxItem } from '../outbox/OutboxItem';
import { on } from '../signals';

/** Ticks on their way into the outbox, so that the box answers before a slow disk does. */
export const storingStore = create<{ ticks: Tick[] }>(() => ({ ticks: [] }));

export const tickOf = ({ subject, body, createdAt, failure }: OutboxItem): Tick => ({
  taskId: subject ?? '',
  status: body?.status === 'done' ? 'done' : 'open',
  at: createdAt,
  failure,
});

/** Rejects, and takes the tick back, if the device could not store it. */
export async function setTaskStatus(task: Task, status: Task['status']): Promise<void> {
  const tick: Tick = { taskId: task.id, status, at: new Date().toISOString(), failure: null };
  storingStore.setState(({ ticks }) => ({ ticks: [...ticks, tick] }));
  // Tried again later, a refused tick would undo this one.
  const refused = outboxStore
    .getState()
    .items.filter(({ kind, subject, failure }) => kind === 'tick' && subject === task.id && failure !== null);
  try {
    await enqueue({
      eventId: task.eventId,
      kind: 'tick',
      subject: task.id,
      label: `${status === 'done' ? 'Tick' : 'Reopen'} “${task.title}”`,
      method: 'PUT',
      path: `/tasks/${task.id}/status`,
      body: { status, statusAt: task.statusAt, tickedAt: tick.at },
    });
    await Promise.all(refused.map(discard));
  } finally {
    storingStore.setState(({ ticks }) => ({ ticks: ticks.filter((other) => other !== tick) }));
  }
}

/** Resolves once the book holds this version of the task or a later one, or holds it no more. */
const bookShows = ({ eventId, id, updatedAt }: Task) =>
  new Promise<void>((resolve) => {
    const check = () => {
      if ((bookOf(eventId)?.tasks[id]?.updatedAt ?? updatedAt) < updatedAt) return;
      stop();
      resolve();
    };
    const stop = bookStore.subscribe(check);
    check();
  });

// The Wi-Fi can drop between the reply and the book's update. The box would then flick back, so the tick stays.
on('sent', (item, reply) => item.kind === 'tick' && bookShows(reply as Task));
