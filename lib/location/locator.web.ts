import { SECOND } from '../../utils/time/days';
import { positionOf, type Locator, type LocatorListener } from './locatorTypes';

let watchId: number | undefined;

const isDenial = (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED;

function clearWatch(): void {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

/** A new watch reports at once, whereas a single request beside a running watch waits for movement. */
function watchAnew({ found, blocked }: LocatorListener): void {
  clearWatch();
  watchId = navigator.geolocation.watchPosition(
    (position) => found(positionOf(position)),
    (error) => isDenial(error) && blocked('denied'),
    { enableHighAccuracy: true, maximumAge: 10 * SECOND },
  );
}

/** The browser's own interface, because expo-location hides a withdrawn permission on the web. */
export const locator: Locator = {
  obstacle: window.isSecureContext ? undefined : 'insecure',
  worksInBackground: false,
  askPermission: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(null),
        (error) => resolve(isDenial(error) ? 'denied' : null),
        // The time starts once the question is answered. Having no position yet is no obstacle.
        { timeout: 2 * SECOND, maximumAge: Infinity },
      ),
    ),
  watch: async (listener) => watchAnew(listener),
  refresh: watchAnew,
  unwatch: async () => clearWatch(),
};
