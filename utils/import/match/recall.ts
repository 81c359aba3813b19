import { groupBy } from '../groupBy';
import type { Source } from '../openSource';
import type { SourceReading } from '../readSource';
import type { Mapping } from '../sheet/fields';
import type { Layout } from '../sheet/findLayout';
import type { SheetChoices } from '../sheet/readSheet';
import { likenessOf, plainName, type Incoming, type Likeness } from './incoming';
import { digest, type RememberedSheet } from './memory';

/** "Run sheet v12 FINAL (1).xlsx" is still "run sheet". */
const withoutVersion = (name: string): string =>
  plainName(name)
    .replace(/\.\w{3,4}$/, '')
    .replace(/[_\s.-]+/g, ' ')
    .replace(
      /\b(v|version|rev|draft) ?\d+( \d+)?\b|\(\d+\)|\b(final|draft|copy( of)?|latest|new|updated)\b/g,
      '',
    )
    .replace(/ /g, '');

/** Pasted cells have no name. */
const isNamesake = (fileName: string | null, sheet: RememberedSheet): boolean =>
  fileName !== null && withoutVersion(fileName) === withoutVersion(sheet.name);

/** The tab that was last imported from a workbook of this name, if it still has rows. */
export function recallWorksheet(source: Source, fileName: string | null, sheets: RememberedSheet[]) {
  const tabs = source.kind === 'sheet' ? source.tables.filter(({ rows }) => rows.length > 0) : [];
  const isThere = (sheet: RememberedSheet) => tabs.some(({ worksheet }) => worksheet === sheet.worksheet);
  return sheets.find((sheet) => isNamesake(fileName, sheet) && isThere(sheet))?.worksheet;
}

function recallMapping({ columns, mapping }: Layout, sheet: RememberedSheet): Mapping {
  const known = groupBy(sheet.columns, (column) => plainName(column.name));
  const recalled = columns.map(({ name }) => known.get(plainName(name))?.shift());
  const isFree = (field: Mapping[number]) => field === 'note' || !recalled.some((it) => it?.field === field);
  return mapping.map((found, column) => {
    const earlier = recalled[column];
    return earlier ? earlier.field : isFree(found) ? found : null;
  });
}

/** What was chosen when a sheet with mostly these columns was last imported. `sheets` come newest first. */
export function recallChoices(
  layout: Layout,
  worksheet: string | null,
  fileName: string | null,
  sheets: RememberedSheet[],
): SheetChoices {
  const names = layout.columns.map((column) => plainName(column.name));
  const alike = sheets.filter((sheet) => {
    const shared = sheet.columns.filter((column) => names.includes(plainName(column.name))).length;
    const widest = Math.max(sheet.columns.length, names.length);
    // Without a header, only the very same shape says that the columns are the same.
    return layout.firstRow === 0 ? shared === widest : shared * 2 > widest;
  });
  const same = alike.find((sheet) => isNamesake(fileName, sheet) && sheet.worksheet === worksheet);
  const nearest = same ?? alike[0];
  return {
    mapping: nearest ? recallMapping(layout, nearest) : layout.mapping,
    dateOrder: nearest?.dateOrder,
    firstDay: same?.firstDay,
  };
}

/** A name counts as this share of rows in common, where half makes two files the same sheet. */
const NAME_WORTH = 0.3;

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
  const exactly = ({ title, track, start }: Likeness) => `exact ${start} ${track}\n${title}`;
  const byKey = (key: string | null | undefined, { title }: Likeness) =>
    `key ${key} ${kind === 'sheet' ? title : ''}`;

  const scored = sheets
    .filter((sheet) => sheet.worksheet === worksheet || !worksheets.includes(sheet.worksheet ?? ''))
    .map((sheet) => {
      const isNamed = isNamesake(fileName, sheet);
      const byTitle = ({ title, day }: Likeness) => `title ${isNamed ? '' : day} ${title}`;
      // An export holds the moments of every sheet and is a version of none, so its rows count by id only.
      const marks = new Set<string>();
      for (const row of sheet.rows) {
        const like = likenessOf(row, zone);
        marks.add(byKey(row.key, like)).add(exactly(like));
        if (row.key !== digest(row.id)) marks.add(byTitle(like));
      }
      const shared = incoming.filter(
        ({ key, momentId, like }) =>
          (key && marks.has(byKey(key, like))) || (!momentId && marks.has(byTitle(like))),
      );
      const score =
        shared.length / Math.max(incoming.length, sheet.rows.length, 1) + (isNamed ? NAME_WORTH : 0);
      const holdsAll = shared.filter(({ like }) => marks.has(exactly(like))).length === incoming.length;
      return { sheet, score, rank: score + (holdsAll && isNamed ? 1 : 0) };
    });
  return scored.filter(({ score }) => score >= 0.5).sort((a, b) => b.rank - a.rank)[0]?.sheet ?? null;
}
