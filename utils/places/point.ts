export interface Point {
  lat: number;
  lng: number;
}

/** Six decimals are a tenth of a metre, and never print with an exponent. */
const degrees = (value: number): number => Number(value.toFixed(6));

export const formatPoint = ({ lat, lng }: Point, separator = ', '): string =>
  `${degrees(lat)}${separator}${degrees(lng)}`;

export const isOnGlobe = ({ lat, lng }: Point): boolean => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

export const isPlaced = <Place extends { lat: number | null; lng: number | null }>(
  place: Place,
): place is Place & Point => place.lat !== null && place.lng !== null;
