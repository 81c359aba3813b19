import type { User } from '../../utils/model/people';
import { storage } from '../device/storage';
import { readToken, writeToken } from '../device/tokenStore';
import { loadPreferences, preferenceStore, setPreferences } from '../preferences';
import { emit } from '../signals';
import { sessionStore, USER_PREFIX } from './store';

const ACCOUNT_KEY = `${USER_PREFIX}account`;

/** Whose data is on this device. */
interface Account {
  server: string;
  user: User;
}

const readAccount = async () => JSON.parse((await storage.read(ACCOUNT_KEY)) ?? 'null') as Account | null;

export async function rememberUser(user: User): Promise<void> {
  const account: Account = { server: preferenceStore.getState().server, user };
  await storage.write([[ACCOUNT_KEY, JSON.stringify(account)]]);
  if (sessionStore.getState().user?.id === user.id) sessionStore.setState({ user });
}

/** A tab that starts while another is signing out waits for the wipe. */
const withSession = (work: () => Promise<void>) => storage.exclusively('session', work);

async function restore(): Promise<void> {
  try {
    const [token, account] = await Promise.all([readToken(), readAccount(), loadPreferences()]);
    // iOS keeps a token after the app is deleted, so a token without its account counts for nothing.
    if (token && account) {
      // The token goes only to the server that gave it, even if a new build names another.
      if (account.server !== preferenceStore.getState().server) setPreferences({ server: account.server });
      sessionStore.setState({ token, user: account.user });
    } else sessionStore.setState({ lockedEmail: account?.user.email ?? null });
  } finally {
    sessionStore.setState({ started: true });
  }
}

let restoring: Promise<void> | undefined;
export const restoreSession = (): Promise<void> => (restoring ??= withSession(restore));

let isLeaving = false;

/** Signs out on this device and leaves the stored book and outbox for the same person's return. */
export async function lockSession(): Promise<void> {
  const { user } = sessionStore.getState();
  if (!user) return;
  sessionStore.setState({
    token: null,
    user: null,
    lockedEmail: isLeaving ? null : user.email,
    hasLeft: isLeaving,
  });
  await emit('closed');
  await writeToken(null);
}

async function wipeDevice(): Promise<void> {
  // On the web they are not loaded until someone is signed in.
  await import('../services');
  await emit('wiped');
  await storage.write((await storage.keys(USER_PREFIX)).map((key) => [key, null]));
  sessionStore.setState({ lockedEmail: null });
}

/** Signs out for good after a last request, leaving no address in the sign-in form for the next person. */
export const leaveDevice = (lastRequest: () => Promise<unknown>): Promise<void> =>
  withSession(async () => {
    isLeaving = true;
    try {
      // First, or another tab would learn of it from the server and restart this one before the wipe.
      await writeToken(null);
      await lastRequest();
      await lockSession();
    } catch (error) {
      await writeToken(sessionStore.getState().token);
      throw error;
    } finally {
      isLeaving = false;
    }
    await wipeDevice();
  });

export async function beginSession({ token, user }: { token: string; user: User }): Promise<void> {
  const previous = await readAccount();
  if (previous && (previous.user.id !== user.id || previous.server !== preferenceStore.getState().server)) {
    await lockSession();
    await wipeDevice();
  }
  await rememberUser(user);
  await writeToken(token);
  sessionStore.setState({ token, user, lockedEmail: null });
}
