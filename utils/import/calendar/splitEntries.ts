import { Refusal } from '../../model/errors';
import { MAX_ROWS, tooManyMoments, type Pace } from '../reading';

/** A VEVENT, or one observance of a VTIMEZONE. */
export interface Entry {
  line: number;
  /** Whole content lines by property name. They are parsed on demand, so a bad one spoils only what uses it. */
  properties: Map<string, string[]>;
}

export interface Calendar {
  events: Entry[];
  /** The observances of each VTIMEZONE, with its TZID line. */
  zones: { entry: Entry; observances: Entry[] }[];
}

const LINES_PER_SLICE = 5_000;

const ENTRY_START = [...'\nBEGIN:VEVENT'].map((letter) => letter.charCodeAt(0));

/** Refuses a calendar far past the limit before the slow decoding. */
export function checkEntryCount(bytes: Uint8Array): void {
  let entries = 0;
  let matched = 0;
  for (let at = 0; at < bytes.length; at++) {
    matched = bytes[at] === ENTRY_START[matched] ? matched + 1 : Number(bytes[at] === ENTRY_START[0]);
    if (matched === ENTRY_START.length && ++entries > MAX_ROWS) throw tooManyMoments();
  }
}

/** ical.js refuses a whole file for one bad line and keeps no line numbers, so entries are cut out here. */
export async function splitEntries(text: string, pace: Pace): Promise<Calendar> {
  const calendar: Calendar = { events: [], zones: [] };
  let open: { name: string; entry: Entry }[] = [];
  let line = 1;
  let counted = 0;
  let seen = 0;

  for (const { 0: folded, index } of text.matchAll(/[^\n]+(?:\n[ \t][^\n]*){0,10000}/g)) {
    for (; counted < index; counted++) if (text.charCodeAt(counted) === 10) line++;
    const content = folded.replace(/\n[ \t]/g, '').trim();
    const name = /^[\w-]*/.exec(content)?.[0].toUpperCase() ?? '';
    const component = content.slice(name.length + 1, name.length + 40).toUpperCase();

    if (name === 'BEGIN') {
      const entry = { line, properties: new Map<string, string[]>() };
      if (component === 'VEVENT') calendar.events.push(entry);
      if (component === 'VTIMEZONE') calendar.zones.push({ entry, observances: [] });
      if (component === 'STANDARD' || component === 'DAYLIGHT')
        calendar.zones.at(-1)?.observances.push(entry);
      if (calendar.events.length > MAX_ROWS) throw tooManyMoments();
      // Calendars nest three deep. Anything deeper lacks its END.
      open = [...open.slice(-3), { name: component, entry }];
    } else if (name === 'END') {
      const depth = open.map((it) => it.name).lastIndexOf(component);
      if (depth >= 0) open = component === 'VCALENDAR' ? [] : open.slice(0, depth);
    } else {
      const properties = open.at(-1)?.entry.properties;
      if (!properties?.get(name)?.push(content)) properties?.set(name, [content]);
    }
    if (++seen % LINES_PER_SLICE === 0) await pace(index / text.length);
  }
  const cut = open.find(({ name }) => name === 'VEVENT');
  if (cut)
    throw new Refusal(
      'invalid',
      `This calendar is cut off in the entry at line ${cut.entry.line}. Export it again.`,
    );
  return calendar;
}
