import { strFromU8, strToU8, zipSync } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';
import { isRefusal, Refusal } from '../../model/errors';
import { LIMITS } from '../../model/limits';
import { DAY, dayToMs, SECOND, toIso } from '../../time/days';
import { count } from '../../words';
import { MAX_ROWS, type Pace } from '../reading';
import { MAX_COLUMNS, tidyCell, type Table, type TableRow } from './table';
import { unpackWorkbook } from './unpackWorkbook';

const WORKBOOK = 'xl/workbook.xml';
const MAX_GRID_CELLS = 10_000_000;
const MAX_ROW_NUMBER = 2 ** 20;
/** Day zero of Excel's two date systems. A cell within a year of one holds a time or a duration. */
const EPOCHS = ['1899-12-30', '1904-01-01'].map(dayToMs);

const tooLarge = () =>
  new Refusal(
    'too_large',
    `A worksheet is too large: an import can have at most ${count(LIMITS.importMoments, 'moment')}. ` +
      'Copy the run sheet to a workbook of its own.',
  );

/** The cells that the reader will hold: it fills in the whole rectangle up to the last value. */
function gridSize(xml: string): number {
  let [row, lastRow, lastFilled, filledRows, columns] = [0, 0, 0, 0, 0];
  let address = '';
  for (const [, tag, attributes = ''] of xml.matchAll(/<(?:\w{1,20}:)?(row|c|v|is)(\s[^<>]*)?>/g)) {
    if (tag === 'row' || tag === 'c') {
      address = /\sr\s*=\s*["']([^"']*)/.exec(attributes)?.[1] ?? '';
      row = address ? Number(address.replace(/^[A-Z]+/, '')) : row + 1;
      lastRow = Math.max(lastRow, row);
    } else {
      const letters = [...address.replace(/\d+$/, '')];
      const column = letters.reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
      columns = Math.max(columns, column);
      if (row !== lastFilled) filledRows++;
      lastFilled = row;
    }
    if (filledRows > MAX_ROWS || !(lastRow <= MAX_ROW_NUMBER)) throw tooLarge();
  }
  return lastFilled * columns + lastRow;
}

const roundedMs = (date: Date) => Math.round(date.getTime() / SECOND) * SECOND;

function writeDate(date: Date, withMidnight: boolean): string {
  const ms = roundedMs(date);
  if (Number.isNaN(ms)) return '#####';
  const [day = '', time = ''] = toIso(ms).split('T');
  const clock = time.slice(0, 8).replace(/:00$/, '');
  const epoch = EPOCHS.find((zero) => ms >= zero && ms < zero + 366 * DAY);
  if (epoch === undefined) return clock === '00:00' && !withMidnight ? day : `${day} ${clock}`;
  // A formula that adds durations runs on past midnight.
  const days = Math.floor((ms - epoch) / DAY);
  return days > 0 ? `${clock} +${days}` : clock;
}

function toRows(data: SheetData): TableRow[] {
  const timedColumns = new Set<number>();
  for (const values of data) {
    values.forEach((value, column) => {
      if (value instanceof Date && roundedMs(value) % DAY !== 0) timedColumns.add(column);
    });
  }
  return data.flatMap((values, index) => {
    const cells = values.slice(0, MAX_COLUMNS).map((value, column) => {
      if (value instanceof Date) return writeDate(value, timedColumns.has(column));
      // A formula leaves 45 as 44.99999999999997.
      if (typeof value === 'number') return String(Number(value.toPrecision(14)));
      return tidyCell(String(value ?? '').replace(/\r\n?/g, '\n'));
    });
    return cells.some(Boolean) ? [{ line: index + 1, cells }] : [];
  });
}

async function readTables(bytes: Uint8Array, pace: Pace): Promise<Table[]> {
  const parts = await unpackWorkbook(bytes, (done) => pace(done * 0.3));
  if (!parts[WORKBOOK])
    throw new Refusal('file_type', 'This is not an Excel workbook. Save or export it as .xlsx or CSV.');
  const workbook = strFromU8(parts[WORKBOOK]);
  // The reader understands only Excel's spelling of this flag, not LibreOffice's.
  parts[WORKBOOK] = strToU8(workbook.replace('date1904="true"', 'date1904="1"'));

  let cells = 0;
  for (const part of Object.values(parts)) {
    const xml = strFromU8(part);
    if (xml.includes('sheetData')) cells += gridSize(xml);
    if (cells > MAX_GRID_CELLS) throw tooLarge();
  }
  await pace(0.4);
  // Stored without compression, since the reader wants a Worker to inflate a large part.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
  await pace(0.9);
  const tags = workbook.match(/<(\w{1,20}:)?sheet\s[^<>]*>/g) ?? [];
  return sheets
    .filter((_, index) => !/\sstate="(hidden|veryHidden)"/.test(tags[index] ?? ''))
    .map(({ sheet, data }) => ({ worksheet: sheet, rows: toRows(data) }));
}

/** The visible worksheets of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array, pace: Pace): Promise<Table[]> {
  try {
    return await readTables(bytes, pace);
  } catch (error) {
    if (isRefusal(error)) throw error;
    throw new Refusal('file_type', 'This workbook is damaged. Open it and save it again as .xlsx or CSV.');
  }
}
