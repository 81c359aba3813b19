import { Linking, Platform } from 'react-native';
import { geoUrl, type Destination, type NavigationApp } from '../../utils/places/navigationLinks';

const opens = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

/** False where the system has no chooser, as on iOS, or no navigation app to offer. */
export const openSystemChooser = async (place: Destination): Promise<boolean> =>
  Platform.OS === 'android' && (await opens(geoUrl(place)));

export const openNavigationApp = async ({ appUrl, webUrl }: NavigationApp): Promise<boolean> =>
  (appUrl !== undefined && (await opens(appUrl))) || (await opens(webUrl));
