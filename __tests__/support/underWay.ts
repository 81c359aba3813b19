import { DAY, toIso } from '../../utils/time/days';

/** The dates of an event that began a day ago and ends in a day. */
export const underWay = () => ({ startAt: toIso(Date.now() - DAY), endAt: toIso(Date.now() + DAY) });
