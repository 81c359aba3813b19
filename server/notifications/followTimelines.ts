import { SECOND } from '../../utils/time/days';
import type { Context } from '../context';
import type { DefineDelivery } from './deliveries';
import { userIdsIn } from './recipients';
import { eventsBehind, startScheduler } from './scheduler';
import { startWakeUps } from './wakeUps';

/** Whatever can change who is reminded, when, or in which words. */
const KINDS = ['moments', 'reminders', 'members', 'venues', 'event'] as const;

/** Gathers a run of edits into one wake-up, and gives open apps the time to report that they need none. */
const WAKE_AFTER = 10 * SECOND;

/** Keeps the scheduler and people's phones in step with every book, at the cost of one keyed job a write. */
export async function followTimelines(context: Context, defineDelivery: DefineDelivery): Promise<void> {
  const { books, db, jobs, now } = context;
  const advance = startScheduler(context, defineDelivery);
  const wake = startWakeUps(context, defineDelivery);

  const changed = jobs.define<string>('reminders-changed', async (eventId) => {
    await advance(eventId);
    await wake.add(db, { eventId }, { key: eventId, runAt: now() + WAKE_AFTER });
  });

  books.observe((draft) => {
    const { eventId } = draft;
    if (draft.deletesEvent) {
      const userIds = userIdsIn(draft);
      draft.effect((trx) => wake.add(trx, { eventId, userIds }));
    } else if (KINDS.some((kind) => draft.changesOf(kind).length > 0)) {
      draft.effect((trx) => changed.add(trx, eventId, { key: eventId }));
    }
  });

  const catchUp = jobs.define<null>('reminders-catch-up', async () => {
    for (const eventId of await eventsBehind(db)) await advance(eventId);
  });
  await catchUp.add(db, null, { key: 'all' });
}
