import { getBounds } from 'geolib';
import type { Point } from './point';

export interface Bounds {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** About 300 m, so that a single pin is shown with its street. */
const LEAST_SPAN = 0.003;

const WORLD: Bounds = { minLat: -45, maxLat: 65, minLng: -120, maxLng: 140 };

function widen(min: number, max: number, limit: number): [number, number] {
  const more = Math.max(0, LEAST_SPAN - (max - min)) / 2;
  return [Math.max(min - more, -limit), Math.min(max + more, limit)];
}

/** What a map must show to hold these points. */
export function boundsAround(points: readonly Point[]): Bounds {
  if (points.length === 0) return WORLD;
  const tight = getBounds([...points]);
  const [minLat, maxLat] = widen(tight.minLat, tight.maxLat, 90);
  const [minLng, maxLng] = widen(tight.minLng, tight.maxLng, 180);
  return { minLat, maxLat, minLng, maxLng };
}
