import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, type Driver } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from './openDatabase';
import type { Db, Tables } from './tables';

/** A transaction that reads first and writes later would otherwise fail at once when another process writes. */
class ImmediateDialect extends SqliteDialect {
  override createDriver(): Driver {
    const driver = super.createDriver();
    driver.beginTransaction = async (connection) => {
      await connection.executeQuery(CompiledQuery.raw('begin immediate'));
    };
    return driver;
  }
}

export function openSqlite(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(join(dataDir, 'book.sqlite'), { timeout: 10_000 });
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (sql) => file.prepare(sql),
  });
  const db = new Kysely<Tables>({
    dialect: new ImmediateDialect({
      database: { prepare: (sql) => statements.memo(sql), close: () => file.close() },
    }),
  });
  const transaction = <T>(work: (trx: Db) => Promise<T>) => db.transaction().execute(work);

  return {
    engine: 'sqlite',
    db,
    transaction,
    exclusively: transaction,
    claiming: (query) => query,
    isDuplicateKey: (error) =>
      error instanceof Sqlite.SqliteError && /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)$/.test(error.code),
    openChannel: async () => null,
    close: () => db.destroy(),
  };
}
