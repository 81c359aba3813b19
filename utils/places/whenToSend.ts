import { getDistance } from 'geolib';
import { SECOND } from '../time/days';
import type { Point } from './point';

const MOVED_M = 50;
const HEARTBEAT = 60 * SECOND;
const LEAST_GAP = 10 * SECOND;

export interface SendHistory {
  /** The last attempt, whether or not it arrived. */
  triedAt?: number;
  delivered?: Point & { at: number };
}

/**
 * How long to wait before sending `here`: not at all the first time, then until 50 m or 60 seconds have passed,
 * and never twice within 10 seconds. A clock that stepped back holds nothing up.
 */
export function waitBeforeSending(here: Point, { triedAt, delivered }: SendHistory, now: number): number {
  const leftOf = (gap: number, since: number | undefined) =>
    since === undefined || since > now ? 0 : Math.max(0, since + gap - now);
  const isStill = delivered !== undefined && getDistance(delivered, here, 0.01) < MOVED_M;
  return Math.max(leftOf(LEAST_GAP, triedAt), isStill ? leftOf(HEARTBEAT, delivered.at) : 0);
}
