import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteDialect, type Driver } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { BookWrite, Database, Row } from './openDatabase';
import { sharingCommits } from './sharingCommits';
import { REPLACING_RECORDS, type Db, type Tables } from './tables';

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

const CLAIM = 'update events set revision = ? where id = ? and revision = ?';
const SAVE = `insert into records ("eventId", kind, id, revision, data) values (?, ?, ?, ?, ?) ${REPLACING_RECORDS}`;

async function advance({ eventId, revision, records }: BookWrite, trx: Db): Promise<boolean> {
  const run = (text: string, ...values: unknown[]) => trx.executeQuery(CompiledQuery.raw(text, values));
  if (!(await run(CLAIM, revision, eventId, revision - 1)).numAffectedRows) return false;
  for (const { kind, id, json } of records) await run(SAVE, eventId, kind, id, revision, json);
  return true;
}

export function openSqlite(path: string): Database {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const file = new Sqlite(path, { timeout: 10_000 });
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (text) => file.prepare(text),
  });
  const db = new Kysely<Tables>({
    dialect: new ImmediateDialect({
      database: {
        prepare: (text) => statements.memo(text),
        close: () => file.close(),
        // A full disk ends the transaction by itself. A rollback after that would hide the cause.
        get inTransaction() {
          return file.inTransaction;
        },
      },
    }),
  });
  const transaction = sharingCommits(db, file);

  async function* rowsOf(table: string): AsyncGenerator<Row> {
    yield* file.prepare<[], Row>(`select * from "${table}"`).iterate();
  }

  return {
    engine: 'sqlite',
    db,
    transaction,
    advance: (write, trx) => (trx ? advance(write, trx) : transaction((own) => advance(write, own))),
    exclusively: transaction,
    snapshot: (work) =>
      db.connection().execute(async (connection) => {
        await sql`begin deferred`.execute(connection);
        return work(connection, rowsOf).finally(() => sql`rollback`.execute(connection));
      }),
    claiming: (query) => query,
    isDuplicateKey: (error) =>
      error instanceof Sqlite.SqliteError && /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)$/.test(error.code),
    openChannel: async () => null,
    close: () => db.destroy(),
  };
}
