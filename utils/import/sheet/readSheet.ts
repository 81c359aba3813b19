import { LIMITS } from '../../model/limits';
import { MINUTE } from '../../time/days';
import { eventDays, type EventDays, type EventSpan } from '../../time/eventDays';
import {
  addRow,
  RowFault,
  ROWS_PER_SLICE,
  toRowError,
  type FileRow,
  type Pace,
  type Reading,
} from '../reading';
import type { DateOrder, Mapping } from './fields';
import { findDateOrder, isEventDay } from './findDateOrder';
import type { Layout } from './findLayout';
import { plainText } from './parseClock';
import { parseHeadingDate } from './parseDate';
import { parseDuration } from './parseDuration';
import { Schedule } from './Schedule';
import { lineParser, type SheetLine } from './sheetLines';
import type { Table } from './table';

export interface SheetChoices {
  mapping: Mapping;
  /** Used only where the dates themselves leave it open. */
  dateOrder?: DateOrder | null;
  /** The day of the first rows, where they have no date. */
  firstDay?: string | null;
}

/** The first date that can be read in two ways, when nothing decides between them. */
export interface AmbiguousDate {
  line: number;
  text: string;
  days: Record<DateOrder, string | null>;
}

export interface SheetReading extends Reading {
  /** Until `dateOrder` answers this, there are no rows. */
  ambiguous: AmbiguousDate | null;
  dateOrder: DateOrder | null;
  /** Set when the first rows have no date and were put on this day. */
  firstDay: string | null;
}

export const emptyReading = (): SheetReading => ({
  rows: [],
  errors: [],
  skipped: [],
  ambiguous: null,
  dateOrder: null,
  firstDay: null,
});

const YES = /^(y|yes|true|1|x|key|oui|o|vrai|ja|j|wahr|si|s|verdadero|[*!✓✔✅☑★⭐]+\ufe0f?)$/;
const NO = /^(|n|no|false|0|non|faux|nein|falsch|falso|none|off|[☐✗✘❌])$/;

function readFlag(cell: string, label: string, warnings: string[]): boolean {
  const text = plainText(cell);
  if (!YES.test(text) && !NO.test(text)) warnings.push(`${label} “${cell.slice(0, 40)}” is read as no.`);
  return YES.test(text);
}

function readReminder(cell: string, header: string, warnings: string[]): number | undefined {
  if (!cell) return undefined;
  const ms = parseDuration(plainText(cell), header);
  if (ms !== null && ms <= LIMITS.reminderMinutes * MINUTE) return Math.round(ms / MINUTE);
  warnings.push(
    `Reminder “${cell.slice(0, 40)}” is left out: give minutes, up to ${LIMITS.reminderMinutes}.`,
  );
  return undefined;
}

/** A sheet without dates may name its day above the header, or on its tab. */
function dayInHeadings(table: Table, layout: Layout, event: EventDays): string | undefined {
  const headings = table.rows.slice(0, layout.firstRow).flatMap((row) => row.cells);
  const days = [...headings, table.worksheet ?? '']
    .flatMap((cell) => Object.values((cell && parseHeadingDate(plainText(cell), event)) || {}))
    .filter((day) => isEventDay(day, event));
  return new Set(days).size === 1 ? days[0] : undefined;
}

function datesOf(lines: SheetLine[]): AmbiguousDate[] {
  // A footer dates nothing.
  const end = lines.map((line) => line.isHeading).lastIndexOf(false) + 1;
  return lines
    .slice(0, end)
    .flatMap(({ row, date, startDate, endDate }) =>
      [date, startDate, endDate].flatMap((cell) =>
        cell?.readings ? [{ line: row.line, text: cell.text, days: cell.readings }] : [],
      ),
    );
}

export async function readSheet(
  table: Table,
  layout: Layout,
  choices: SheetChoices,
  event: EventSpan,
  pace: Pace,
): Promise<SheetReading> {
  const days = eventDays(event);
  const rows = table.rows.slice(layout.firstRow);
  const parseLine = lineParser(rows, layout, choices.mapping, days);
  const lines: SheetLine[] = [];
  for (const row of rows) {
    if (lines.push(parseLine(row)) % ROWS_PER_SLICE === 0) await pace(lines.length / rows.length / 2);
  }

  const reading = emptyReading();
  const dates = datesOf(lines);
  const proven = findDateOrder(
    dates.map((date) => date.days),
    days,
  );
  if (!proven)
    reading.ambiguous = dates.find((it) => it.days['day-first'] !== it.days['month-first']) ?? null;
  const order = proven ?? choices.dateOrder;
  if (!order) return reading;
  if (!proven) reading.dateOrder = order;

  const headerOf = (field: Mapping[number]) =>
    plainText(layout.columns[choices.mapping.indexOf(field)]?.header ?? '');
  const reminderHeader = headerOf('reminder');
  // A day chosen before the event was moved no longer holds.
  const chosenDay = isEventDay(choices.firstDay, days) ? choices.firstDay : undefined;
  const firstDay = chosenDay ?? dayInHeadings(table, layout, days) ?? days.firstDay;
  const schedule = new Schedule(firstDay, event.timeZone, order, headerOf('duration'));
  const headerWidth = table.rows[layout.firstRow - 1]?.cells.length ?? Infinity;

  function toRow(line: SheetLine): Omit<FileRow, 'line' | 'key' | 'title'> {
    const { text, row } = line;
    const warnings: string[] = [];
    const times = schedule.timesOf(line, readFlag(text.allDay ?? '', 'All day', warnings), warnings);
    if (row.cells.some((cell, column) => cell && column >= headerWidth && !choices.mapping[column]))
      warnings.push('Has more cells than the header. A separator in its text may need quotes.');
    const optional = (cell: string | undefined) => (cell === '' ? null : cell);
    return {
      ...times,
      isKey: text.key === undefined ? undefined : readFlag(text.key, 'Key', warnings),
      remindMinutesBefore: readReminder(text.reminder ?? '', reminderHeader, warnings),
      place: optional(text.venue),
      track: optional(text.track),
      note: optional(text.note),
      warnings,
    };
  }

  for (const [index, line] of lines.entries()) {
    const { row, text } = line;
    const named = { line: row.line, key: text.id || null, title: text.title ?? '' };
    schedule.takeDate(line);
    try {
      if (row.broken) throw new RowFault('a quotation mark is not closed');
      if (line.isHeading)
        reading.skipped.push({ ...named, title: named.title || (row.cells.find(Boolean) ?? '') });
      else addRow(reading, { ...named, ...toRow(line) });
    } catch (thrown) {
      reading.errors.push(toRowError(thrown, named));
    }
    if (index % ROWS_PER_SLICE === 0) await pace(0.5 + index / lines.length / 2);
  }
  return { ...reading, firstDay: schedule.usedFirstDay ? firstDay : null };
}
