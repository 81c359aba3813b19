import { DAY, HOUR, MINUTE, SECOND } from '../../time/days';
import { dayFractionToMs, isDayFraction } from './parseClock';

const UNITS: [RegExp, number][] = [
  [/^(d|days?|j|jours?|tage?|dias?)$/, DAY],
  [/^(h|hrs?|hours?|heures?|std|stunden?|horas?)$/, HOUR],
  [/^(m|mn|mins?|minutes?|minuten|minutos?|'|’|′)$/, MINUTE],
  [/^(s|secs?|seconds?|sek|seg)$/, SECOND],
];

const unitOf = (word: string) => UNITS.find(([names]) => names.test(word))?.[1];

/** "45", "1:30", "1h30", "1.5 hours". A bare number counts in the unit that the header names, or in minutes. */
export function parseDuration(text: string, header: string): number | null {
  const unit = header
    .split(/[^a-z]+/)
    .map(unitOf)
    .find(Boolean);
  const clock = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?(?: \+(\d+)| ?(?:h|hrs?|std)\.?)?$/.exec(text);
  if (clock) {
    const [first = 0, second = 0, third = 0, days = 0] = clock.slice(1).map((part) => Number(part ?? 0));
    if (!clock[3] && /mm?:ss/.test(header) && !/h:m/.test(header)) return (first * 60 + second) * SECOND;
    // "45:00" is more likely minutes than hours.
    if (!clock[3] && first > 24) return null;
    return days * DAY + ((first * 60 + second) * 60 + third) * SECOND;
  }
  if (isDayFraction(text) && unit !== HOUR) return dayFractionToMs(text);
  if (/^\d{1,6}([.,]00?)?$/.test(text)) return parseInt(text, 10) * (unit ?? MINUTE);

  const parts = text.replace(
    /^pt?(?=\d)|^(~|ca\.|approx\.?)|\b(and|et|und|y|before|avant|vorher|antes)\b/g,
    '',
  );
  const PART = /(\d{1,6}(?:[.,]\d+)?) ?([a-z]+|['’′])?[., ]*/g;
  if (parts.replace(PART, '').trim() || !/\d/.test(parts)) return null;
  let total = 0;
  let implied = unit;
  for (const [, amount = '', word] of parts.matchAll(PART)) {
    const size = word ? unitOf(word) : implied;
    if (!size) return null;
    total += Number(amount.replace(',', '.')) * size;
    implied = size === HOUR ? MINUTE : undefined;
  }
  return Math.round(total / SECOND) * SECOND;
}
