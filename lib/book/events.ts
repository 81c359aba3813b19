import type { Membership } from '../../utils/model/people';
import type { EventInfo } from '../../utils/model/records';
import { request } from '../api/request';
import { eventRequest } from './eventRequest';
import { forgetEvent } from './keeping';
import { openEvent } from './sync';

export type EventFields = Pick<EventInfo, 'name' | 'startAt' | 'endAt' | 'timeZone' | 'color'>;

export async function createEvent(requestId: string, fields: EventFields): Promise<string> {
  const { id } = await request<EventInfo>('POST', '/api/events', { requestId, ...fields });
  await openEvent(id);
  return id;
}

export async function joinEvent(by: { code: string } | { invitation: string }): Promise<string> {
  const { eventId } = await request<Membership>('POST', '/api/join', by);
  await openEvent(eventId);
  return eventId;
}

export async function deleteEvent(eventId: string, name: string): Promise<void> {
  await eventRequest(eventId, 'DELETE', '', { name });
  await forgetEvent(eventId);
}
