import { hasReached } from '../../utils/book/cursor';
import { isRefusal } from '../../utils/model/errors';
import { CURSOR_HEADER } from '../../utils/model/live';
import { exchange, type Method, type RequestOptions } from '../api/request';
import { catchUp } from './catchUp';
import { bookOf } from './store';

/**
 * Calls a route of one event; `path` is what follows the event's address. After a write the book shows it by
 * the time this resolves, and after a refusal the book shows why: a lost section, a newer version.
 */
export async function eventRequest<T>(
  eventId: string,
  method: Method,
  path: string,
  body?: unknown,
  options?: RequestOptions,
): Promise<T> {
  // The request itself has had its answer, and the book catches up on reconnecting.
  const refresh = () => catchUp(eventId).catch(() => undefined);
  try {
    const response = await exchange<T>(method, `/api/events/${eventId}${path}`, body, options);
    const cursor = response.headers[CURSOR_HEADER] as string | undefined;
    if (cursor && !hasReached(bookOf(eventId)?.cursor, cursor)) await refresh();
    return response.data;
  } catch (error) {
    if (isRefusal(error, 'no_access', 'not_allowed', 'not_a_member', 'not_found', 'stale')) await refresh();
    throw error;
  }
}
