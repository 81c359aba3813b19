import { create } from 'zustand';
import type { User } from '../../utils/model/people';

interface SessionState {
  /** False until the device's storage has been read. */
  started: boolean;
  token: string | null;
  user: User | null;
  /** The address of someone whom the server signed out. Their book and outbox wait for their return. */
  lockedEmail: string | null;
  /** The last sign-in of this run was ended on purpose. */
  hasLeft: boolean;
}

export const sessionStore = create<SessionState>(() => ({
  started: false,
  token: null,
  user: null,
  lockedEmail: null,
  hasLeft: false,
}));

export const USER_PREFIX = 'user/';

/** A storage key of the signed-in person. Signing out, or anyone else signing in, deletes it. */
export function userKey(name: string): string {
  const { user } = sessionStore.getState();
  if (!user) throw new Error('Nobody is signed in');
  return `${USER_PREFIX}${user.id}/${name}`;
}

/** Like `userKey`, and deleted as well when the person is no longer in the event. */
export const eventKey = (eventId: string, name: string): string => userKey(`event/${eventId}/${name}`);
