import { MINUTE } from '../time/days';
import { formatDuration } from '../time/format';

const USUAL_MINUTES = [0, 5, 10, 15, 30, 60, 120, 1440];

const describeOffset = (minutes: number): string =>
  minutes === 0 ? 'At the start' : `${formatDuration(minutes * MINUTE)} before`;

/** The usual offsets, and the current one if it came from an import or a script. */
export const offsetChoices = (current: number) =>
  [...new Set([...USUAL_MINUTES, current])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: describeOffset(value) }));
