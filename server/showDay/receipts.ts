import { seesMoment, type Viewer } from '../../utils/access/access';
import { parseCursor } from '../../utils/book/cursor';
import type { Membership } from '../../utils/model/people';
import type { Moment } from '../../utils/model/records';
import type { Draft } from '../book/Draft';
import type { EventBook } from '../book/EventBook';
import type { Db } from '../database/tables';
import type { ReceiptRow } from './tables';

const NOTHING = { joined: 0, viewSince: 0, confirmed: 0, confirmedAt: 0, stored: 0, storedAt: 0, epoch: '' };

const keyOf = ({ eventId, id }: Membership) => ({ eventId, memberId: id });

const blankFor = (member: Membership): ReceiptRow => ({ ...keyOf(member), ...NOTHING });

export const hasTimeline = (member: Membership | undefined): boolean =>
  member?.status === 'active' && member.perms.timeline !== 'none';

export const momentsSeenBy =
  (member: Viewer, book: EventBook) =>
  (id: string): Moment | undefined => {
    const moment = book.get('moments', id);
    return moment && seesMoment(member, moment) ? moment : undefined;
  };

/** Zero for a cursor that is not of this history, as after a restore. */
export function revisionIn(book: EventBook, cursor: string | null): number {
  const position = parseCursor(cursor);
  return position?.epoch === book.epoch && position.revision <= book.revision ? position.revision : 0;
}

const upsert = (db: Db, member: Membership, fields: Partial<ReceiptRow>) =>
  db.insertInto('receipts').values({ ...blankFor(member), ...fields });

/** Starts a newcomer with nothing to confirm, and forgets what a device held under another role. */
export function followMembers(draft: Draft): void {
  const { revision } = draft;
  for (const { before, after } of draft.changesOf('members')) {
    if (after && hasTimeline(after)) {
      const isNew = !hasTimeline(before);
      if (!isNew && before?.role === after.role && before.perms.timeline === after.perms.timeline) continue;
      const fields = { viewSince: revision, stored: 0, ...(isNew && { joined: revision }) };
      draft.effect((trx) =>
        upsert(trx, after, fields)
          .onConflict((conflict) => conflict.columns(['eventId', 'memberId']).doUpdateSet(fields))
          .execute(),
      );
    } else if (before && hasTimeline(before)) {
      draft.effect((trx) =>
        trx
          .deleteFrom('receipts')
          .where((eb) => eb.and(keyOf(before)))
          .execute(),
      );
    }
  }
}

export async function receiptOf(db: Db, member: Membership): Promise<ReceiptRow> {
  const row = await db
    .selectFrom('receipts')
    .selectAll()
    .where((eb) => eb.and(keyOf(member)))
    .executeTakeFirst();
  return row ?? blankFor(member);
}

export async function receiptsOf(db: Db, eventId: string): Promise<(member: Membership) => ReceiptRow> {
  const rows = await db.selectFrom('receipts').selectAll().where('eventId', '=', eventId).execute();
  const byMember = new Map(rows.map((row) => [row.memberId, row]));
  return (member) => byMember.get(member.id) ?? blankFor(member);
}

/** Only ever moves forward, since a person's devices report in any order. */
export const noteStored = (
  db: Db,
  member: Membership,
  fields: Pick<ReceiptRow, 'stored' | 'storedAt' | 'epoch'>,
): Promise<unknown> =>
  upsert(db, member, fields)
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'memberId'])
        .doUpdateSet(fields)
        .where('receipts.viewSince', '<=', fields.stored)
        .where((eb) => eb('receipts.stored', '<', fields.stored).or('receipts.epoch', '!=', fields.epoch)),
    )
    .execute();

export const noteConfirmed = (
  db: Db,
  member: Membership,
  fields: Pick<ReceiptRow, 'confirmed' | 'confirmedAt'>,
): Promise<unknown> =>
  upsert(db, member, fields)
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'memberId'])
        .doUpdateSet(fields)
        .where('receipts.confirmed', '<', fields.confirmed),
    )
    .execute();
