import ICAL from 'ical.js';
import { addDays, DAY, HOUR, SECOND, toIso } from '../../time/days';
import { eventDays, type EventSpan } from '../../time/eventDays';
import { endOfDay, startOfDay } from '../../time/zone';
import { RowFault, type FileRow } from '../reading';
import { stampsOf, textOf, type Stamp } from './properties';
import { parseRule, Recurrences } from './Recurrences';
import type { Calendar, Entry } from './splitEntries';
import { Zones } from './Zones';

const dayOf = (wall: number) => toIso(wall).slice(0, 10);

export function startOf(entry: Entry): Stamp {
  const [start] = stampsOf(entry, 'DTSTART');
  if (!start) throw new RowFault('missing start');
  return start;
}

function durationOf(entry: Entry): { days: number; exact: number } | null {
  const text = textOf(entry, 'DURATION');
  if (!text) return null;
  try {
    const duration = ICAL.Duration.fromString(text);
    const days = duration.weeks * 7 + duration.days;
    const total = duration.toSeconds() * SECOND;
    if (total >= 0 && total < 36_500 * DAY) return { days, exact: total - days * DAY };
  } catch {
    // Reported below, as one that is out of range is.
  }
  throw new RowFault('invalid duration', text);
}

/** When a calendar's entries happen, seen from one event. */
export class Occurrences {
  private readonly recurrences = new Recurrences();
  private readonly zones: Zones;
  private readonly eventZone: string;
  /** A series is imported from the day before the event to the day after. */
  private readonly from: number;
  private readonly to: number;

  constructor(calendar: Calendar, event: EventSpan) {
    const { firstDay, lastDay } = eventDays(event);
    this.eventZone = event.timeZone;
    this.zones = new Zones(calendar, this.recurrences, event.timeZone, firstDay.slice(0, 4));
    this.from = startOfDay(addDays(firstDay, -1), event.timeZone);
    this.to = endOfDay(addDays(lastDay, 1), event.timeZone);
  }

  /** For comparing: a time that the clocks skip counts as if they had not changed yet. */
  place({ wall, isDate, zone }: Stamp): number {
    if (isDate) return startOfDay(dayOf(wall), this.eventZone);
    const toInstant = this.zones.get(zone);
    return toInstant(wall) ?? (toInstant(wall - DAY) ?? wall - DAY) + DAY;
  }

  isInWindow(start: Stamp): boolean {
    const instant = this.place(start);
    return instant >= this.from && instant < this.to;
  }

  /** Names the occurrence of a series that an EXDATE or RECURRENCE-ID means. A date names a whole day. */
  nameOf(stamp: Stamp, series: Stamp): string {
    if (series.isDate && stamp.zone === 'UTC')
      return dayOf(stamp.wall + this.offsetNear(stamp.wall, null) + 12 * HOUR);
    if (series.isDate || stamp.isDate) return dayOf(stamp.wall);
    return toIso(this.place({ ...stamp, zone: stamp.zone ?? series.zone }));
  }

  /** The starts of a series around the window, widened by `margin`, without those that it excludes. */
  startsOf(entry: Entry, margin: number): Stamp[] {
    const first = startOf(entry);
    const from = this.from + this.offsetNear(this.from, first.zone) - HOUR - margin;
    const to = this.to + this.offsetNear(this.to, first.zone) + HOUR + margin;
    const repeats = (entry.properties.get('RRULE') ?? []).map(parseRule).flatMap((rule) => {
      const { until } = rule;
      const isInTime = (start: Stamp) => {
        if (until?.zone === 'UTC' && !first.isDate) return this.place(start) <= until.wall;
        if (until?.zone === 'UTC') return start.wall <= until.wall || this.place(start) <= until.wall;
        return !until || start.wall <= until.wall + (until.isDate ? DAY - 1 : 0);
      };
      return this.recurrences
        .expand(rule, first.wall, from, Math.min(to, (until?.wall ?? Infinity) + 2 * DAY))
        .map((wall) => ({ ...first, wall }))
        .filter(isInTime);
    });
    const listed = stampsOf(entry, 'RDATE').map((date) =>
      date.isDate
        ? { ...first, wall: date.wall + (((first.wall % DAY) + DAY) % DAY) }
        : { ...date, zone: date.zone ?? first.zone },
    );

    const taken = new Set(stampsOf(entry, 'EXDATE').map((date) => this.nameOf(date, first)));
    return [first, ...repeats, ...listed].filter((start) => {
      const name = this.nameOf(start, first);
      return !taken.has(name) && !taken.has(dayOf(start.wall)) && taken.add(name);
    });
  }

  /** The entry's times when it starts at `start`. Each occurrence lasts as long as the first. */
  timesOf(entry: Entry, start: Stamp): Pick<FileRow, 'startsAt' | 'endsAt' | 'allDay'> {
    const first = startOf(entry);
    const [end] = stampsOf(entry, 'DTEND');
    const duration = end ? null : durationOf(entry);
    const startsAt = this.exactly(start);
    let endsAt: number | null = null;
    if (start.isDate) {
      const days = end ? Math.ceil((end.wall - first.wall) / DAY) : (duration?.days ?? 1);
      endsAt = this.place({ ...start, wall: start.wall + (days || 1) * DAY });
    } else if (end) {
      endsAt = startsAt + this.exactly({ ...end, zone: end.zone ?? first.zone }) - this.place(first);
    } else if (duration) {
      endsAt = this.place({ ...start, wall: start.wall + duration.days * DAY }) + duration.exact;
    }
    return {
      startsAt: toIso(startsAt),
      endsAt: endsAt === null ? null : toIso(endsAt),
      allDay: start.isDate,
    };
  }

  private offsetNear(instant: number, zone: string | null): number {
    return instant - this.place({ wall: instant, isDate: false, zone });
  }

  private exactly(stamp: Stamp): number {
    if (!stamp.isDate && this.zones.get(stamp.zone)(stamp.wall) === null)
      throw new RowFault(
        'invalid time: the clocks skip it that night',
        toIso(stamp.wall).slice(0, 16).replace('T', ' '),
      );
    return this.place(stamp);
  }
}
