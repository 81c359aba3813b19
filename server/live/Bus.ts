import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { inChunks } from '../database/inChunks';
import type { Channel, Database } from '../database/openDatabase';

/**
 * Wake-ups by topic. A payload holds a few ids, never content: each process reads the truth from the
 * database. A feature adds its own topics by augmenting this interface.
 */
export interface Topics {
  book: { eventId: string };
  /** Some of this user's sign-ins ended. */
  sessions: { userId: string };
  /** Heard only in this process: wake-ups may have been missed. */
  missed: object;
}

type Listener = (payload: never) => unknown;

/** Keeps a NOTIFY under PostgreSQL's 8,000 bytes. */
const NOTES_PER_NOTIFY = 25;

/** Reaches this process at once and, on PostgreSQL, the others a moment later. */
export class Bus {
  private readonly origin = randomUUID();
  private readonly listeners = new Map<string, Listener[]>();
  private readonly unsent = new Set<string>();
  private channel: Channel | null = null;
  private sending = false;

  constructor(private readonly log: FastifyBaseLogger) {}

  async connect(database: Database): Promise<void> {
    this.channel = await database.openChannel({
      hear: (payload) => {
        const [origin, ...notes] = JSON.parse(payload) as [string, ...[keyof Topics, object][]];
        if (origin !== this.origin) for (const [topic, content] of notes) this.deliver(topic, content);
      },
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
    if (!this.sending) void this.flush();
  }

  async close(): Promise<void> {
    const { channel } = this;
    this.channel = null;
    await channel?.close();
  }

  private deliver(topic: keyof Topics, payload: object): void {
    for (const listener of this.listeners.get(topic) ?? []) {
      (async () => listener(payload as never))().catch((err: unknown) =>
        this.log.error({ err, topic }, 'listener failed'),
      );
    }
  }

  /** One NOTIFY at a time, so that a burst of writes shares a few. */
  private async flush(): Promise<void> {
    this.sending = true;
    while (this.unsent.size > 0) {
      const notes = [...this.unsent];
      this.unsent.clear();
      for (const chunk of inChunks(notes, NOTES_PER_NOTIFY)) {
        await this.channel
          ?.send(`["${this.origin}",${chunk.join(',')}]`)
          .catch((err: unknown) => this.log.warn({ err }, 'could not wake other processes'));
      }
    }
    this.sending = false;
  }
}
