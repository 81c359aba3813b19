import { DAY, HOUR, MINUTE, SECOND } from '../../time/days';
import { fold } from '../../words';

export interface Clock {
  /** Since midnight. 24:00 is a whole day. */
  ms: number;
  /** From "+1", or a workbook's time that ran past midnight. */
  daysLater: number;
  /** Stated as in "02:30 UTC+01:00", which tells a repeated hour from the first. */
  offset: number | null;
  /** Whether AM or PM was stated, or could be missing, or the spelling is plainly 24-hour. */
  dial: 'stated' | 'open' | '24';
}

/** Longer cells are prose, and are kept away from the patterns. */
const MAX_LENGTH = 80;

/** Folded, with full-width digits, odd spaces and dashes made plain. */
export const plainText = (cell: string): string =>
  cell.length > MAX_LENGTH
    ? '…'
    : fold(cell.normalize('NFKC'))
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/\s+/g, ' ')
        .replace(/^'|^="|"$/g, '')
        .trim();

const NAMED: [RegExp, string][] = [
  [/^(12(:00)? ?)?(noon|midday|midi|mittag|mediodia)$/, '12:00'],
  [/^(12(:00)? ?)?(midnight|minuit|mitternacht|medianoche)$/, '24:00'],
];

const ROUGHLY =
  /^(~|@|approx\.?|ca?\.|circa|about|around|at|from|vers|des|de|a|ab|um|von|gegen|a las?) ?(?=\d)/;
const DAYS_LATER = / ?\(?\+ ?(\d)(?: ?(?:d|j|day|days))?\)?$/;
const OFFSET = / ?\(?(?:z|(?:utc|gmt) ?(?:([+-])(\d\d?)(?::?(\d\d))?)?)\)?$/;
const CLOCK =
  /^(\d\d?)(?:(?: ?[:h] ?|[.,u]| uhr )(\d\d)(?:[:.](\d\d(?:[.,]\d+)?))?|[.,]([1-4])|(\d\d))? ?(?:([ap])\.? ?(?:m\.?)?|(h|hs|hrs?|uhr|heures?|horas?)\.?|o'?clock)?$/;

/** A time that lost its format shows as a share of the day: 0.375 is 09:00. */
export const isDayFraction = (text: string): boolean => /^0?[.,]\d{3,}$/.test(text);

export const dayFractionToMs = (text: string): number =>
  Math.round((Number(text.replace(',', '.')) * DAY) / SECOND) * SECOND;

/** `text` has been through `plainText`. Null when it is no possible time. */
export function parseClock(text: string): Clock | null {
  if (isDayFraction(text)) return { ms: dayFractionToMs(text), daysLater: 0, offset: null, dial: '24' };
  let rest = text.replace(ROUGHLY, '');
  const zone = OFFSET.exec(rest);
  if (zone) rest = rest.slice(0, zone.index);
  const later = DAYS_LATER.exec(rest);
  if (later) rest = rest.slice(0, later.index);
  rest = NAMED.find(([name]) => name.test(rest))?.[1] ?? rest;

  const match = CLOCK.exec(rest);
  if (!match) return null;
  // A spreadsheet drops the zero of 9.30. 9.5 could as well be half past, so it is not read.
  const [, hourText = '', minuteText, secondText = '0', tens, unseparated, half, unit] = match;
  const minutes = tens ? Number(tens) * 10 : Number(minuteText ?? unseparated ?? 0);
  const seconds = Number(secondText.replace(',', '.'));
  let hours = Number(hourText);
  if (half === 'a' && hours > 12) return null;
  if (half && hours <= 12) hours = (hours % 12) + (half === 'p' ? 12 : 0);
  const ms = hours * HOUR + minutes * MINUTE + Math.round(seconds) * SECOND;
  if (minutes > 59 || seconds >= 60 || ms > DAY) return null;

  const offset = zone && Number(zone[2] ?? 0) * HOUR + Number(zone[3] ?? 0) * MINUTE;
  const isOpen = hours <= 12 && !hourText.startsWith('0') && !unit && !rest.includes('h');
  return {
    ms,
    daysLater: Number(later?.[1] ?? 0),
    offset: offset && zone?.[1] === '-' ? -offset : offset,
    dial: half ? 'stated' : isOpen ? 'open' : '24',
  };
}

const HALF_DAY = 12 * HOUR;
const forward = (from: number, to: number) => (((to - from) % DAY) + DAY) % DAY;

/** In "7:30–9:00 PM" one AM or PM serves both: the other time takes the half of the day that lies nearest. */
export function shareHalfDay(start: Clock, end: Clock): [Clock, Clock] {
  const flipped = (clock: Clock) => ({ ...clock, ms: (clock.ms + HALF_DAY) % DAY });
  if (forward(start.ms, end.ms) < HALF_DAY) return [start, end];
  if (start.dial === 'open' && end.dial === 'stated') return [flipped(start), end];
  if (start.dial === 'stated' && end.dial === 'open') return [start, flipped(end)];
  return [start, end];
}
