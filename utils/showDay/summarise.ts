import type { Viewer } from '../access/access';
import type { Moment } from '../model/records';
import { differs, isAssignedTo, overAt, type Baseline, type Was } from './baseline';

/** `was` is missing for a moment that appeared, and `moment` for one that went. */
export type MomentChange = { id: string; isMine: boolean } & (
  { was: Was; moment: Moment } | { was: null; moment: Moment } | { was: Was; moment: undefined }
);

export const latestOf = (change: MomentChange): Moment | Was => change.moment ?? change.was;

/** A new time is more urgent than a new moment, of which an import brings hundreds. */
const rankOf = ({ isMine, was }: MomentChange) => (isMine ? 0 : 2) + (was ? 0 : 1);

export function byUrgency(a: MomentChange, b: MomentChange): number {
  const first = latestOf(a).startsAt;
  const second = latestOf(b).startsAt;
  return rankOf(a) - rankOf(b) || ((first === second ? a.id < b.id : first < second) ? -1 : 1);
}

/** The net changes that still lie ahead, the viewer's own first. `find` gives only what they may see. */
export function summarise(
  viewer: Viewer,
  baseline: Baseline,
  find: (id: string) => Moment | undefined,
  now: number,
): MomentChange[] {
  const changes: MomentChange[] = [];
  for (const [id, was] of Object.entries(baseline)) {
    const moment = find(id);
    if (!differs(viewer, was, moment) || Math.max(overAt(was), overAt(moment)) <= now) continue;
    const isMine = moment ? isAssignedTo(viewer, moment) : was?.isMine === true;
    changes.push({ id, isMine, was, moment } as MomentChange);
  }
  return changes.sort(byUrgency);
}
