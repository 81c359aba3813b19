import { Refusal } from '../model/errors';
import { eventDays, type EventSpan } from '../time/eventDays';
import { listOf } from '../words';
import { readCalendar } from './calendar/readCalendar';
import type { Source } from './openSource';
import type { Pace } from './reading';
import type { Field, Mapping } from './sheet/fields';
import { findLayout, type Column, type Layout } from './sheet/findLayout';
import { emptyReading, readSheet, type SheetChoices, type SheetReading } from './sheet/readSheet';

export interface ReadChoices extends Partial<SheetChoices> {
  worksheet?: string | null;
}

export interface SourceReading extends SheetReading {
  kind: Source['kind'];
  worksheet: string | null;
  worksheets: string[];
  /** A calendar has none. */
  columns: Column[];
  mapping: Mapping;
  guessed: Field[];
  /** The producer's own choice of first day, as opposed to one that the sheet or the event gave. */
  chosenDay: string | null;
  /** Until these have a column, there are no rows. */
  missing: Field[];
}

const NO_ROWS = { ...emptyReading(), chosenDay: null };

const missingFrom = (mapping: Mapping) =>
  (['title', 'start'] as const).filter((field) => !mapping.includes(field));

/** A run sheet with known headers comes before one told from its cells, and that before a cover page. */
const doubtOf = ({ mapping, guessed }: Layout) =>
  missingFrom(mapping).length * 3 +
  missingFrom(mapping.map((it) => (it && !guessed.includes(it) ? it : null))).length;

/** What the preview and check-timeline show. `recall` supplies the choices that were made last time. */
export async function readSource(
  source: Source,
  event: EventSpan,
  choices: ReadChoices,
  pace: Pace,
  recall: (layout: Layout, worksheet: string | null) => SheetChoices = ({ mapping }) => ({ mapping }),
): Promise<SourceReading> {
  if (source.kind === 'calendar') {
    if (source.calendar.events.length === 0) throw new Refusal('invalid', 'This calendar has no events');
    const reading = await readCalendar(source.calendar, event, pace);
    const noColumns = { worksheet: null, worksheets: [], columns: [], mapping: [], guessed: [], missing: [] };
    return { kind: 'calendar', ...NO_ROWS, ...noColumns, ...reading };
  }

  const tables = source.tables.filter((table) => table.rows.length > 0);
  const worksheets = tables.flatMap((table) => table.worksheet ?? []);
  const [best] = tables
    .filter((table) => !choices.worksheet || table.worksheet === choices.worksheet)
    .map((table) => ({ table, layout: findLayout(table, eventDays(event)) }))
    .sort((a, b) => doubtOf(a.layout) - doubtOf(b.layout));
  if (!best) {
    const others = worksheets.length > 0 ? ` This file has ${listOf(worksheets)}.` : '';
    const absent = `There is no worksheet “${choices.worksheet}”.${others}`;
    throw new Refusal('invalid', tables.length > 0 ? absent : 'There is nothing to import: this is empty');
  }

  const { table, layout } = best;
  const settled = { ...recall(layout, table.worksheet), ...choices };
  const { mapping } = settled;
  const missing = missingFrom(mapping);
  return {
    kind: 'sheet',
    worksheet: table.worksheet,
    worksheets,
    columns: layout.columns,
    mapping,
    guessed: mapping === layout.mapping ? layout.guessed : [],
    missing,
    chosenDay: settled.firstDay ?? null,
    ...(missing.length > 0 ? NO_ROWS : await readSheet(table, layout, settled, event, pace)),
  };
}
