import { mdiApple, mdiContentCopy, mdiGoogleMaps, mdiWaze } from '@mdi/js';
import { copy } from '../../hooks/useCopy';
import { useDirections } from '../../hooks/useDirections';
import { navigationApps } from '../../utils/places/navigationLinks';
import { ActionMenu } from '../ui/Dialog';

const ICONS = { 'Apple Maps': mdiApple, 'Google Maps': mdiGoogleMaps, Waze: mdiWaze };

/** `navigate(place)` offers the navigation apps. Render `menu` anywhere in the same component. */
export function useNavigate() {
  const { navigate, choosingFor: place, open, close } = useDirections();
  const menu = place && (
    <ActionMenu
      title={`Navigate to ${place.name}`}
      onClose={close}
      actions={[
        ...navigationApps(place).map((app) => ({
          label: app.label,
          icon: ICONS[app.label],
          onPress: () => open(app),
        })),
        { label: 'Copy address', icon: mdiContentCopy, onPress: () => copy(place.address, 'Address') },
      ]}
    />
  );
  return { navigate, menu };
}
