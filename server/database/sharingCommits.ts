import type Sqlite from 'better-sqlite3';
import type { Db } from './tables';

interface Waiting {
  work(trx: Db): Promise<unknown>;
  resolve(result: never): void;
  reject(error: unknown): void;
}

/**
 * Transactions that arrive together share one wait for the disk. Each is a savepoint, so one that fails takes
 * no other with it, and none is answered before the commit.
 */
export function sharingCommits(
  db: Db,
  file: Sqlite.Database,
): <T>(work: (trx: Db) => Promise<T>) => Promise<T> {
  const waiting: Waiting[] = [];

  async function runInSavepoint(trx: Db, { work, resolve, reject }: Waiting): Promise<() => void> {
    file.exec('savepoint one');
    try {
      const result = await work(trx);
      file.exec('release one');
      return () => resolve(result as never);
    } catch (error) {
      // A full disk ends the whole transaction.
      if (!file.inTransaction) throw error;
      file.exec('rollback to one; release one');
      return () => reject(error);
    }
  }

  async function commitWaiting(): Promise<void> {
    const group = waiting.splice(0);
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (trx) => {
        for (const one of group) answers.push(await runInSavepoint(trx, one));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitWaiting);
    });
}
