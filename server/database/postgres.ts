import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { backoff } from '../../utils/backoff';
import type { Channel, ChannelListener, Database } from './openDatabase';
import type { Tables } from './tables';

const CHANNEL = 'production_book';
const MIGRATION_LOCK = 0x626f6f6b;

// Every bigint here is a time, a size or a count, all far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

async function listen(config: pg.ClientConfig, pool: pg.Pool, listener: ChannelListener): Promise<Channel> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  let failures = 0;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    // Every failure also ends the connection, and that is where it is dealt with.
    client.on('error', () => undefined);
    client.on('notification', ({ payload }) => payload && listener.hear(payload));
    client.once('end', () => {
      if (closed) return;
      retry = setTimeout(
        () => connect().then(listener.reconnected, () => undefined),
        backoff(failures++, 200, 3000),
      );
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    failures = 0;
  }

  await connect();
  return {
    send: async (payload) => void (await pool.query('select pg_notify($1, $2)', [CHANNEL, payload])),
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}

export function openPostgres(connectionString: string, onError: (error: unknown) => void): Database {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({ ...config, max: 16 });
  // Without these, a restart of the database would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    engine: 'postgres',
    db,
    transaction: (work) => db.transaction().execute(work),
    exclusively: (work) =>
      db.transaction().execute(async (trx) => {
        await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
        return work(trx);
      }),
    claiming: (query) => query.forUpdate().skipLocked(),
    isDuplicateKey: (error) => error instanceof pg.DatabaseError && error.code === '23505',
    openChannel: (listener) => listen(config, pool, listener),
    close: () => db.destroy(),
  };
}
