import type { Moment } from '../model/records';
import { HOUR, toMs } from '../time/days';
import { productionDay } from '../time/zone';

/** How long the last moment of a day counts as running when it has no end. */
const LAST_OF_THE_DAY = HOUR;

export interface Span {
  start: number;
  end: number;
}

/** When each moment runs, by id. One without an end lasts until the next on its track. Takes them in time order. */
export function spansOf(moments: readonly Moment[], zone: string): Map<string, Span> {
  const spans = new Map<string, Span>();
  const later = new Map<string | null, { start: number; next: number | undefined }>();
  for (let index = moments.length - 1; index >= 0; index--) {
    const { id, startsAt, endsAt, track, allDay } = moments[index] as Moment;
    const start = toMs(startsAt);
    const following = later.get(track);
    const next = following?.start === start ? following.next : following?.start;
    if (!allDay) later.set(track, { start, next });
    const openEnd = () =>
      next !== undefined && productionDay(next, zone) === productionDay(start, zone)
        ? next
        : start + LAST_OF_THE_DAY;
    spans.set(id, { start, end: endsAt ? toMs(endsAt) : allDay ? start + 24 * HOUR : openEnd() });
  }
  return spans;
}

export type Phase = 'done' | 'now' | 'later';

export const phaseOf = ({ start, end }: Span, now: number): Phase =>
  now < start ? 'later' : now < end ? 'now' : 'done';

export interface NowAndNext {
  /** The latest to have started comes first: it is the one that people are asking about. */
  running: Moment[];
  /** All that start at the next time. */
  next: Moment[];
}

export function nowAndNext(moments: readonly Moment[], spans: Map<string, Span>, now: number): NowAndNext {
  const running: Moment[] = [];
  const next: Moment[] = [];
  for (const moment of moments) {
    if (moment.allDay) continue;
    const phase = phaseOf(spans.get(moment.id) as Span, now);
    if (phase === 'now') running.push(moment);
    if (phase !== 'later') continue;
    if (next[0] && next[0].startsAt !== moment.startsAt) break;
    next.push(moment);
  }
  return { running: running.reverse(), next };
}
