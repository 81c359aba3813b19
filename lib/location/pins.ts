import { create } from 'zustand';
import { keyedQueue } from '../../utils/keyedQueue';
import type { ById } from '../../utils/model/book';
import { isRefusal } from '../../utils/model/errors';
import type { LocationPing, Position } from '../../utils/places/location';
import { toMs } from '../../utils/time/days';
import { exchange } from '../api/request';
import { catchUp } from '../book/catchUp';
import { bookOf } from '../book/store';

export interface Sighting extends Position {
  userId: string;
  /** By this device's clock, so that its age is right however wrong that clock is. */
  seenAt: number;
}

/** Who is where, by event and user; absent until fetched. Other people's positions are only ever in memory. */
export const pinStore = create<{ events: ById<ById<Sighting>> }>(() => ({ events: {} }));

type News = [userId: string, sighting: Sighting | null];

/** By event: what the socket has said since the list was asked for, which is newer than the list. */
const overtaking = new Map<string, News[]>();
const oneAtATime = keyedQueue();

const sightingOf = ({ userId, lat, lng, accuracyM }: LocationPing, age: number): Sighting => ({
  userId,
  lat,
  lng,
  accuracyM,
  seenAt: Date.now() - Math.max(0, age),
});

function keep(eventId: string, known: ById<Sighting>, news: News[]): void {
  if (!bookOf(eventId)?.me.onMap) return;
  const pins = { ...known };
  for (const [userId, sighting] of news) {
    if (sighting) pins[userId] = sighting;
    else delete pins[userId];
  }
  pinStore.setState(({ events }) => ({ events: { ...events, [eventId]: pins } }));
}

export function hearOf(eventId: string, userId: string, ping: LocationPing | null): void {
  const news: News = [userId, ping && sightingOf(ping, 0)];
  overtaking.get(eventId)?.push(news);
  const known = pinStore.getState().events[eventId];
  if (known) keep(eventId, known, [news]);
}

/** After a failure the last pins stay, and go on showing their age. */
export const refreshPins = (eventId: string): Promise<void> =>
  oneAtATime(eventId, async () => {
    const later: News[] = [];
    overtaking.set(eventId, later);
    try {
      const { data, headers } = await exchange<LocationPing[]>('GET', `/api/events/${eventId}/locations`);
      const serverNow = Date.parse(String(headers.date)) || Date.now();
      const listed = data.map((ping): News => [ping.userId, sightingOf(ping, serverNow - toMs(ping.at))]);
      keep(eventId, {}, [...listed, ...later]);
    } catch (error) {
      if (isRefusal(error, 'no_access', 'not_a_member')) await catchUp(eventId).catch(() => undefined);
    } finally {
      overtaking.delete(eventId);
    }
  });

export const holdsPins = (eventId: string): boolean => eventId in pinStore.getState().events;

export function forgetPins(eventId: string): void {
  if (holdsPins(eventId)) pinStore.setState(({ events: { [eventId]: _gone, ...events } }) => ({ events }));
}
