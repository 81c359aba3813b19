import { booksStored } from '../book/keeping';
import { syncNow } from '../book/sync';
import { openLibrary } from '../openLibrary';
import { refreshUser } from '../session/auth';
import { changesReported } from '../showDay/service';
import { refreshReminders } from './refresh';

/** What a sleeping phone does with the few seconds that a push gives it. False when nobody is signed in. */
export async function wakeUp(): Promise<boolean> {
  if (!(await openLibrary())) return false;
  // Whatever part of this fails, the reminders follow the books as they then are.
  await Promise.allSettled([syncNow(), refreshUser()]);
  await Promise.all([refreshReminders(), booksStored().then(changesReported)]);
  return true;
}
