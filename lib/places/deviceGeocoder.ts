import { geocodeAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { Refusal } from '../../utils/model/errors';
import type { AddressMatch } from '../../utils/places/addressMatch';

async function geocode(address: string): Promise<AddressMatch[]> {
  if (Platform.OS === 'android' && !(await requestForegroundPermissionsAsync()).granted)
    throw new Refusal(
      'not_allowed',
      'Android looks up addresses only for apps with the location permission.',
    );
  const [found] = await geocodeAsync(address).catch(() => {
    throw new Refusal('unavailable', 'This device could not find the address.');
  });
  return found ? [{ address, lat: found.latitude, lng: found.longitude, approximate: false }] : [];
}

/** The system's own best match. A browser has no geocoder. */
export const deviceGeocoder: typeof geocode | undefined = geocode;
