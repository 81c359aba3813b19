import type { Position } from '../../utils/places/location';

/** Why a device gives no position. */
export type Obstacle = 'denied' | 'switched-off' | 'insecure' | 'failed';

export interface LocatorListener {
  found(position: Position): unknown;
  blocked(obstacle: Obstacle): unknown;
}

/** The device's own location. */
export interface Locator {
  /** Known without asking anyone. */
  obstacle?: Obstacle;
  worksInBackground: boolean;
  /** Shows the system's question if it has not been answered. Null means that positions will come. */
  askPermission(): Promise<Obstacle | null>;
  /** May be repeated, which also finds out whether the permission still holds. */
  watch(listener: LocatorListener, eventName: string): Promise<void>;
  /** Asks for a new position now, since a device that lies still may report none. */
  refresh(listener: LocatorListener): void;
  unwatch(): Promise<void>;
  openSettings?(): Promise<void>;
}

export const positionOf = ({
  coords,
}: {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}): Position => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy !== null && coords.accuracy >= 0 ? Math.round(coords.accuracy) : null,
});
