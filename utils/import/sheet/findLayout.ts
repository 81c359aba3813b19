import type { EventDays } from '../../time/eventDays';
import { fold } from '../../words';
import type { Field, Mapping } from './fields';
import { isEventDay } from './findDateOrder';
import { headerScore, mapHeaders } from './headerWords';
import { plainText } from './parseClock';
import { parseDate } from './parseDate';
import { looksLikeTime, parseWhen } from './parseWhen';
import type { Table, TableRow } from './table';

export interface Column {
  /** Empty when the sheet has no header there. */
  header: string;
  /** The header, or "Column C". A choice of field is remembered under it. */
  name: string;
  example: string;
}

export interface Layout {
  /** The index of the first row below the header. */
  firstRow: number;
  columns: Column[];
  mapping: Mapping;
  /** The fields that were told from the cells, because no header named them. */
  guessed: Field[];
}

const HEADER_WITHIN = 60;
const SAMPLE_ROWS = 200;

const filled = (row: TableRow) => row.cells.filter(Boolean);
const isTimed = (row: TableRow) => row.cells.some(looksLikeTime);

/** The row that names the most fields, above the first run of timed rows. -1 when there is none. */
function findHeader(rows: TableRow[]): number {
  const top = rows.slice(0, HEADER_WITHIN);
  let best = -1;
  let bestScore = 1;
  for (const [index, row] of top.entries()) {
    if (isTimed(row)) {
      if (best >= 0 && top[index - 1] && isTimed(top[index - 1] as TableRow) && bestScore > 2) break;
      continue;
    }
    const fields = mapHeaders(row.cells);
    const score = headerScore(row.cells) + (fields.includes('start') && fields.includes('title') ? 1 : 0);
    if (score > bestScore) [best, bestScore] = [index, score];
  }
  if (best >= 0) return best;
  // Headers in another language: the nearest row of mere words above the first time.
  const above = top.slice(0, Math.max(top.findIndex(isTimed), 0));
  return above.map((row) => filled(row).length > 1 && !/\d:?\d/.test(row.cells.join())).lastIndexOf(true);
}

const letterOf = (column: number): string =>
  (column >= 26 ? letterOf(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));

export function findLayout({ rows }: Table, event: EventDays): Layout {
  const firstRow = findHeader(rows) + 1;
  const headerCells = rows[firstRow - 1]?.cells ?? [];
  const body = rows.slice(firstRow);
  const width = rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  const sample = body.slice(0, SAMPLE_ROWS).filter((row) => filled(row).length > 1);
  const values = Array.from({ length: width }, (_, column) =>
    sample.flatMap((row) => row.cells[column] || []),
  );
  const headers = values.map((_, column) => headerCells[column] ?? '');

  const mostly = (column: number, test: (cell: string) => boolean) =>
    (values[column] ?? []).filter(test).length * 2 > (values[column]?.length ?? 0);
  const isDate = (cell: string) => !/^\d{1,4}$/.test(cell) && parseDate(plainText(cell), event) !== null;
  const holdsTimes = (column: number) => mostly(column, looksLikeTime);
  const holdsDates = (column: number) => !holdsTimes(column) && mostly(column, isDate);
  const isWords = (cell: string) => /[^\d\s.,:/€$£-]/.test(cell) && !looksLikeTime(cell) && !isDate(cell);

  const all = headers.map((_, column) => column);
  const hasTimes = all.some(holdsTimes);
  const mapping = mapHeaders(headers, (column, field) => {
    // "Item" may number the rows, "Tag" may hold labels, "To" may hold names, and "When" may hold dates.
    if (field === 'title')
      return (
        !mostly(column, (cell) => /^[\d.]+$/.test(cell)) ||
        headerScore(headers) < 3 ||
        /^tit/i.test(headers[column] ?? '')
      );
    if (field === 'date') return !/^tag$/i.test(headers[column] ?? '') || !mostly(column, isWords);
    if (field === 'start' || field === 'end')
      return (
        !(hasTimes && holdsDates(column)) &&
        !(/^(to|from|de)$/i.test(headers[column] ?? '') && mostly(column, isWords))
      );
    return true;
  });

  const guessed: Field[] = [];
  function guess(field: Field, candidates: number[]): void {
    const column = candidates.find((index) => !mapping[index]);
    if (column === undefined || mapping.includes(field)) return;
    mapping[column] = field;
    guessed.push(field);
  }
  const dateColumn = mapping.indexOf('date');
  if (!mapping.includes('start') && holdsTimes(dateColumn)) mapping[dateColumn] = 'start';
  const endDateColumn = mapping.indexOf('endDate');
  if (!mapping.includes('end') && holdsTimes(endDateColumn)) mapping[endDateColumn] = 'end';

  const hadStart = mapping.includes('start');
  guess('start', all.filter(holdsTimes));
  const start = mapping.indexOf('start');
  const endsLater = (column: number) => {
    const clocks = (row: TableRow) =>
      [start, column].map((at) => parseWhen(plainText(row.cells[at] ?? ''))?.clock.ms);
    const pairs = sample.map(clocks).filter((pair) => !pair.includes(undefined));
    return pairs.filter(([from = 0, to = 0]) => to >= from).length * 2 > pairs.length;
  };
  // A header merged over two columns leaves the second without one.
  const next = start + 1;
  if ((!hadStart || !headers[next]) && holdsTimes(next)) {
    if (endsLater(next)) guess('end', [next]);
    else if (!headers[next]) guess('duration', [next]);
  }
  // Beside known headers, only the event's own days tell the date from a column such as "Last edited".
  const isInEvent = (cell: string) =>
    Object.values(parseDate(plainText(cell), event) ?? {}).some((day) => isEventDay(day, event));
  const mayBeDate = (column: number) =>
    !hadStart ||
    !headers[column] ||
    mostly(column, isInEvent) ||
    mapHeaders([headers[column]])[0] === 'start';
  guess(
    'date',
    all.filter((column) => holdsDates(column) && mayBeDate(column)),
  );
  const variety = (column: number) => new Set(values[column]?.map(fold)).size;
  guess(
    'title',
    all.filter((column) => mostly(column, isWords)).sort((a, b) => variety(b) - variety(a)),
  );

  const columns = headers.map((header, column) => ({
    header,
    name: header.replace(/\s+/g, ' ').slice(0, 100) || `Column ${letterOf(column)}`,
    example: values[column]?.[0] ?? body.find((row) => row.cells[column])?.cells[column] ?? '',
  }));
  return { firstRow, columns, mapping, guessed };
}
