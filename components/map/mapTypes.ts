import type { Bounds } from '../../utils/places/bounds';
import type { Point } from '../../utils/places/point';

export interface Pin extends Point {
  id: string;
  kind: 'person' | 'venue';
  name: string;
  /** A person's role and how long ago they were there. */
  detail?: string;
  isStale?: boolean;
  isChosen?: boolean;
  /** Drawn without its words, where there are too many to read. */
  isSmall?: boolean;
}

export interface Camera {
  show(bounds: Bounds): void;
  zoomBy(steps: number): void;
}

/** What the phones' map and the browser's map both take. The callbacks may change on every render. */
export interface CanvasProps {
  label: string;
  pins: Pin[];
  /** Where the map starts. */
  initialBounds: Bounds;
  onReady(camera: Camera): void;
  /** The person moved the map themselves. */
  onGesture(): void;
  onPinPress?(id: string): void;
  onPlace?(point: Point): void;
}

/** A pin's height, and how far down it the point that it marks lies. */
export const PIN_SHAPES = { person: { height: 56, tip: 56 }, venue: { height: 68, tip: 40 } };

export const spokenName = ({ name, detail }: Pin): string => (detail ? `${name}, ${detail}` : name);

export const layerOf = ({ kind, isChosen, isStale }: Pin): number =>
  isChosen ? 3 : kind === 'venue' ? 0 : isStale ? 1 : 2;
