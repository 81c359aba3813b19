import { mdiMapMarkerOutline, mdiPlus, mdiSwapVertical } from '@mdi/js';
import { useCanEdit } from '../../hooks/useBook';
import { useLayout } from '../../hooks/useLayout';
import { useVenues } from '../../hooks/useVenues';
import { ListAndMap } from '../map/ListAndMap';
import { canDrawMap, PinMap } from '../map/PinMap';
import { venuePins } from '../map/pins';
import { useGo } from '../shell/useGo';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { Page } from '../ui/Page';
import { useNavigate } from './useNavigate';
import { VenueRow } from './VenueRow';

export function VenuesScreen() {
  const { venues, placed } = useVenues();
  const canEdit = useCanEdit('venues');
  const hasMap = useLayout() !== 'stack' && placed.length > 0 && canDrawMap();
  const go = useGo();
  const { navigate, menu } = useNavigate();

  const open = (id: string) => go.sheet('venues', 'venue', id);
  const add = { label: 'Add', icon: mdiPlus, onPress: () => go.sheet('venues', 'edit') };
  const reorder = { label: 'Reorder', icon: mdiSwapVertical, onPress: () => go.sheet('venues', 'reorder') };

  return (
    <Page title="Venues" primary={canEdit && add} actions={[canEdit && venues.length > 1 && reorder]}>
      {venues.length === 0 ? (
        <EmptyState
          icon={mdiMapMarkerOutline}
          title="No venues yet"
          text={
            canEdit
              ? 'Add the places that people have to find: the hall, the loading dock, the hotel.'
              : 'They appear here as soon as the producer adds them.'
          }
        />
      ) : (
        <ListAndMap
          map={
            hasMap && (
              <PinMap
                label="Map of the venues"
                pins={venuePins(placed)}
                onPinPress={open}
                style={{ flex: 1 }}
              />
            )
          }
        >
          <GroupedList
            entries={venues}
            renderRow={(venue) => (
              <VenueRow venue={venue} onOpen={() => open(venue.id)} onNavigate={() => navigate(venue)} />
            )}
          />
        </ListAndMap>
      )}
      {menu}
    </Page>
  );
}
