import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { backoff } from '../../utils/backoff';
import { SECOND } from '../../utils/time/days';
import { inChunks } from '../database/inChunks';
import type { Channel, Database } from '../database/openDatabase';

/**
 * Wake-ups by topic. A payload holds a few ids, never content: each process reads the truth from the
 * database. A feature adds its own topics by augmenting this interface.
 */
export interface Topics {
  book: { eventId: string; revision: number };
  /** Some of this user's sign-ins ended. */
  sessions: { userId: string };
  /** Heard only in this process: wake-ups may have been missed. */
  missed: object;
}

type Listener = (payload: never) => unknown;

/** Keeps a NOTIFY under PostgreSQL's 8,000 bytes. */
const NOTES_PER_NOTIFY = 25;

/** After a NOTIFY, in milliseconds: the first write of a burst is told at once, and the rest together. */
const PAUSE = 10;

/** Reaches this process at once and, on PostgreSQL, the others a moment later. */
export class Bus {
  private readonly origin = randomUUID();
  private readonly listeners = new Map<string, Listener[]>();
  private readonly unsent = new Set<string>();
  private channel: Channel | null = null;
  private sending: Promise<void> | undefined;

  constructor(private readonly log: FastifyBaseLogger) {}

  async connect(database: Database): Promise<void> {
    this.channel = await database.openChannel({
      hear: (payload) => this.hear(payload),
      reconnected: () => this.deliver('missed', {}),
    });
  }

  on<Topic extends keyof Topics>(topic: Topic, listener: (payload: Topics[Topic]) => unknown): void {
    this.listeners.set(topic, [...(this.listeners.get(topic) ?? []), listener]);
  }

  /** Call it after the commit. */
  publish<Topic extends keyof Topics>(topic: Topic, payload: Topics[Topic]): void {
    this.deliver(topic, payload);
    if (!this.channel) return;
    this.unsent.add(JSON.stringify([topic, payload]));
    this.sending ??= this.flush(this.channel);
  }

  async close(): Promise<void> {
    const { channel } = this;
    this.channel = null;
    await this.sending;
    await channel?.close();
  }

  private deliver(topic: keyof Topics, payload: object): void {
    for (const listener of this.listeners.get(topic) ?? []) {
      (async () => listener(payload as never))().catch((err: unknown) =>
        this.log.error({ err, topic }, 'listener failed'),
      );
    }
  }

  private hear(payload: string): void {
    try {
      const [origin, ...notes] = JSON.parse(payload) as [string, ...[keyof Topics, object][]];
      if (origin !== this.origin) for (const [topic, content] of notes) this.deliver(topic, content);
    } catch (err) {
      this.log.warn({ err }, 'ignored a notification that no server sent');
    }
  }

  /** One NOTIFY at a time, so that a burst of writes shares a few. What fails is sent again. */
  private async flush(channel: Channel): Promise<void> {
    for (let failures = 0; this.unsent.size > 0;) {
      const notes = [...this.unsent];
      this.unsent.clear();
      try {
        for (const chunk of inChunks(notes, NOTES_PER_NOTIFY))
          await channel.send(`["${this.origin}",${chunk.join(',')}]`);
        failures = 0;
        await sleep(PAUSE);
      } catch (err) {
        this.log.warn({ err }, 'could not wake other processes');
        if (!this.channel) break;
        for (const note of notes) this.unsent.add(note);
        await sleep(backoff(failures++, 100, SECOND));
      }
    }
    this.sending = undefined;
  }
}
