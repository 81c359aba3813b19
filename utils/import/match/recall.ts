import { groupBy } from '../groupBy';
import type { SourceReading } from '../readSource';
import type { Mapping } from '../sheet/fields';
import type { Layout } from '../sheet/findLayout';
import { likenessOf, plainName, type Incoming } from './incoming';
import { digest, type RememberedSheet } from './memory';

/** The fields chosen when a sheet with mostly these columns was last imported. `sheets` come newest first. */
export function recallMapping({ columns, mapping, firstRow }: Layout, sheets: RememberedSheet[]): Mapping {
  const names = columns.map((column) => plainName(column.name));
  const alike = sheets.find((sheet) => {
    const shared = sheet.columns.filter((column) => names.includes(plainName(column.name))).length;
    const widest = Math.max(sheet.columns.length, names.length);
    // Without a header, only the very same shape says that the columns are the same.
    return firstRow === 0 ? shared === widest : shared * 2 > widest;
  });
  if (!alike) return mapping;

  const known = groupBy(alike.columns, (column) => plainName(column.name));
  const recalled = names.map((name) => known.get(name)?.shift());
  const isFree = (field: Mapping[number]) => field === 'note' || !recalled.some((it) => it?.field === field);
  return mapping.map((found, column) => {
    const earlier = recalled[column];
    return earlier ? earlier.field : isFree(found) ? found : null;
  });
}

/** Counts as this share of rows in common, where half makes two files the same sheet. */
const NAME_WORTH = 0.3;

/** "Run sheet v12 FINAL (1).xlsx" is still "run sheet". */
const withoutVersion = (name: string): string =>
  plainName(name)
    .replace(/\.\w{3,4}$/, '')
    .replace(/[_\s.-]+/g, ' ')
    .replace(
      /\b(v|version|rev|draft) ?\d+( \d+)?\b|\(\d+\)|\b(final|draft|copy( of)?|latest|new|updated)\b/g,
      '',
    )
    .replace(/\W/g, '');

/**
 * The earlier import that this one is a new version of. Names change with every version, so it is the one
 * that shares most of its rows, or a few of them and its name.
 */
export function recallSheet(
  incoming: Incoming[],
  { kind, worksheet, worksheets }: SourceReading,
  fileName: string | null,
  sheets: RememberedSheet[],
  zone: string,
): RememberedSheet | null {
  let best: { sheet: RememberedSheet; score: number } | null = null;
  for (const sheet of sheets) {
    const isAnotherTab = sheet.worksheet !== worksheet && worksheets.includes(sheet.worksheet ?? '');
    if (isAnotherTab) continue;
    const isNamesake = fileName !== null && withoutVersion(fileName) === withoutVersion(sheet.name);
    // An export holds the moments of every sheet and is a version of none, so its rows count by id only.
    const marks = new Set<string>();
    for (const row of sheet.rows) {
      const { title, day } = likenessOf(row, zone);
      if (row.key !== digest(row.id)) marks.add(`title ${isNamesake ? '' : day} ${title}`);
      marks.add(`key ${row.key} ${kind === 'sheet' ? title : ''}`);
    }
    const shared = incoming.filter(
      ({ key, momentId, like: { title, day } }) =>
        (key && marks.has(`key ${key} ${kind === 'sheet' ? title : ''}`)) ||
        (!momentId && marks.has(`title ${isNamesake ? '' : day} ${title}`)),
    ).length;
    const score = shared / Math.max(incoming.length, sheet.rows.length, 1) + (isNamesake ? NAME_WORTH : 0);
    if (score >= 0.5 && score > (best?.score ?? 0)) best = { sheet, score };
  }
  return best?.sheet ?? null;
}
