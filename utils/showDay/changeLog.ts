import { seesMoment, type Viewer } from '../access/access';
import { EVERYONE } from '../access/audience';
import { GUEST_ROLES } from '../model/people';
import type { Audience, Moment } from '../model/records';
import { asKnownTo, seesVenues, timesDiffer, type Baseline, type Placement, type Was } from './baseline';

/** What one write did to one moment. Whatever is usual is left out, since an import logs thousands. */
export interface Step {
  id: string;
  /** Missing for a new moment. */
  before?: Placement & Pick<Moment, 'title' | 'assigneeIds'> & { venueName: string | null };
  /** The audience before and after, where it is not everyone. */
  from?: Audience;
  to?: Audience;
  /** Missing where the moment is new, or only its audience changed. */
  changed?: 'time' | 'venue' | 'deleted';
}

/** One write that changed upcoming moments. */
export interface LoggedWrite {
  revision: number;
  at: number;
  /** When the last of its moments is over. */
  until: number;
  /** The author's membership. */
  authorId: string | null;
  steps: Step[];
}

/** The revisions that decide how much of the log is one member's business. */
export interface Standing {
  /** When they got the timeline. */
  joined: number;
  /** When their role or their level of Timeline last changed. */
  viewSince: number;
  confirmed: number;
}

const unusual = ({ visibleRoles, visibleMemberIds }: Audience): Audience | undefined =>
  GUEST_ROLES.every((role) => visibleRoles.includes(role)) ? undefined : { visibleRoles, visibleMemberIds };

/** Undefined when neither the time, the venue nor the audience changed. */
export function stepOf(
  id: string,
  before: Moment | undefined,
  after: Moment | undefined,
  venueName: string | null,
): Step | undefined {
  const to = after && unusual(after);
  if (!before) return after && { id, to };
  const from = unusual(before);
  const moved = after && (timesDiffer(before, after) ? 'time' : before.venueId !== after.venueId && 'venue');
  const changed = after ? moved || undefined : 'deleted';
  if (!changed && JSON.stringify(from) === JSON.stringify(to)) return undefined;
  const { title, startsAt, endsAt, allDay, venueId, assigneeIds } = before;
  return {
    id,
    before: { title, startsAt, endsAt, allDay, venueId, assigneeIds, venueName },
    from,
    to,
    changed,
  };
}

const saw = (viewer: Viewer, step: Step) => Boolean(step.before) && seesMoment(viewer, step.from ?? EVERYONE);

/** Whether the step made this person's book differ. */
function concerns(viewer: Viewer, step: Step): boolean {
  const seesAfter = step.changed !== 'deleted' && seesMoment(viewer, step.to ?? EVERYONE);
  if (seesAfter !== saw(viewer, step)) return true;
  return seesAfter && (step.changed === 'time' || (step.changed === 'venue' && seesVenues(viewer)));
}

export const isNewsTo = (viewer: Viewer, write: Pick<LoggedWrite, 'authorId' | 'steps'>): boolean =>
  write.authorId !== viewer.id && write.steps.some((step) => concerns(viewer, step));

export const knownUpTo = ({ joined, confirmed }: Standing): number => Math.max(joined, confirmed);

/** Takes the log oldest first. `find` gives only the moments that the viewer may see now. */
export function baselineFrom(
  log: readonly LoggedWrite[],
  viewer: Viewer,
  standing: Standing,
  find: (id: string) => Moment | undefined,
): Baseline {
  const baseline = new Map<string, Was | null>();
  /** Moments whose time the viewer has set themselves, while their new venue is still to be confirmed. */
  const retimed = new Set<string>();
  function takeTimes(id: string, from: Placement | undefined): void {
    const was = retimed.delete(id) && baseline.get(id);
    if (was && from)
      baseline.set(id, { ...was, startsAt: from.startsAt, endsAt: from.endsAt, allDay: from.allDay });
  }

  for (const { revision, authorId, steps } of log) {
    if (revision <= knownUpTo(standing)) continue;
    for (const step of steps) {
      const { id, before, changed } = step;
      takeTimes(id, before);
      if (authorId === viewer.id) {
        const was = baseline.get(id);
        if (changed === 'time' && was && was.venueId !== before?.venueId) retimed.add(id);
        else if (changed === 'time' || changed === 'deleted') baseline.delete(id);
      } else if (!baseline.has(id) && concerns(viewer, step)) {
        // They had another role then, so nothing shows that they could see a moment which they cannot see now.
        if (revision <= standing.viewSince && !find(id)) continue;
        baseline.set(id, before && saw(viewer, step) ? asKnownTo(viewer, before, before.venueName) : null);
      }
    }
  }
  for (const id of retimed) takeTimes(id, find(id));
  return Object.fromEntries(baseline);
}
