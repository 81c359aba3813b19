import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../utils/time/days';
import type { Db } from '../database/tables';

const PREFIX = 'deletion-hold:';
/** A hold that is not renewed lapses, so a backup that was killed keeps nothing for ever. */
const LIFETIME = 30 * MINUTE;

/** Keeps the bytes of deleted files while `work` runs, so that a backup finds every file of its snapshot. */
export async function holdingDeletions<T>(
  db: Db,
  work: (renew: () => Promise<void>) => Promise<T>,
): Promise<T> {
  const name = PREFIX + randomUUID();
  let renewedAt = 0;
  async function renew(): Promise<void> {
    if (Date.now() - renewedAt < MINUTE) return;
    renewedAt = Date.now();
    const value = String(renewedAt + LIFETIME);
    await db
      .insertInto('meta')
      .values({ name, value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
      .execute();
  }
  await renew();
  try {
    return await work(renew);
  } finally {
    await db.deleteFrom('meta').where('name', '=', name).execute();
  }
}

export async function deletionsAreHeld(db: Db, now: number): Promise<boolean> {
  const holds = await db.selectFrom('meta').select('value').where('name', 'like', `${PREFIX}%`).execute();
  return holds.some(({ value }) => Number(value) > now);
}
