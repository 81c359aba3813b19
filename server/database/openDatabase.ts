import type { SelectQueryBuilder } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

/** Wake-ups between the processes that share a database. They can be lost, so they never carry the truth. */
export interface Channel {
  send(payload: string): Promise<void>;
  close(): Promise<void>;
}

export interface ChannelListener {
  hear(payload: string): void;
  /** The channel was down for a while, so wake-ups may have been missed. */
  reconnected(): void;
}

/** Everything that differs between SQLite and PostgreSQL. */
export interface Database {
  engine: 'sqlite' | 'postgres';
  db: Db;
  transaction<T>(work: (trx: Db) => Promise<T>): Promise<T>;
  /** A transaction that no other process's `exclusively` overlaps. */
  exclusively<T>(work: (trx: Db) => Promise<T>): Promise<T>;
  /** Makes a query pass over rows that another process is claiming. */
  claiming<T extends keyof Tables, Row>(
    query: SelectQueryBuilder<Tables, T, Row>,
  ): SelectQueryBuilder<Tables, T, Row>;
  isDuplicateKey(error: unknown): boolean;
  openChannel(listener: ChannelListener): Promise<Channel | null>;
  close(): Promise<void>;
}

export async function openDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  onError: (error: unknown) => void,
): Promise<Database> {
  const database = settings.DATABASE_URL
    ? (await import('./postgres')).openPostgres(settings.DATABASE_URL, onError)
    : (await import('./sqlite')).openSqlite(settings.DATA_DIR);
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
