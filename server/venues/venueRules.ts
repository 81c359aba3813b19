import { Refusal } from '../../utils/model/errors';
import type { SectionRules } from '../sections/SectionRules';

export const venueRules: SectionRules<'venues'> = {
  defaults: ({ draft }) => ({
    lat: null,
    lng: null,
    note: null,
    order: draft.list('venues').reduce((next, venue) => Math.max(next, venue.order + 1), 0),
  }),
  // The old pin would send people to the old address.
  outdatedBy: ({ address }, before) =>
    address === undefined || address === before.address ? {} : { lat: null, lng: null },
  settle(venue) {
    if ((venue.lat === null) !== (venue.lng === null)) {
      throw new Refusal(
        'invalid',
        'Latitude and longitude must be given together',
        venue.lat === null ? 'lat' : 'lng',
      );
    }
    return venue;
  },
};
