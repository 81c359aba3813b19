import { EVERYONE } from '../../utils/access/audience';
import { Refusal } from '../../utils/model/errors';
import { DEFAULT_REMINDER_MINUTES } from '../../utils/model/recordSchemas';
import type { SectionRules } from '../sections/SectionRules';

export const momentRules: SectionRules<'moments'> = {
  defaults: () => ({
    endsAt: null,
    allDay: false,
    venueId: null,
    track: null,
    isKey: false,
    fixed: false,
    remindMinutesBefore: DEFAULT_REMINDER_MINUTES,
    assigneeIds: [],
    note: null,
    ...EVERYONE,
  }),
  settle(moment, _before, { draft }) {
    if (moment.endsAt !== null && moment.endsAt < moment.startsAt) {
      throw new Refusal('invalid', 'End must be after the start', 'endsAt');
    }
    if (moment.venueId && !draft.get('venues', moment.venueId))
      throw new Refusal('invalid', 'Venue no longer exists', 'venueId');
    return moment.endsAt === moment.startsAt ? { ...moment, endsAt: null } : moment;
  },
};
