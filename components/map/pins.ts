import type { Teammate } from '../../hooks/useTeamMap';
import { ROLE_LABELS } from '../../utils/model/people';
import type { Venue } from '../../utils/model/records';
import { formatAge } from '../../utils/places/describePosition';
import type { Point } from '../../utils/places/point';
import { dotted } from '../../utils/words';
import type { Pin } from './mapTypes';

/** More labels than this hide the map and each other. */
const MOST_LABELS = 25;
/** More venues than this would make the map slow. The list has them all. */
const MOST_VENUES = 300;

export const venuePins = (venues: readonly (Venue & Point)[]): Pin[] =>
  venues.slice(0, MOST_VENUES).map(({ id, name, lat, lng }) => ({
    id,
    kind: 'venue',
    name,
    lat,
    lng,
    isSmall: venues.length > MOST_LABELS,
  }));

export const teamPins = (teammates: readonly Teammate[], chosenId: string | undefined): Pin[] =>
  teammates.map(({ id, member, lat, lng, age, isStale }) => ({
    id,
    kind: 'person',
    name: member.displayName,
    detail: dotted(ROLE_LABELS[member.role], isStale && 'stale', formatAge(age)),
    lat,
    lng,
    isStale,
    isChosen: id === chosenId,
    isSmall: id !== chosenId && teammates.length > MOST_LABELS,
  }));
