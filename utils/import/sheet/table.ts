export interface TableRow {
  /** The file's own line, or the worksheet's row number. */
  line: number;
  /** Trimmed text. A workbook's date and time cells are written out as ISO dates and 24-hour times. */
  cells: string[];
  /** A quotation mark is never closed, so the cells may be in the wrong columns. */
  broken?: boolean;
}

/** The filled rows of a CSV file or of one worksheet. */
export interface Table {
  worksheet: string | null;
  rows: TableRow[];
}

export const MAX_COLUMNS = 256;

/** Zero-width and direction marks come along when people copy from web pages and mail. */
export const tidyCell = (text: string): string => text.replace(/[\ufeff\u200b\u200e\u200f\0]/g, '').trim();
