import type { EventDays } from '../../time/eventDays';
import { fold } from '../../words';
import { FIELDS, type Field, type Mapping } from './fields';
import type { Layout } from './findLayout';
import { unguardFormula } from './formulaGuard';
import { isDayFraction, plainText } from './parseClock';
import { findDateIn, parseDate, parseHeadingDate, type DateReadings } from './parseDate';
import { parseWhen, type When } from './parseWhen';
import type { TableRow } from './table';

export interface DateCell {
  text: string;
  readings: DateReadings | null;
}

/** One row's cells by field, parsed as far as they can be without the rows around it. */
export interface SheetLine {
  row: TableRow;
  /** A field is absent when no column has it. */
  text: Partial<Record<Field, string>>;
  isHeading: boolean;
  start: When | null;
  end: When | null;
  date: DateCell | null;
  /** Dates written in the start cell, and in the end cell or a column of their own. */
  startDate: DateCell | null;
  endDate: DateCell | null;
}

const NOTHING = /^([-–—/?.]*|n\/?a)$/i;
const DITTO = /^(["“”〃]+|''|ditto|idem|same)$/i;
const TOTAL = /^(grand |sub-? ?)?(totals?|totaux|summe|gesamt|sum)\b/i;
const PART_OF_DAY =
  /^((part|act|block|section|phase|partie|acte|teil|parte|bloque) [\divx]+\b.*|morning|afternoon|evening|night|matin|matinee|apres-midi|soir|soiree|vormittag|nachmittag|abend|manana|tarde|noche)$/;

/** A title alone on its row is a moment that lacks its time, unless it is set like a heading. */
const isSetAsHeading = (text: string) =>
  /^[-=*#_`—–[]|:$/.test(text) ||
  (/[A-Z]{3}/.test(text) && text === text.toUpperCase()) ||
  PART_OF_DAY.test(plainText(text));

function remembering<T>(parse: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    if (!known.has(text)) known.set(text, parse(text));
    return known.get(text) as T;
  };
}

/** Makes the function that parses this sheet's rows. Dates and times repeat, so each is parsed once. */
export function lineParser(rows: TableRow[], layout: Layout, mapping: Mapping, event: EventDays) {
  const columnsOf = (field: Field) => mapping.flatMap((mapped, column) => (mapped === field ? [column] : []));
  const fields = FIELDS.map((field) => [field, columnsOf(field)] as const).filter(([, at]) => at.length > 0);
  const timeColumns = [...columnsOf('start'), ...columnsOf('end')];
  const inFractions = rows.some((row) =>
    timeColumns.some((column) => isDayFraction(row.cells[column] ?? '')),
  );

  const when = remembering((cell) => {
    // Among times that lost their format, 0.75 is 18:00.
    const fraction = inFractions && /^0[.,]\d\d?$/.test(cell) ? `${cell}00` : cell;
    return parseWhen(plainText(fraction));
  });
  const date = remembering((text): DateCell | null => {
    if (!text || DITTO.test(text)) return null;
    const plain = plainText(text);
    const readings = parseDate(plain, event) ?? parseDate(when(text)?.date ?? '', event);
    return { text, readings: readings ?? parseHeadingDate(plain, event) };
  });
  const headerAt = (column: number) => fold(layout.columns[column]?.header ?? '');
  const repeatsHeader = ({ cells }: TableRow) =>
    [...columnsOf('title'), ...columnsOf('start')].every(
      (at) => cells[at] && fold(cells[at]) === headerAt(at),
    );

  function textOf({ cells }: TableRow): SheetLine['text'] {
    const text: SheetLine['text'] = {};
    for (const [field, columns] of fields) {
      const joined = columns.flatMap((column) => unguardFormula(cells[column] ?? '') || []).join('\n');
      const isProse = field === 'title' || field === 'note' || field === 'track' || field === 'venue';
      text[field] = !isProse && NOTHING.test(joined) ? '' : joined;
    }
    return text;
  }

  /** For a row without a start: whether it is a heading, and the date that it gives the rows below. */
  function asHeading(row: TableRow, text: SheetLine['text']): Pick<SheetLine, 'date'> | null {
    const cells = [...new Set(row.cells.filter((cell) => cell && !/^(false|no|0)$/i.test(cell)))];
    const [first = ''] = cells;
    if (repeatsHeader(row) || (TOTAL.test(first) && !text.date?.match(/\d/))) return { date: null };
    if (cells.length > 1) {
      const isBlank = !text.title && !text.start && !text.end && !text.duration;
      return isBlank ? { date: date(text.date ?? '') } : null;
    }
    const isTitle = first === text.title && first !== text.start && !isSetAsHeading(first);
    const plain = plainText(first);
    // "Sunday roast" lacks its time, where "Load-in 11 June" heads a day.
    const readings =
      parseHeadingDate(plain, event) ?? (isTitle && !/\d/.test(plain) ? null : findDateIn(plain, event));
    if (readings) return { date: { text: first, readings } };
    if (first === text.date && /^[\d\s./-]+$/.test(first)) return { date: date(first) };
    return isTitle || (first === text.start && /^\d/.test(first)) ? null : { date: null };
  }

  return (row: TableRow): SheetLine => {
    const text = textOf(row);
    const start = when(text.start ?? '');
    const end = text.end ? when(text.end) : (start?.until ?? null);
    const heading = start || row.broken ? null : asHeading(row, text);
    // A start with a day but no time is an error, and still dates the rows below.
    const dayOnly =
      !start && !heading && /[a-z]{3}|\d\W\d+[./-]\d/i.test(text.start ?? '') ? date(text.start ?? '') : null;
    return {
      row,
      text,
      isHeading: heading !== null,
      start,
      end,
      date: heading ? heading.date : date(text.date ?? ''),
      startDate: dayOnly?.readings ? dayOnly : date(start?.date ?? ''),
      endDate: heading ? null : date(end?.date ?? text.endDate ?? ''),
    };
  };
}
