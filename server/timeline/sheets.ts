import type { SheetInput } from '../../utils/import/match/memory';
import { Refusal, STALE_MESSAGE } from '../../utils/model/errors';
import type { Draft } from '../book/Draft';
import type { Db } from '../database/tables';
import type { SheetRow } from './tables';

/** Beyond this the oldest is forgotten, and its moments count as added by hand. */
const SHEETS_PER_EVENT = 50;

export interface SheetUndo {
  id: string;
  /** The revision that the batch left. */
  revision: number;
  before: SheetRow | null;
}

const newestFirst = (db: Db, eventId: string) =>
  db.selectFrom('importedSheets').where('eventId', '=', eventId).orderBy('revision', 'desc');

/** Removes a sheet and gives it back. */
async function takeSheet(trx: Db, eventId: string, id: string): Promise<SheetRow | null> {
  const taken = trx.deleteFrom('importedSheets').where('eventId', '=', eventId).where('id', '=', id);
  return (await taken.returningAll().executeTakeFirst()) ?? null;
}

export async function sheetsAsJson(db: Db, eventId: string): Promise<string> {
  const rows = await newestFirst(db, eventId).select('data').execute();
  return `[${rows.map((row) => row.data).join(',')}]`;
}

/** Refuses if anyone imported since the preview was made, or two editors would each add the same rows. */
export async function saveSheet(
  trx: Db,
  draft: Draft,
  batchId: string,
  { basedOn, ...sheet }: SheetInput,
): Promise<SheetUndo> {
  const { eventId, revision } = draft;
  const stored = await newestFirst(trx, eventId).select(['id', 'revision']).execute();
  if ((stored[0]?.revision ?? 0) !== basedOn) throw new Refusal('stale', STALE_MESSAGE);

  const before = await takeSheet(trx, eventId, sheet.id);
  const oldest = stored[SHEETS_PER_EVENT - 1];
  if (!before && oldest) await takeSheet(trx, eventId, oldest.id);
  const data = JSON.stringify({ ...sheet, batchId, revision, updatedAt: draft.nowIso });
  await trx.insertInto('importedSheets').values({ eventId, id: sheet.id, revision, data }).execute();
  return { id: sheet.id, revision, before };
}

export async function restoreSheet(
  trx: Db,
  eventId: string,
  { id, revision, before }: SheetUndo,
): Promise<void> {
  const current = await takeSheet(trx, eventId, id);
  if (current?.revision !== revision) throw new Refusal('stale', STALE_MESSAGE);
  if (before) await trx.insertInto('importedSheets').values(before).execute();
}
