/** Enough to read a seat number on an A0 floor plan from a phone. */
export const MAX_ZOOM = 12;

const STEPS = [1, 1.5, 2, 3, 5, 8, MAX_ZOOM];

/** 1 fits the screen. */
export const clampZoom = (zoom: number): number => Math.min(MAX_ZOOM, Math.max(1, zoom));

/** The next round zoom in that direction, from wherever a pinch left off. */
export const zoomStep = (zoom: number, direction: 1 | -1): number =>
  direction > 0
    ? (STEPS.find((step) => step > zoom) ?? MAX_ZOOM)
    : Math.max(1, ...STEPS.filter((step) => step < zoom));
