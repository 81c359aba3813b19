import type { Moment } from '../model/records';
import { MINUTE, toIso, toMs } from '../time/days';
import { productionDay } from '../time/zone';
import { spansOf, type Span } from '../timeline/nowAndNext';

export const MAX_SHIFT_MINUTES = 720;

export interface Delay {
  from: Moment;
  /** Negative when the show runs early. */
  minutes: number;
  /** Otherwise only the track of `from`. A moment on no track concerns them all either way. */
  allTracks: boolean;
}

export interface Move {
  moment: Moment;
  minutes: number;
  startsAt: string;
  endsAt: string | null;
}

/** A moment that has been dealt with: when it was to end, and how far it moves. */
interface Settled {
  track: string | null;
  end: number;
  amount: number;
}

export const isMovable = (moment: Moment): boolean => !moment.fixed && !moment.allDay;

/** Tracks run side by side, but a moment on no track, such as lunch, is part of each. */
export const shareTrack = (a: Pick<Moment, 'track'>, b: Pick<Moment, 'track'>): boolean =>
  a.track === b.track || a.track === null || b.track === null;

const gapAfter = ({ end }: Settled, start: number) => Math.max(0, start - end);

/** As late as the latest moment before it still is, once the gap between them is used up. */
const pushed = (start: number, before: Settled[]) =>
  before.reduce((most, other) => Math.max(most, other.amount - gapAfter(other, start)), 0);

/** Only what follows without a gap comes forward, and never further than all before it leave room for. */
const pulled = (start: number, before: Settled[]) =>
  before.some(({ end }) => end >= start)
    ? before.reduce((least, other) => Math.min(least, other.amount + gapAfter(other, start)), Infinity)
    : 0;

/** The moments that a delay can reach: the movable ones from `from` to the end of its production day. */
export function reachedBy(moments: readonly Moment[], { from, allTracks }: Delay, zone: string): Moment[] {
  const day = productionDay(from.startsAt, zone);
  return moments.filter(
    (moment) =>
      isMovable(moment) &&
      moment.startsAt >= from.startsAt &&
      (allTracks || from.track === null || moment.track === from.track) &&
      productionDay(moment.startsAt, zone) === day,
  );
}

/** What moves when the show runs late or early. Takes the moments in time order. Lengths never change. */
export function shift(moments: readonly Moment[], delay: Delay, zone: string): Move[] {
  const spans = spansOf(moments, zone);
  const spanOf = ({ id }: Moment) => spans.get(id) as Span;
  const origin = toMs(delay.from.startsAt);
  const whole = Math.abs(delay.minutes) * MINUTE;

  // Other tracks take the delay from what is under way on them, which itself stays as it is.
  const busyUntil = new Map<string | null, number>();
  const lastBegun = new Map<string | null, number>();
  for (const moment of moments) {
    const { start, end } = spanOf(moment);
    if (start >= origin || !isMovable(moment)) continue;
    lastBegun.set(moment.track, start);
    if (moment.track !== null && moment.track !== delay.from.track)
      busyUntil.set(moment.track, Math.max(end, busyUntil.get(moment.track) ?? origin));
  }
  const earliestStart = (moment: Moment) =>
    Math.max(...[...lastBegun].map(([track, start]) => (shareTrack({ track }, moment) ? start : -Infinity)));

  const moves: Move[] = [];
  let settled: Settled[] = [];
  for (const moment of reachedBy(moments, delay, zone)) {
    const { track, endsAt } = moment;
    const { start, end } = spanOf(moment);
    settled = settled.filter((other) => gapAfter(other, start) < whole);
    const before = [
      { track, end: busyUntil.get(track) ?? origin, amount: whole },
      ...settled.filter((other) => shareTrack(other, moment)),
    ];
    const amount =
      delay.minutes > 0
        ? pushed(start, before)
        : Math.min(pulled(start, before), start - earliestStart(moment));
    settled.push({ track, end, amount });
    if (amount === 0) continue;
    const by = amount * Math.sign(delay.minutes);
    moves.push({
      moment,
      minutes: by / MINUTE,
      startsAt: toIso(start + by),
      endsAt: endsAt && toIso(end + by),
    });
  }
  return moves;
}
