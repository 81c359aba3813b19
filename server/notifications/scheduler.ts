import type { Moment } from '../../utils/model/records';
import { fireTime } from '../../utils/reminders/fireTime';
import { momentPath } from '../../utils/reminders/paths';
import { remindersOf } from '../../utils/reminders/remindersOf';
import { MINUTE, toMs } from '../../utils/time/days';
import type { BookView } from '../book/EventBook';
import type { Context } from '../context';
import type { Db, Tables } from '../database/tables';
import type { DefineDelivery } from './deliveries';
import { devicesOf, holds, type Device } from './devices';
import { recipientOf, userIdsIn } from './recipients';

type Clock = Pick<Tables['reminderClocks'], 'doneUntil' | 'nextAt'>;

interface Due {
  eventId: string;
  momentId: string;
  fireAt: number;
}

/** A time at which someone may be reminded of a moment, and since when it has been set so. */
interface Alarm {
  moment: Moment;
  fireAt: number;
  setAt: number;
}

/** A push that waits longer for its phone might describe a moment that has moved. */
const LIFETIME = 5 * MINUTE;

/** One for each key moment and each person's own choice, however many people there are. */
function alarmsOf(book: BookView): Alarm[] {
  const settings = [
    ...book.list('moments').map((moment) => ({ moment, choice: undefined })),
    ...book.list('reminders').map((choice) => ({ moment: book.get('moments', choice.momentId), choice })),
  ];
  return settings.flatMap(({ moment, choice }) => {
    const fireAt = moment ? fireTime(moment, choice, book.event.timeZone) : null;
    if (!moment || fireAt === null) return [];
    return { moment, fireAt, setAt: Math.max(toMs(moment.updatedAt), toMs(choice?.updatedAt ?? 0)) };
  });
}

/** An alarm that was set to a time already past never rings. One that was waited for does, even if edited since. */
const isDue = ({ fireAt, setAt }: Alarm, { doneUntil, nextAt }: Clock, now: number): boolean =>
  fireAt > doneUntil && fireAt <= now && (setAt < fireAt || fireAt === nextAt);

/** What the device will not ring by itself. */
function unheld(book: BookView, device: Device, moments: Moment[], after: number) {
  const recipient = recipientOf(book, device);
  return recipient
    ? remindersOf(recipient, moments, after).filter((reminder) => !holds(device, reminder))
    : [];
}

/** Reads the event's clock and keeps other processes from it until the transaction ends. */
const holdClock = (trx: Db, eventId: string): Promise<Clock> =>
  trx
    .insertInto('reminderClocks')
    .values({ eventId, revision: 0, doneUntil: 0, nextAt: null })
    .onConflict((conflict) => conflict.column('eventId').doUpdateSet({ eventId }))
    .returning(['doneUntil', 'nextAt'])
    .executeTakeFirstOrThrow();

/**
 * Pushes the reminders that devices have not scheduled. Nothing is prepared ahead: an event has a job at its
 * next fire time, which turns what is then due into deliveries and moves the event's clock on, in one
 * transaction. Returns that step, to be run as well whenever an event's reminders may have changed.
 */
export function startScheduler(context: Context, defineDelivery: DefineDelivery) {
  const { books, database, jobs } = context;

  const delivery = defineDelivery<Due>(
    'reminder-to-device',
    async ({ eventId, momentId, fireAt }, device) => {
      const book = await books.read(eventId);
      const moment = book?.get('moments', momentId);
      const [reminder] = book && moment ? unheld(book, device, [moment], fireAt - 1) : [];
      if (reminder?.fireAt !== fireAt) return undefined;
      const { title, body, expiresAt } = reminder;
      return {
        alert: {
          topic: 'reminders',
          title,
          body,
          path: momentPath(eventId, momentId),
          tag: momentId,
          fireAt,
        },
        lifetimeMs: Math.min(LIFETIME, expiresAt - context.now()),
      };
    },
  );

  async function deliver(trx: Db, book: BookView, due: Alarm[], after: number, now: number): Promise<void> {
    const moments = [...new Set(due.map(({ moment }) => moment))];
    const times = new Set(due.map(({ moment, fireAt }) => `${moment.id}:${fireAt}`));
    for (const device of await devicesOf(trx, userIdsIn(book))) {
      const { tokenHash } = device;
      for (const { eventId, momentId, fireAt, expiresAt } of unheld(book, device, moments, after)) {
        if (!times.has(`${momentId}:${fireAt}`) || expiresAt <= now) continue;
        const key = `${tokenHash}:${eventId}:${momentId}:${fireAt}`;
        await delivery.add(trx, { tokenHash, about: { eventId, momentId, fireAt } }, { key });
      }
    }
  }

  async function advance(eventId: string): Promise<void> {
    // Taken first, so that the book holds every change made before it.
    const now = context.now();
    const book = await books.read(eventId);
    if (!book) return;
    const { revision } = book;
    const alarms = alarmsOf(book);

    await database.transaction(async (trx) => {
      const clock = await holdClock(trx, eventId);
      const due = alarms.filter((alarm) => isDue(alarm, clock, now));
      if (due.length > 0) await deliver(trx, book, due, clock.doneUntil, now);

      const doneUntil = Math.max(clock.doneUntil, now);
      const soonest = alarms.reduce(
        (at, { fireAt }) => (fireAt > doneUntil ? Math.min(at, fireAt) : at),
        Infinity,
      );
      const nextAt = soonest === Infinity ? null : soonest;
      await trx
        .updateTable('reminderClocks')
        .set({ revision, doneUntil, nextAt })
        .where('eventId', '=', eventId)
        .execute();
      // A job at a time that no longer matters stays, finds nothing due and ends.
      if (nextAt !== null) await alarm.add(trx, eventId, { runAt: nextAt, key: `${eventId}:${nextAt}` });
    });
  }

  const alarm = jobs.define<string>('reminders-due', advance);
  return advance;
}

/** The events that changed while no scheduler followed them, such as before push was first set up. */
export async function eventsBehind(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('events')
    .leftJoin('reminderClocks as clock', 'clock.eventId', 'events.id')
    .select('events.id')
    .where((eb) =>
      eb.or([eb('clock.revision', 'is', null), eb('clock.revision', '!=', eb.ref('events.revision'))]),
    )
    .execute();
  return rows.map(({ id }) => id);
}
