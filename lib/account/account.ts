import type { InferType } from 'yup';
import { keyedQueue } from '../../utils/keyedQueue';
import type { passwordChangeSchema, profileSchema } from '../../utils/model/accountSchemas';
import { isRefusal } from '../../utils/model/errors';
import type { User } from '../../utils/model/people';
import { request } from '../api/request';
import { leaveDevice, rememberUser } from '../session/lifecycle';
import { sessionStore } from '../session/store';

const inOrder = keyedQueue();

/** One at a time, so that an older reply never replaces a newer one. */
const call = (...what: Parameters<typeof request>): Promise<void> =>
  inOrder('account', async () => rememberUser(await request<User>(...what)));

export const reloadAccount = () => call('GET', '/api/me');

export const changeProfile = (changes: Partial<InferType<typeof profileSchema>>) =>
  call('PATCH', '/api/me', changes);

export const changePassword = (body: InferType<typeof passwordChangeSchema>) =>
  call('PUT', '/api/me/password', body);

export const setPhoto = (form: FormData) => call('PUT', '/api/me/photo', form, { timeout: 60_000 });

export const removePhoto = () => call('DELETE', '/api/me/photo');

export const resendConfirmation = () => request<void>('POST', '/api/me/confirmation');

export const deleteAccount = () =>
  leaveDevice(() =>
    request('DELETE', '/api/me', undefined, { timeout: 60_000 }).catch((error: unknown) => {
      // The live socket can bring the end of the sign-in sooner than the reply, which is then thrown away.
      const wasOvertaken = isRefusal(error, 'offline') && !sessionStore.getState().token;
      if (!wasOvertaken) throw error;
    }),
  );
