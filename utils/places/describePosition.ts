import { getDistance } from 'geolib';
import { MINUTE } from '../time/days';
import { formatDuration } from '../time/format';
import type { Position } from './location';
import type { Point } from './point';

const STALE_AFTER = 15 * MINUTE;
const AT_A_VENUE_M = 100;
/** A position this vague cannot say which building someone is in. */
const VAGUE_M = 200;

export const isStale = (age: number): boolean => age > STALE_AFTER;

export const formatAge = (age: number): string =>
  age < MINUTE ? 'just now' : `${formatDuration(age - (age % MINUTE))} ago`;

function formatDistance(metres: number): string {
  if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
  return `${Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))} km`;
}

/** "At Orangery", "1.2 km from Orangery", or how vague the position is. */
export function whereabouts(
  position: Position,
  venues: readonly (Point & { name: string })[],
): string | null {
  const accuracy = position.accuracyM ?? 0;
  if (accuracy > VAGUE_M) return `Approximate, within ${formatDistance(accuracy)}`;
  let nearest: { name: string; metres: number } | undefined;
  for (const venue of venues) {
    const metres = getDistance(position, venue);
    if (!nearest || metres < nearest.metres) nearest = { name: venue.name, metres };
  }
  if (!nearest) return null;
  const { name, metres } = nearest;
  return metres <= AT_A_VENUE_M ? `At ${name}` : `${formatDistance(metres)} from ${name}`;
}
