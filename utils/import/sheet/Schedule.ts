import { addDays, DAY, dayToMs, daysBetween, HOUR, toIso } from '../../time/days';
import { endOfDay, fromWall, startOfDay } from '../../time/zone';
import { RowFault, type FileRow } from '../reading';
import type { DateOrder } from './fields';
import { plainText, shareHalfDay, type Clock } from './parseClock';
import { parseDuration } from './parseDuration';
import type { DateCell, SheetLine } from './sheetLines';

type Times = Pick<FileRow, 'startsAt' | 'endsAt' | 'allDay'>;

const EVENING = 18 * HOUR;
const DAWN = 6 * HOUR;
const ALL_DAY = /^(all[ -]?day|toute la journee|journee|ganztagig|ganztags|todo el dia)$/;

const hasFigures = (cell: string) => /\d/.test(plainText(cell));
const later = (a: string, b: string) => (a > b ? a : b);

/** Walks down a sheet, and gives each row its instants from its own cells and the rows above. */
export class Schedule {
  /** Whether a row took the first day because nothing above it had a date. */
  usedFirstDay = false;
  private isDated = false;
  /** The date that rows without one take. Null below a date that could not be read. */
  private day: string | null;
  /** The day from which "+1" counts: that of the last row without it. */
  private baseDay: string | null = null;
  private lastClock: Clock | null = null;

  constructor(
    firstDay: string,
    private readonly zone: string,
    private readonly order: DateOrder,
    private readonly durationHeader: string,
  ) {
    this.day = firstDay;
  }

  /** Every row comes through here, bad ones too, since the rows below take its date. */
  takeDate({ date, startDate, isHeading }: SheetLine): void {
    const stated = date ?? startDate;
    if (!stated) return;
    const day = stated.readings?.[this.order] ?? null;
    if (day !== this.day || isHeading) this.lastClock = null;
    this.day = day;
    this.isDated = true;
  }

  timesOf(line: SheetLine, allDay: boolean, warnings: string[]): Times {
    const { text } = line;
    const stated = line.date ?? line.startDate;
    if (stated) this.dayOf(stated);
    if (this.day === null) throw new RowFault('the date above is invalid');
    this.usedFirstDay ||= !this.isDated;

    if ((allDay && !text.start) || (!line.start && ALL_DAY.test(plainText(text.start ?? '')))) {
      const lastDay = line.endDate ? this.dayOf(line.endDate) : this.day;
      const [start, end] = [startOfDay(this.day, this.zone), endOfDay(lastDay, this.zone)];
      return { startsAt: toIso(start), endsAt: toIso(end), allDay: true };
    }
    if (!line.start) throw new RowFault(text.start ? 'invalid time' : 'missing start', text.start);

    const [clock, endClock] = line.end ? shareHalfDay(line.start.clock, line.end.clock) : [line.start.clock];
    const day = this.startDay(line, this.day, clock, warnings);
    const wall = dayToMs(day) + clock.ms;
    const start = this.instant(wall, clock, text.start);
    const end = endClock ? this.endAt(line, wall, endClock) : this.endWithoutClock(line, start, warnings);
    if (clock.dial === 'open' && endClock?.dial === 'open' && endClock.ms < clock.ms && !line.endDate)
      warnings.push('Ends the next morning. Add PM if the afternoon is meant.');
    return { startsAt: toIso(start), endsAt: end === null ? null : toIso(end), allDay };
  }

  private dayOf({ text, readings }: DateCell): string {
    const day = readings?.[this.order];
    if (!day) throw new RowFault('invalid date', text);
    return day;
  }

  private startDay(line: SheetLine, dayAbove: string, clock: Clock, warnings: string[]): string {
    let day = line.startDate ? this.dayOf(line.startDate) : dayAbove;
    if (Math.abs(daysBetween(dayAbove, day)) > 1)
      throw new RowFault('date and start disagree', line.text.start);
    const last = this.lastClock;
    if (clock.daysLater > 0) {
      this.baseDay ??= day;
      day = later(day, addDays(this.baseDay, clock.daysLater));
    } else if (last && last.ms >= EVENING && clock.ms < DAWN) {
      if (!line.date && !line.startDate) day = addDays(day, 1);
      else warnings.push('Dated before the row above. After midnight, it needs the next day’s date.');
    } else if (last?.dial === 'open' && clock.dial === 'open' && clock.ms < Math.min(last.ms, 8 * HOUR)) {
      warnings.push('Read as early morning. Add PM if the afternoon is meant.');
    }
    if (clock.daysLater === 0) this.baseDay = day;
    this.lastClock = clock;
    this.day = day;
    return day;
  }

  private endAt(line: SheetLine, startWall: number, clock: Clock): number {
    const value = line.text.end || line.text.start;
    if (line.endDate) return this.instant(dayToMs(this.dayOf(line.endDate)) + clock.ms, clock, value);
    const sameDay = Math.floor(startWall / DAY) * DAY + clock.ms;
    return this.instant(sameDay < startWall ? sameDay + DAY : sameDay, clock, value);
  }

  private endWithoutClock({ text, endDate }: SheetLine, start: number, warnings: string[]): number | null {
    // Words such as "late" or "TBC" leave the end open; figures that make no time are a mistake.
    if (text.end && hasFigures(text.end)) throw new RowFault('invalid time', text.end);
    if (text.duration && hasFigures(text.duration)) {
      const duration = parseDuration(plainText(text.duration), this.durationHeader);
      if (duration === null || duration > 366 * DAY) throw new RowFault('invalid duration', text.duration);
      return start + duration;
    }
    const words = text.end || text.duration;
    if (words) warnings.push(`“${words.slice(0, 40)}” is not a time, so it has no end.`);
    else if (endDate && this.dayOf(endDate) !== this.day) warnings.push('Has an end date but no end time.');
    return null;
  }

  private instant(wall: number, clock: Clock, value: string | undefined): number {
    const instant = clock.offset === null ? fromWall(wall, this.zone) : wall - clock.offset;
    if (instant === null) throw new RowFault('invalid time: the clocks skip it that night', value);
    return instant;
  }
}
