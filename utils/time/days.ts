export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An ISO time or epoch milliseconds. */
export type Instant = string | number;

export const toMs = (instant: Instant): number =>
  typeof instant === 'number' ? instant : Date.parse(instant);

export const toIso = (ms: number): string => new Date(ms).toISOString();

/** Days are `YYYY-MM-DD` and belong to no zone, so their arithmetic is done as if in UTC. */
export const dayToMs = (day: string): number => Date.parse(`${day}T00:00:00Z`);

export const addDays = (day: string, days: number): string => toIso(dayToMs(day) + days * DAY).slice(0, 10);

export const daysBetween = (from: string, to: string): number => (dayToMs(to) - dayToMs(from)) / DAY;
