import { array, object, type InferType } from 'yup';
import {
  rememberedColumnSchema,
  rememberedRowSchema,
  sheetSchema,
  type SheetInput,
} from '../../utils/import/match/memory';
import { isRefusal, Refusal, STALE_MESSAGE } from '../../utils/model/errors';
import { id } from '../../utils/model/fields';
import { LIMITS } from '../../utils/model/limits';
import { parseInput, rowParser } from '../../utils/model/parseInput';
import { momentSchema } from '../../utils/model/recordSchemas';
import type { Moment, ReminderChoice } from '../../utils/model/records';
import { count } from '../../utils/words';
import { activeMember } from '../book/admit';
import type { Draft } from '../book/Draft';
import { checkRoom, createRecord, deleteRecord, updateRecord } from '../sections/records';
import { changeSchema, creationSchema } from '../sections/schemas';
import type { Writer } from '../sections/SectionRules';
import type { SheetUndo } from './sheets';

/** `applyBatch` counts the three lists together, and only then looks at their entries. */
const entries = (label: string) =>
  array().label(label).strict().typeError(`${label} must be a list`).nonNullable(`${label} must be a list`);

export const batchSchema = object({
  batchId: id('batchId'),
  create: entries('create'),
  update: entries('update'),
  delete: entries('delete'),
  /** From an import: the file as it was read, for the next import to compare with. */
  sheet: sheetSchema.label('sheet').typeError('sheet must be an object').default(undefined).optional(),
});

const newMoment = creationSchema(momentSchema);
const requiredId = { id: id('id').required('id is required') };
const changedMoment = changeSchema(momentSchema).shape(requiredId);
const deletedMoment = object(requiredId);

function each<T>(name: string, items: unknown[], apply: (item: unknown) => T): T[] {
  return items.map((item, index) => {
    try {
      return apply(item);
    } catch (error) {
      throw isRefusal(error, 'invalid')
        ? new Refusal('invalid', `${name}[${index}]: ${error.message}`, error.field)
        : error;
    }
  });
}

export function sheetOf({ sheet }: InferType<typeof batchSchema>): SheetInput | undefined {
  return (
    sheet && {
      ...sheet,
      columns: each('sheet.columns', sheet.columns, rowParser(rememberedColumnSchema)),
      rows: each('sheet.rows', sheet.rows, rowParser(rememberedRowSchema)),
    }
  );
}

export function applyBatch(writer: Writer, batch: InferType<typeof batchSchema>): void {
  const { create = [], update = [], delete: remove = [] } = batch;
  if (create.length + update.length + remove.length > LIMITS.batchChanges) {
    throw new Refusal('too_large', `A batch can have at most ${count(LIMITS.batchChanges, 'change')}`);
  }
  const [parseChange, parseNew] = [rowParser(changedMoment), rowParser(newMoment)];
  each('delete', remove, (item) =>
    deleteRecord(writer, 'moments', parseInput(deletedMoment, { id: item }).id),
  );
  each('update', update, (item) => {
    const fields = parseChange(item);
    updateRecord(writer, 'moments', fields.id, fields);
  });
  each('create', create, (item) => createRecord(writer, 'moments', parseNew(item)));
}

export interface Undo {
  /** Each moment's id, how it was (null if new), and the `updatedAt` that the batch left (null if deleted). */
  moments: [string, Moment | null, string | null][];
  /** People's own reminders that went with a deleted moment. */
  reminders: ReminderChoice[];
  sheet?: SheetUndo;
}

export const undoOf = (draft: Draft): Undo => ({
  moments: draft
    .changesOf('moments')
    .map((change) => [change.id, change.before ?? null, change.after?.updatedAt ?? null]),
  reminders: draft.changesOf('reminders').flatMap(({ before, after }) => (before && !after ? [before] : [])),
});

export function applyUndo(draft: Draft, undo: Undo): void {
  for (const [momentId, before, leftAt] of undo.moments) {
    if ((draft.get('moments', momentId)?.updatedAt ?? null) !== leftAt)
      throw new Refusal('stale', STALE_MESSAGE);
    if (!before) {
      draft.remove('moments', momentId);
      continue;
    }
    // A venue or a person may have gone while the moment was deleted.
    draft.put('moments', {
      ...before,
      venueId: draft.get('venues', before.venueId ?? '')?.id ?? null,
      assigneeIds: before.assigneeIds.filter((userId) => activeMember(draft, userId)),
      visibleMemberIds: before.visibleMemberIds.filter(
        (memberId) => (draft.get('members', memberId)?.status ?? 'removed') !== 'removed',
      ),
    });
  }
  checkRoom(draft, 'moments', 0);
  for (const choice of undo.reminders) if (activeMember(draft, choice.userId)) draft.put('reminders', choice);
}
