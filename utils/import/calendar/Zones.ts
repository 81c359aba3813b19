import { DAY, dayToMs, HOUR, MINUTE } from '../../time/days';
import { fromWall } from '../../time/zone';
import { RowFault } from '../reading';
import { stampsOf, textOf } from './properties';
import { parseRule, type Recurrences } from './Recurrences';
import type { Calendar, Entry } from './splitEntries';
import { ianaZone, zoneByName } from './zoneByName';

/** The instant at which a zone's clocks read `wall`: the earlier of two, or null when they skip it. */
export type ToInstant = (wall: number) => number | null;

const YEARS_AHEAD = 20;
const MAX_ZONES = 200;

function offsetOf(observance: Entry, name: string): number {
  const [, sign, hours, minutes] = /^([+-]?)(\d\d):?(\d\d)/.exec(textOf(observance, name) ?? '') ?? [];
  if (!hours) throw new RowFault('invalid time zone');
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}

/** A zone that only its VTIMEZONE describes. */
function definedZone(observances: Entry[], horizon: number, recurrences: Recurrences): ToInstant {
  const changes = observances.flatMap((observance) => {
    const [before, after] = [offsetOf(observance, 'TZOFFSETFROM'), offsetOf(observance, 'TZOFFSETTO')];
    const listed = [...stampsOf(observance, 'DTSTART'), ...stampsOf(observance, 'RDATE')].map(
      (it) => it.wall,
    );
    const repeated = (observance.properties.get('RRULE') ?? []).map(parseRule).flatMap((rule) => {
      const end = Math.min(horizon, (rule.until?.wall ?? Infinity) + DAY);
      return recurrences.expand(rule, listed[0] ?? 0, 0, end);
    });
    return [...listed, ...repeated].map((wall) => ({ wall, before, after }));
  });
  changes.sort((a, b) => b.wall - a.wall);
  const earliest = changes.at(-1);
  if (!earliest) throw new RowFault('invalid time zone');

  // A change is written in the clock's reading before it, so a repeated hour still finds the earlier offset.
  return (wall) => {
    const last = changes.find((change) => change.wall <= wall);
    if (!last) return wall - earliest.before;
    return wall < last.wall + last.after - last.before ? null : wall - last.after;
  };
}

/** Turns a calendar's TZIDs into clocks. Floating times are in the event's zone. */
export class Zones {
  private readonly known = new Map<string, ToInstant | undefined>([['UTC', (wall) => wall]]);

  constructor(
    private readonly calendar: Calendar,
    private readonly recurrences: Recurrences,
    private readonly eventZone: string,
    private readonly year: string,
  ) {}

  get(name: string | null): ToInstant {
    if (name === null) return (wall) => fromWall(wall, this.eventZone);
    if (!this.known.has(name) && this.known.size < MAX_ZONES) this.known.set(name, this.find(name));
    const zone = this.known.get(name);
    if (!zone) throw new RowFault('unknown time zone', name);
    return zone;
  }

  /** An IANA name wins over its definition, which may be older than the zone's current rules. */
  private find(name: string): ToInstant | undefined {
    let zone: string | number | undefined = ianaZone(name);
    if (zone === undefined) {
      const plain = name.replace(/\\/g, '');
      const defined = this.calendar.zones.find(
        ({ entry }) => textOf(entry, 'TZID')?.replace(/"/g, '') === plain,
      );
      const horizon = dayToMs(`${Number(this.year) + YEARS_AHEAD}-01-01`);
      if (defined?.observances.length) return definedZone(defined.observances, horizon, this.recurrences);
      zone = zoneByName(plain.slice(0, 200), this.year);
    }
    const found = zone;
    if (found === undefined) return undefined;
    return typeof found === 'number' ? (wall) => wall - found : (wall) => fromWall(wall, found);
  }
}
