import { Refusal } from '../../utils/model/errors';
import { lockOwnUser, lockUser } from '../accounts/users';
import { inChunks } from '../database/inChunks';
import type { Database } from '../database/openDatabase';
import type { Db } from '../database/tables';
import type { Draft } from './Draft';
import type { Entry } from './EventBook';

/** Raises the revision only from the one that the draft was made on. This is what orders all writers. */
async function claimRevision(trx: Db, draft: Draft): Promise<boolean> {
  const { ownerId, inviteCode } = draft.event;
  const row = { revision: draft.revision, inviteCode };
  // Not `draft.base.revision`: the cached book moves on whenever this process hears of another's write.
  const from = draft.revision - 1;
  if (from === 0) {
    await lockOwnUser(trx, ownerId);
    await trx
      .insertInto('events')
      .values({ id: draft.eventId, epoch: draft.base.epoch, ownerId, ...row })
      .execute();
    return true;
  }
  const { numUpdatedRows } = await trx
    .updateTable('events')
    .set(draft.event === draft.base.event ? { revision: draft.revision } : row)
    .where('id', '=', draft.eventId)
    .where('revision', '=', from)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;
  const changesOwner = draft.changesOf('event').some(({ before }) => before?.ownerId !== ownerId);
  if (changesOwner) await handOver(trx, draft.eventId, ownerId);
  return true;
}

/** A deleted account is a member until its job has reached this event. Events are locked before accounts. */
async function handOver(trx: Db, eventId: string, ownerId: string): Promise<void> {
  if (!(await lockUser(trx, ownerId)))
    throw new Refusal('not_found', 'This person is no longer in the event');
  await trx.updateTable('events').set({ ownerId }).where('id', '=', eventId).execute();
}

async function saveRecords(trx: Db, eventId: string, entries: Entry[]): Promise<void> {
  for (const chunk of inChunks(entries)) {
    await trx
      .insertInto('records')
      .values(chunk.map(({ kind, id, revision, json }) => ({ eventId, kind, id, revision, data: json })))
      .onConflict((conflict) =>
        conflict.columns(['eventId', 'kind', 'id']).doUpdateSet((eb) => ({
          revision: eb.ref('excluded.revision'),
          data: eb.ref('excluded.data'),
        })),
      )
      .execute();
  }
}

async function indexMembers(trx: Db, draft: Draft): Promise<void> {
  for (const changes of inChunks(draft.changesOf('members'))) {
    await trx
      .deleteFrom('memberships')
      .where(
        'id',
        'in',
        changes.map(({ id }) => id),
      )
      .execute();
    const rows = changes.flatMap(({ after }) => {
      if (!after) return [];
      const { id, eventId, userId, status, invitedEmail, invitation } = after;
      return [{ id, eventId, userId, status, invitedEmail, invitation }];
    });
    if (rows.length > 0) await trx.insertInto('memberships').values(rows).execute();
  }
}

/** Writes a draft in one transaction. Null means that someone else wrote first, and nothing was written. */
export function commit(database: Database, draft: Draft): Promise<Entry[] | null> {
  const entries = draft.changes.map(({ kind, id, after }): Entry => ({
    kind,
    id,
    revision: draft.revision,
    record: after ?? null,
    json: after ? JSON.stringify(after) : null,
  }));
  return database.transaction(async (trx) => {
    if (!(await claimRevision(trx, draft))) return null;
    await saveRecords(trx, draft.eventId, entries);
    await indexMembers(trx, draft);
    for (const effect of draft.effects) await effect(trx);
    if (draft.deletesEvent) await trx.deleteFrom('events').where('id', '=', draft.eventId).execute();
    return entries;
  });
}
