import { formatPoint, isPlaced } from './point';

export interface Destination {
  name: string;
  address: string;
  lat: number | null;
  lng: number | null;
}

export interface NavigationApp {
  label: 'Apple Maps' | 'Google Maps' | 'Waze';
  /** Opens the app where it is installed, and its web page elsewhere. */
  webUrl: string;
  /** The app's own scheme, which fails where it is not installed. */
  appUrl?: string;
}

/** Android reads a label up to the first closing bracket. */
const encode = (text: string): string => encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** A place without a pin is found by its address. */
const target = (place: Destination): string =>
  isPlaced(place) ? formatPoint(place, ',') : encode(place.address);

/** What Android offers to every navigation app. */
export const geoUrl = (place: Destination): string =>
  `geo:0,0?q=${target(place)}${isPlaced(place) ? `(${encode(place.name)})` : ''}`;

export function navigationApps(place: Destination): NavigationApp[] {
  const to = target(place);
  const waze = `${isPlaced(place) ? 'll' : 'q'}=${to}&navigate=yes`;
  return [
    { label: 'Apple Maps', webUrl: `https://maps.apple.com/?daddr=${to}`, appUrl: `maps://?daddr=${to}` },
    { label: 'Google Maps', webUrl: `https://www.google.com/maps/dir/?api=1&destination=${to}` },
    { label: 'Waze', webUrl: `https://waze.com/ul?${waze}`, appUrl: `waze://?${waze}` },
  ];
}
