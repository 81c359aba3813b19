import { sql } from 'kysely';
import { chatMigrations } from '../chat/tables';
import { locationMigrations } from '../locations/tables';
import { notificationMigrations } from '../notifications/tables';
import { showDayMigrations } from '../showDay/tables';
import { timelineMigrations } from '../timeline/tables';
import { coreMigration } from './coreMigration';
import type { Database } from './openDatabase';

const MIGRATIONS = [
  coreMigration,
  ...timelineMigrations,
  ...chatMigrations,
  ...locationMigrations,
  ...notificationMigrations,
  ...showDayMigrations,
];

/** Applies what is missing, all or nothing. Processes that start together take turns. */
export async function migrate(database: Database): Promise<void> {
  await database.exclusively(async (trx) => {
    await sql`create table if not exists meta (name text primary key, value text not null)`.execute(trx);
    const rows = await trx.selectFrom('meta').select('name').where('name', 'like', 'migration:%').execute();
    const applied = new Set(rows.map((row) => row.name.slice('migration:'.length)));
    const unknown = [...applied].find((name) => !MIGRATIONS.some((migration) => migration.name === name));
    if (unknown)
      throw new Error(`This database was written by a newer Production Book (${unknown}). Upgrade first.`);

    for (const { name, statements } of MIGRATIONS.filter((migration) => !applied.has(migration.name))) {
      for (const statement of statements) await sql.raw(statement).execute(trx);
      await trx
        .insertInto('meta')
        .values({ name: `migration:${name}`, value: new Date().toISOString() })
        .execute();
    }
  });
}
