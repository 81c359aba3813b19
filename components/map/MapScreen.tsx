import { mdiMapOutline } from '@mdi/js';
import { useState } from 'react';
import { useIsViewingAs } from '../../hooks/useBook';
import { useTeamMap } from '../../hooks/useTeamMap';
import { useVenues } from '../../hooks/useVenues';
import { count } from '../../utils/words';
import { useGo } from '../shell/useGo';
import { Banner } from '../ui/Banner';
import { Page } from '../ui/Page';
import { ListAndMap } from './ListAndMap';
import { canDrawMap, PinMap } from './PinMap';
import { teamPins, venuePins } from './pins';
import { SharingSwitch } from './SharingSwitch';
import { TeamList } from './TeamList';

export function MapScreen() {
  const { teammates, isKnown } = useTeamMap();
  const { placed } = useVenues();
  const isViewingAs = useIsViewingAs();
  const go = useGo();
  // A new object for each press, so that pressing the same person again brings the map back to them.
  const [choice, setChoice] = useState<{ id: string }>();
  const chosen = teammates.find(({ id }) => id === choice?.id);
  const hasMap = canDrawMap();

  const choose = (id: string) => setChoice({ id });
  const pressPin = (id: string) =>
    placed.some((venue) => venue.id === id) ? go.sheet('venues', 'venue', id) : choose(id);

  return (
    <Page
      title="Map"
      subtitle={teammates.length > 0 && `${count(teammates.length, 'person', 'people')} sharing`}
    >
      {!isViewingAs && <SharingSwitch />}
      {!hasMap && (
        <Banner
          icon={mdiMapOutline}
          text="This build of the app has no Google Maps key, so it lists people without drawing a map."
        />
      )}
      <ListAndMap
        map={
          hasMap && (
            <PinMap
              label="Team map"
              pins={[...venuePins(placed), ...teamPins(teammates, chosen?.id)]}
              focus={chosen && [chosen]}
              refocus={choice}
              onPinPress={pressPin}
              onShowAll={() => setChoice(undefined)}
              style={{ flex: 1 }}
            />
          )
        }
      >
        <TeamList
          teammates={teammates}
          isKnown={isKnown}
          chosenId={chosen?.id}
          onChoose={hasMap ? choose : undefined}
        />
      </ListAndMap>
    </Page>
  );
}
