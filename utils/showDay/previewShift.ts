import type { Moment } from '../model/records';
import { MINUTE, toMs } from '../time/days';
import { isMovable, reachedBy, shareTrack, shift, type Delay, type Move } from './shift';

type Times = Pick<Moment, 'startsAt' | 'endsAt'>;

export interface PreviewedMove extends Move {
  /** Moments that stay where they are, and that this one did not overlap before. */
  collidesWith: Moment[];
}

export interface Preview {
  moves: PreviewedMove[];
  /** The first moment after the last move that is on time again. */
  onTimeFrom: Moment | undefined;
}

/** One without an end gives way to whatever comes next, so only its start counts. */
const endOf = ({ startsAt, endsAt }: Times) => endsAt ?? startsAt;

const isClearlyBefore = (a: Times, b: Times) => a.startsAt < b.startsAt && endOf(a) <= b.startsAt;

const collides = (move: Move, other: Moment) =>
  shareTrack(move.moment, other) &&
  ((isClearlyBefore(move.moment, other) && !isClearlyBefore(move, other)) ||
    (isClearlyBefore(other, move.moment) && !isClearlyBefore(other, move)));

/** Takes the moments in time order. */
export function previewShift(moments: readonly Moment[], delay: Delay, zone: string): Preview {
  const moves = shift(moments, delay, zone);
  const reached = reachedBy(moments, delay, zone);
  // Moments within reach make way for each other, so only the rest can be hit.
  const yielding = new Set(reached);
  const earliest = toMs(delay.from.startsAt) + Math.min(0, delay.minutes) * MINUTE;
  const latest = moves.reduce(
    (last, move) => Math.max(last, toMs(endOf(move)), toMs(move.moment.startsAt)),
    0,
  );
  const standing = moments.filter(
    (moment) =>
      !moment.allDay &&
      !yielding.has(moment) &&
      toMs(endOf(moment)) >= earliest &&
      toMs(moment.startsAt) <= latest,
  );
  const last = moves[moves.length - 1]?.moment;
  return {
    moves: moves.map((move) => ({
      ...move,
      collidesWith: standing.filter((other) => collides(move, other)),
    })),
    onTimeFrom: last && reached.find((moment) => moment.startsAt > last.startsAt),
  };
}

/** Where a delay starts unless the producer says otherwise: at the chosen moment, or else at the next to begin. */
export function firstToMove(
  moments: readonly Moment[],
  chosen: Moment | undefined,
  now: number,
): Moment | undefined {
  if (chosen && isMovable(chosen)) return chosen;
  const movable = moments.filter(isMovable);
  if (chosen)
    return movable.find((moment) => moment.startsAt >= chosen.startsAt && shareTrack(moment, chosen));
  // A moment that was due a minute ago is the one that has not begun.
  return movable.find((moment) => toMs(moment.startsAt) > now - 5 * MINUTE) ?? movable[movable.length - 1];
}
