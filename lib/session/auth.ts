import type { ServerInfo } from '../../utils/model/live';
import type { User } from '../../utils/model/people';
import { request } from '../api/request';
import { preferenceStore, setPreferences } from '../preferences';
import { emit } from '../signals';
import { beginSession, leaveDevice, rememberUser } from './lifecycle';
import { sessionStore } from './store';

async function enter(path: string, body: object): Promise<void> {
  const session = await request<{ token: string; user: User }>('POST', `/api/auth/${path}`, body);
  const { user } = sessionStore.getState();
  // A link can be for someone else. The server must hear of that, or the first person's pin and pushes go on.
  if (user && user.id !== session.user.id) await signOut();
  await beginSession(session);
}

/** A server that takes only invited people needs to see the invitation that brought them. */
function invitationInHand(): object {
  const [, kind, secret] =
    /^\/?(join|invitation)\/([^/?]+)/.exec(preferenceStore.getState().requestedPath ?? '') ?? [];
  return kind ? { [kind === 'join' ? 'code' : 'invitation']: secret } : {};
}

export const signIn = (body: { email: string; password: string }) => enter('sign-in', body);

export const signUp = (body: { email: string; password: string; displayName: string }) =>
  enter('sign-up', { ...body, ...invitationInHand() });

export const requestMagicLink = (body: { email: string; resetPassword?: boolean }) =>
  request<void>('POST', '/api/auth/magic-link', body);

export const spendMagicLink = (body: { token: string; password?: string }) => enter('magic-link/use', body);

/** Works offline too: the device forgets its token, which then expires unused. */
export async function signOut(): Promise<void> {
  await emit('signingOut');
  await leaveDevice(() =>
    request('POST', '/api/auth/sign-out', undefined, { timeout: 4000 }).catch(() => undefined),
  );
}

export const refreshUser = async (): Promise<void> => rememberUser(await request<User>('GET', '/api/me'));

export const refreshServerInfo = async (): Promise<void> =>
  setPreferences({ serverInfo: await request<ServerInfo>('GET', '/api/info') });
