import type { Method } from '../api/request';

/** A request that must reach the server in the end. Sending it twice must be harmless. */
export interface OutboxItem {
  format: 1;
  /** Sorts in the order of writing. A chat message uses it as its `clientMsgId`. */
  id: string;
  eventId: string;
  /** Each event and kind queues by itself, so a stuck message holds up no tick. */
  kind: 'message' | 'tick' | 'got-it' | 'stop-sharing';
  /** What it is about, such as the task's id. */
  subject: string | null;
  /** How the person would name it, in the list of what is unsent. */
  label: string;
  method: Method;
  /** What follows the event's address. */
  path: string;
  body: Record<string, unknown> | null;
  createdAt: string;
  /** The server's reason, once it has refused. A failed item waits for the person and blocks nothing. */
  failure: string | null;
}
