import { randomToken } from '../accounts/tokens';
import type { Db } from './tables';

/** The key that signs links. Made on first start and shared by every process through the database. */
export async function loadSecret(db: Db): Promise<string> {
  await db
    .insertInto('meta')
    .values({ name: 'secret', value: randomToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', 'secret')
    .executeTakeFirstOrThrow();
  return row.value;
}
