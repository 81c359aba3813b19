import ICAL from 'ical.js';
import { isRefusal, Refusal } from '../../model/errors';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../time/days';
import { MAX_ROWS, RowFault, tooManyMoments } from '../reading';
import { parseStamp, type Stamp } from './properties';

const PERIODS: Record<string, number> = {
  SECONDLY: SECOND,
  MINUTELY: MINUTE,
  HOURLY: HOUR,
  DAILY: DAY,
  WEEKLY: 7 * DAY,
};

/** Steps for a whole file. A step by months or years costs ical.js far more than the others. */
const BUDGET = 150_000;
const LONG_STEP = 3;
const MAX_INTERVAL = 10_000;

const toTime = (wall: number) => ICAL.Time.fromDateTimeString(toIso(wall).slice(0, 19));
const toWall = (time: ICAL.Time) =>
  Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);

class PastTheEnd {}

export interface Rule {
  text: string;
  until: Stamp | null;
}

export function parseRule(content: string): Rule {
  const parts = content
    .slice(content.indexOf(':') + 1)
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';');
  const until = parts.find((part) => part.startsWith('UNTIL='));
  return {
    text: parts.filter((part) => part && part !== until).join(';'),
    until: until ? parseStamp(until.slice('UNTIL='.length), null) : null,
  };
}

/** Expands the rules of one file in wall time, within one budget, so that no rule can run away. */
export class Recurrences {
  private spent = 0;

  /** The clock readings from `from` to `to` that the rule gives. The caller applies its UNTIL. */
  expand({ text }: Rule, start: number, from: number, to: number): number[] {
    const walls: number[] = [];
    if (start > to || from > to) return walls;
    try {
      const rule = ICAL.Recur.fromString(text);
      if (!rule.freq || rule.interval > MAX_INTERVAL || text.length > 2_000) throw new RangeError();
      for (const part of ['BYHOUR', 'BYMINUTE', 'BYSECOND', 'BYMONTH'] as const)
        rule.parts[part]?.sort((a, b) => a - b);
      rule.until = toTime(to);
      const period = (PERIODS[rule.freq] ?? 0) * rule.interval;
      // An endless series that began years ago is picked up just before the window, in step with itself.
      const skipped = period && !rule.count ? Math.max(0, Math.floor((from - start) / period) - 1) : 0;
      const iterator = rule.iterator(toTime(start + skipped * period));

      // The one hook inside the library's search loop, which is endless for a date that never comes.
      const check = iterator.check_contracting_rules.bind(iterator);
      iterator.check_contracting_rules = () => {
        this.spend(period ? 1 + Math.floor(period / (30 * DAY)) : LONG_STEP);
        if (toWall(iterator.last) > to) throw new PastTheEnd();
        return check();
      };
      for (let time = iterator.next(); time; time = iterator.next()) {
        if (toWall(time) >= from && walls.push(toWall(time)) > MAX_ROWS) throw tooManyRepeats();
      }
    } catch (thrown) {
      if (isRefusal(thrown)) throw thrown;
      if (!(thrown instanceof PastTheEnd)) throw new RowFault('invalid repeat rule', text);
    }
    return walls;
  }

  private spend(steps: number): void {
    this.spent += steps;
    if (this.spent > BUDGET) throw tooManyRepeats();
  }
}

const tooManyRepeats = () =>
  new Refusal('too_large', `This calendar repeats too often. ${tooManyMoments().message}.`);
