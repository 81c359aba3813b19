/** Spreadsheets run a cell that starts with one of these. A leading apostrophe keeps it text. */
const FORMULA = /^'*[=+\-@]/;

export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
