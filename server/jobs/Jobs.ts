import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { backoff } from '../../utils/backoff';
import { keyedQueue } from '../../utils/keyedQueue';
import { MINUTE, SECOND } from '../../utils/time/days';
import type { Database } from '../database/openDatabase';
import type { Db, Tables } from '../database/tables';
import { asOutage } from '../Outage';

const AT_ONCE = 32;
/** A job that its process did not finish within this time is taken to have died with it. */
const LEASE = 2 * MINUTE;

export interface JobOptions {
  runAt?: number;
  /** Jobs of one kind and key merge: the latest payload runs once, at the earliest time, never twice at once. */
  key?: string;
}

export interface Job<Payload> {
  /** Pass the transaction of the change that calls for the work, so that both happen or neither. */
  add(db: Db, payload: Payload, options?: JobOptions): Promise<void>;
  cancel(db: Db, key: string): Promise<void>;
}

/** Background work that survives restarts and is retried until it succeeds, so handlers must be repeatable. */
export class Jobs {
  private readonly handlers = new Map<string, (payload: never) => Promise<void>>();
  private readonly chores: { every: number; work: () => Promise<unknown> }[] = [];
  private readonly running = new Set<Promise<unknown>>();
  private readonly timers: NodeJS.Timeout[] = [];
  private soon: NodeJS.Timeout | undefined;
  private started = false;
  private inHand = 0;
  private readonly claims = keyedQueue();

  constructor(
    private readonly database: Database,
    private readonly log: FastifyBaseLogger,
    private readonly now: () => number,
  ) {}

  define<Payload>(kind: string, handler: (payload: Payload) => Promise<void>): Job<Payload> {
    this.handlers.set(kind, handler);
    return {
      add: async (db, payload, { runAt = this.now(), key = randomUUID() } = {}) => {
        const row = { id: `${kind}:${key}`, kind, payload: JSON.stringify(payload), runAt };
        await db
          .insertInto('jobs')
          .values({ ...row, version: 0, lockedUntil: 0, failures: 0 })
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet((eb) => ({
              payload: row.payload,
              version: eb('jobs.version', '+', 1),
              runAt: eb
                .case()
                .when('jobs.runAt', '<', runAt)
                .then(eb.ref('jobs.runAt'))
                .else(eb.ref('excluded.runAt'))
                .end(),
            })),
          )
          .execute();
        if (runAt <= this.now()) this.wake();
      },
      cancel: async (db, key) =>
        void (await db.deleteFrom('jobs').where('id', '=', `${kind}:${key}`).execute()),
    };
  }

  /** Cancels the work of every kind whose payload holds this UUID. */
  async cancelAbout(db: Db, id: string): Promise<void> {
    await db.deleteFrom('jobs').where('payload', 'like', `%${id}%`).execute();
  }

  /** Housekeeping that every process does on a timer, one run at a time. */
  every(interval: number, work: () => Promise<unknown>): void {
    this.chores.push({ every: interval, work });
  }

  start(): void {
    this.started = true;
    this.every(SECOND, () => this.claim());
    for (const { every, work } of this.chores) {
      let busy = false;
      const run = () => {
        if (busy) return;
        busy = true;
        this.track(work().finally(() => (busy = false)));
      };
      this.timers.push(setInterval(run, every));
      run();
    }
  }

  async stop(): Promise<void> {
    this.started = false;
    this.timers.forEach(clearInterval);
    clearTimeout(this.soon);
    while (this.running.size > 0) await Promise.all(this.running);
  }

  /** Lets work go on behind a request: a failure is logged, and a stop waits for it. */
  track(work: Promise<unknown>): void {
    const tracked: Promise<unknown> = work
      .catch((err: unknown) => this.log.error({ err }, 'background work failed'))
      .finally(() => this.running.delete(tracked));
    this.running.add(tracked);
  }

  /** The short wait lets the adding transaction commit. If it has not, the next poll finds the job. */
  private wake(): void {
    if (!this.started || this.soon) return;
    this.soon = setTimeout(() => {
      this.soon = undefined;
      this.track(this.claim());
    }, 25);
  }

  /** One at a time, so that a process that dies has at most one batch in hand. */
  private claim(): Promise<void> {
    return this.claims('', () => this.claimBatch());
  }

  private async claimBatch(): Promise<void> {
    const room = AT_ONCE - this.inHand;
    if (room <= 0 || !this.started) return;
    const { db, claiming } = this.database;
    const now = this.now();
    const due = db
      .selectFrom('jobs')
      .select('id')
      .where('runAt', '<=', now)
      .where('lockedUntil', '<=', now)
      .where('kind', 'in', [...this.handlers.keys()])
      .orderBy('runAt')
      .limit(room);
    // Materialised, or PostgreSQL may run the query once for each row and claim more than its limit.
    const jobs = await db
      .with(
        (name) => name('due').materialized(),
        () => claiming(due),
      )
      .updateTable('jobs')
      .set({ lockedUntil: now + LEASE })
      .where('id', 'in', (eb) => eb.selectFrom('due').select('due.id'))
      .returningAll()
      .execute();
    this.inHand += jobs.length;
    for (const job of jobs) this.track(this.run(job).finally(() => this.inHand--));
  }

  private async run(job: Tables['jobs']): Promise<void> {
    const { db } = this.database;
    // The lease tells this run's row from one that was cancelled and added anew, or taken over.
    const mine = { id: job.id, lockedUntil: job.lockedUntil };
    const release = db
      .updateTable('jobs')
      .set({ lockedUntil: 0 })
      .where((eb) => eb.and(mine));
    try {
      await this.handlers.get(job.kind)?.(JSON.parse(job.payload) as never);
    } catch (err) {
      this.log.warn({ err, kind: job.kind, failures: job.failures + 1 }, 'job failed and will be retried');
      const runAt = this.now() + Math.round(backoff(job.failures, SECOND, 10 * MINUTE));
      await this.persist(() => release.set({ runAt, failures: job.failures + 1 }).execute());
      return;
    }
    const finish = db.deleteFrom('jobs').where((eb) => eb.and({ ...mine, version: job.version }));
    const done = await this.persist(() => finish.executeTakeFirst());
    // It was added again while it ran, so it runs again.
    if (done.numDeletedRows === 0n) await this.persist(() => release.set({ failures: 0 }).execute());
    this.wake();
  }

  /** Waits out an outage to record that work was done, so that a restart of the database repeats none. */
  private async persist<T>(record: () => Promise<T>): Promise<T> {
    for (let failures = 0; ; failures++) {
      try {
        return await record();
      } catch (error) {
        if (!this.started || !asOutage(error)) throw error;
        await sleep(backoff(failures, 100, SECOND));
      }
    }
  }
}
