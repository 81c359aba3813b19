import { loadLibrary } from './book/keeping';
import { bookStore } from './book/store';
import './book/sync';
import { loadOutbox } from './outbox/outbox';
import { restoreSession } from './session/lifecycle';
import { sessionStore } from './session/store';
import { emit, on } from './signals';

let opening: Promise<void> | undefined;
on('closed', () => (opening = undefined));

async function open(): Promise<void> {
  const { user } = sessionStore.getState();
  await Promise.allSettled([loadLibrary(), loadOutbox()]);
  if (sessionStore.getState().user?.id !== user?.id) return;
  bookStore.setState({ loaded: true });
  void emit('opened');
}

/** Loads the signed-in person's books and outbox and starts syncing. Background tasks begin here too. */
export async function openLibrary(): Promise<boolean> {
  await restoreSession();
  if (!sessionStore.getState().token) return false;
  await (opening ??= open());
  return true;
}
