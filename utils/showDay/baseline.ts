import type { Viewer } from '../access/access';
import type { Book, ById } from '../model/book';
import type { Moment } from '../model/records';
import { DAY, HOUR, toMs } from '../time/days';

/** When and where a moment is: what people must be told about. */
export type Placement = Pick<Moment, 'startsAt' | 'endsAt' | 'allDay' | 'venueId'>;

/** A moment as one person last knew it. */
export interface Was extends Placement {
  title: string;
  venueName: string | null;
  isMine: boolean;
}

/**
 * By id, the moments that have changed since someone's last "Got it", as they were then; null for one that was
 * not in their book. Comparing it with the book gives the net change, however many steps lay between.
 */
export type Baseline = ById<Was | null>;

export interface BaselineReply {
  /** The cursor of the last "Got it", or of joining. */
  confirmed: string;
  baseline: Baseline;
}

export const timesDiffer = (a: Placement, b: Placement): boolean =>
  a.startsAt !== b.startsAt || a.endsAt !== b.endsAt || a.allDay !== b.allDay;

export const seesVenues = (viewer: Viewer): boolean => viewer.perms.venues !== 'none';

const venueDiffers = (viewer: Viewer, a: Placement, b: Placement): boolean =>
  a.venueId !== b.venueId && seesVenues(viewer);

export const differs = (
  viewer: Viewer,
  a: Placement | null | undefined,
  b: Placement | undefined,
): boolean => (a && b ? timesDiffer(a, b) || venueDiffers(viewer, a, b) : Boolean(a ?? b));

/** Until when a change to it matters. */
export const overAt = (placement: Placement | null | undefined): number => {
  if (!placement) return 0;
  const { startsAt, endsAt, allDay } = placement;
  return endsAt ? toMs(endsAt) : toMs(startsAt) + (allDay ? DAY : HOUR);
};

export const isAssignedTo = ({ userId }: Viewer, moment: Pick<Moment, 'assigneeIds'>): boolean =>
  userId !== null && moment.assigneeIds.includes(userId);

export function asKnownTo(
  viewer: Viewer,
  moment: Placement & Pick<Moment, 'title' | 'assigneeIds'>,
  venueName: string | null,
): Was {
  const { title, startsAt, endsAt, allDay, venueId } = moment;
  return {
    title,
    startsAt,
    endsAt,
    allDay,
    venueId,
    venueName: seesVenues(viewer) ? venueName : null,
    isMine: isAssignedTo(viewer, moment),
  };
}

/** The baseline of someone who knew `from` and now holds `to`; undefined when no time or place differs. */
export function baselineBetween(from: Book, to: Book): Baseline | undefined {
  if (from.moments === to.moments) return undefined;
  const found: [string, Was | null][] = [];
  for (const moment of Object.values(from.moments)) {
    if (!differs(to.me, moment, to.moments[moment.id])) continue;
    found.push([moment.id, asKnownTo(to.me, moment, from.venues[moment.venueId ?? '']?.name ?? null)]);
  }
  for (const id in to.moments) if (!from.moments[id]) found.push([id, null]);
  return found.length > 0 ? Object.fromEntries(found) : undefined;
}
