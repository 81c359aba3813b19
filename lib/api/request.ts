import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Refusal, type ErrorCode } from '../../utils/model/errors';
import { API_HEADER } from '../../utils/model/live';
import { serverUrl } from '../preferences';
import { lockSession } from '../session/lifecycle';
import { sessionStore } from '../session/store';
import { markOffline, markOnline } from './connection';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type RequestOptions = Pick<AxiosRequestConfig, 'timeout' | 'signal' | 'onUploadProgress' | 'params'>;

interface ErrorBody {
  error?: { code: ErrorCode; message: string; field?: string };
}

/** Resolves only on success; everything else is a Refusal. A request that its signal aborted rejects as axios does. */
export async function exchange<T>(
  method: Method,
  path: string,
  data?: unknown,
  options?: RequestOptions,
): Promise<AxiosResponse<T>> {
  const { token } = sessionStore.getState();
  const response = await axios
    .request<T & ErrorBody>({
      method,
      url: serverUrl(path),
      data,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      timeout: 15_000,
      validateStatus: null,
      ...options,
    })
    .catch((error: unknown) => {
      if (options?.signal?.aborted) throw error;
    });

  // A captive portal or a proxy's error page answers too, but not as the API.
  if (!response?.headers[API_HEADER]) {
    markOffline();
    throw new Refusal('offline', 'No connection to the server. Try again when you are back online.');
  }
  markOnline();
  // The reply belongs to a sign-in that has ended since, and must not reach whoever is here now.
  if (token !== sessionStore.getState().token)
    throw new Refusal('offline', 'The sign-in changed. Try again.');
  if (response.status < 300) return response;

  const {
    code = 'server_error',
    message = 'The server could not do this. Try again.',
    field,
  } = response.data?.error ?? {};
  if (code === 'signed_out') await lockSession();
  throw new Refusal(code, message, field);
}

export const request = async <T>(
  method: Method,
  path: string,
  data?: unknown,
  options?: RequestOptions,
): Promise<T> => (await exchange<T>(method, path, data, options)).data;
