import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { count } from '../../utils/words';
import type { Counts } from '../backup/archive';
import { restoreArchive } from '../backup/restoreArchive';
import { writeArchive } from '../backup/writeArchive';
import { connectDatabase, openDatabase, sqliteFile } from '../database/openDatabase';
import { incomingFolder } from '../files/Files';
import { openFileStore } from '../files/openFileStore';
import { coreSettings, type Environment } from '../settings';

const describe = ({ events, users, files }: Counts): string =>
  `${count(events, 'event')}, ${count(users, 'account')} and ${count(files, 'file')}`;

function archivePath(command: string, [path, ...more]: string[]): string {
  if (!path || path.startsWith('-') || more.length > 0)
    throw new Error(`Usage: production-book ${command} FILE`);
  return path;
}

/** A lost connection fails the statement that needed it, and that is what gets reported. */
const ignore = () => undefined;

export async function backup(args: string[], env: Environment = process.env): Promise<void> {
  const path = archivePath('backup', args);
  const settings = coreSettings(env);
  const store = openFileStore(env);
  // Run from the wrong folder, it would otherwise make a new installation and faithfully archive that.
  if (!settings.DATABASE_URL && !existsSync(sqliteFile(settings.DATA_DIR)))
    throw new Error(`There is no data in ${resolve(settings.DATA_DIR)}. Set DATA_DIR or DATABASE_URL.`);

  // Not migrated: an older release may still be serving from it.
  const database = await connectDatabase(settings, ignore);
  const interrupted = new AbortController();
  const interrupt = () => interrupted.abort();
  process.once('SIGTERM', interrupt).once('SIGINT', interrupt);
  try {
    const counts = await writeArchive(path, { database, store, signal: interrupted.signal });
    console.log(`Wrote ${describe(counts)} to ${path}`);
  } finally {
    process.off('SIGTERM', interrupt).off('SIGINT', interrupt);
    await database.close();
  }
}

export async function restore(args: string[], env: Environment = process.env): Promise<void> {
  const path = archivePath('restore', args);
  const settings = coreSettings(env);
  const store = openFileStore(env);
  const database = await openDatabase(settings, ignore);
  try {
    const counts = await restoreArchive(path, { database, store, scratch: incomingFolder(settings) });
    console.log(
      `Restored ${describe(counts)}. Everyone must sign in again, and invite codes and invitation links are new.`,
    );
  } finally {
    await database.close();
  }
}
