import pg from 'pg';
import { backoff } from '../../utils/backoff';
import type { Channel, ChannelListener } from './openDatabase';

const CHANNEL = 'production_book';

/** Listens on a connection of its own, which it reopens for as long as it takes. */
export async function postgresChannel(
  config: pg.ClientConfig,
  pool: pg.Pool,
  listener: ChannelListener,
): Promise<Channel> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  let failures = 0;

  async function connect(): Promise<void> {
    const opening = (client = new pg.Client(config));
    // Every failure also ends the connection, and that is where it is dealt with.
    opening.on('error', () => undefined);
    opening.on('notification', ({ payload }) => payload && listener.hear(payload));
    opening.once('end', () => {
      if (closed) return;
      retry = setTimeout(
        () => connect().then(listener.reconnected, () => undefined),
        backoff(failures++, 200, 3000),
      );
    });
    try {
      await opening.connect();
      await opening.query(`listen ${CHANNEL}`);
    } catch (error) {
      await opening.end();
      throw error;
    }
    failures = 0;
  }

  async function close(): Promise<void> {
    closed = true;
    clearTimeout(retry);
    await client.end();
  }

  await connect().catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return {
    send: async (payload) => void (await pool.query('select pg_notify($1, $2)', [CHANNEL, payload])),
    close,
  };
}
