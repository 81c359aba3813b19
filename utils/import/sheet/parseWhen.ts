import { parseClock, plainText, type Clock } from './parseClock';

/** What a start or end cell holds: a time or a range, perhaps with dates. The dates are still text. */
export interface When {
  date: string | null;
  clock: Clock;
  until?: When;
}

const ISO = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d(?::[\d.]+)?) ?(z|[+-]\d\d(?::?\d\d)?)$/;
const SERIAL = /^(\d{5})([.,]\d+)$/;
const RANGE = / ?(?:->|-+|→|>|~|\/) ?| (?:to|until|till|bis|a|au|hasta|a las?) /g;
const OPEN_END =
  / ?(?:-|onwards?|\+|(?:-|to|till|until) ?(?:late|end|close|finish|tb[acd]|\?+|open end|fin))$/;
/** Enough to tell a date from a stray word or number. Whether it is a real one is found out later. */
const DATE_LIKE =
  /\d[./-]\d\d?[./-]|\d\/\d|\d.*[a-z]{3}|[a-z]{3}.*\d|^[a-z]{3,}(day|di|tag)\b|^(mon|tue|wed|thu|fri|sat|sun)\b/;
const HALF_A_RANGE = /:|\b(to|until|till|bis|hasta|uhr|[ap]m)\b|\d[ap]m/;
const isPlainlyTime = (text: string) => /\d[:h.]\d\d|\d ?(h|[ap]\.? ?m|uhr)|noon|midnight/.test(text);

function parseSingle(text: string): When | null {
  const clock = parseClock(text);
  if (clock) return { date: null, clock };
  const serial = SERIAL.exec(text);
  if (serial) return withDate(serial[1] ?? '', `0${serial[2]}00`);
  for (const gap of text.matchAll(/,? (?:at |um |a |@ |- )?|(?<=\d)t(?=\d)/g)) {
    const [date, time] = [text.slice(0, gap.index), text.slice(gap.index + gap[0].length)];
    const found =
      DATE_LIKE.test(date) && !HALF_A_RANGE.test(date) && isPlainlyTime(time) && withDate(date, time);
    if (found) return found;
  }
  return null;
}

function withDate(date: string, time: string): When | null {
  const clock = parseClock(time);
  return clock && { date, clock };
}

/** `text` has been through `plainText`. */
export function parseWhen(text: string): When | null {
  const iso = ISO.exec(text);
  // "2027-06-12 09:00-10:00" is a range, unless a T or seconds mark it as a machine's time with its offset.
  if (iso && !/^.{10} \d\d:\d\d ?-/.test(text))
    return withDate(iso[1] ?? '', `${iso[2]} utc${iso[3] === 'z' ? '' : iso[3]}`);
  const single = parseSingle(text) ?? parseSingle(text.replace(OPEN_END, ''));
  if (single) return single;
  for (const dash of text.matchAll(RANGE)) {
    const from = parseSingle(text.slice(0, dash.index));
    const until = from && parseSingle(text.slice(dash.index + dash[0].length));
    if (from && until && (dash[0] !== '/' || isPlainlyTime(text))) return { ...from, until };
  }
  return null;
}

/** Stricter than `parseWhen`, which takes "12" for noon: this is for telling which column holds times. */
export function looksLikeTime(cell: string): boolean {
  const text = plainText(cell);
  return isPlainlyTime(text) && !/^\d\d?\.\d\d?\.\d+$/.test(text) && parseWhen(text) !== null;
}
