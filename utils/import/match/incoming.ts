import type { Book } from '../../model/book';
import { LIMITS } from '../../model/limits';
import type { Moment } from '../../model/records';
import { timelineDay } from '../../timeline/order';
import { fold } from '../../words';
import type { FileRow } from '../reading';
import { digest } from './memory';

export type Timeline = Pick<Book, 'event' | 'moments' | 'venues'>;

/** The fields of a moment that a file can state. One that it has no column for is absent. */
export type Stated = Pick<Moment, 'title' | 'startsAt' | 'endsAt' | 'allDay'> &
  Partial<Pick<Moment, 'isKey' | 'remindMinutesBefore' | 'venueId' | 'track' | 'note'>>;

/** What a row or a moment is recognised by. */
export interface Likeness {
  title: string;
  day: string;
  track: string;
  start: number;
}

export interface Incoming {
  index: number;
  row: FileRow;
  fields: Stated;
  key: string | null;
  /** The moment whose own id the row carries, as the rows of an export do. */
  momentId: string | null;
  like: Likeness;
  /** Where the row's place went, when it is none of the event's venues. */
  placeKeptAs: 'track' | 'note' | null;
}

/** Without case, accents or differences of spacing. */
export const plainName = (name: string): string => fold(name).replace(/\s+/g, ' ').trim();

export const likenessOf = (
  it: Pick<Stated, 'title' | 'startsAt' | 'allDay' | 'track'>,
  zone: string,
): Likeness => ({
  title: plainName(it.title),
  day: timelineDay(it, zone),
  track: it.track ? plainName(it.track) : '',
  start: Date.parse(it.startsAt),
});

/** Longer than this, a place is an address or a link, and not the name of a room. */
const ROOM_LENGTH = 60;

/** Finds each row's venue by name. A place that is no venue becomes the track, or failing that joins the note. */
export function toIncoming(rows: FileRow[], { event, moments, venues }: Timeline): Incoming[] {
  const venueIds = new Map(Object.values(venues).map((venue) => [plainName(venue.name), venue.id]));
  return rows.map((fileRow, index) => {
    const { line: _line, key, place, warnings, ...stated } = fileRow;
    const fields: Stated = stated;
    const momentId = key && moments[key]?.id === key ? key : null;
    let placeKeptAs: Incoming['placeKeptAs'] = null;

    if (place !== undefined) fields.venueId = (place && venueIds.get(plainName(place))) ?? null;
    if (place && !fields.venueId) {
      placeKeptAs =
        !fields.track && place.length <= ROOM_LENGTH && !/\n|:\/\//.test(place) ? 'track' : 'note';
      if (placeKeptAs === 'track') fields.track = place;
      else fields.note = [`Venue: ${place}`, fields.note].filter(Boolean).join('\n');
    } else if (place !== undefined && !momentId) {
      // Stated as blank, so that a place which was kept there goes once it has become a venue.
      fields.track ??= null;
      fields.note ??= null;
    }

    let row = fileRow;
    if (fields.note && fields.note.length > LIMITS.noteLength) {
      fields.note = `${fields.note.slice(0, LIMITS.noteLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
      row = { ...row, warnings: [...warnings, `The note is cut at ${LIMITS.noteLength} characters.`] };
    }
    const like = likenessOf(fields, event.timeZone);
    return { index, row, fields, key: key && digest(key), momentId, like, placeKeptAs };
  });
}
