import { mixed, object, type InferType } from 'yup';
import { isRefusal, Refusal, STALE_MESSAGE } from '../../utils/model/errors';
import { id, list } from '../../utils/model/fields';
import { LIMITS } from '../../utils/model/limits';
import { parseInput } from '../../utils/model/parseInput';
import { momentSchema } from '../../utils/model/recordSchemas';
import type { Moment, ReminderChoice } from '../../utils/model/records';
import { count } from '../../utils/words';
import { activeMember } from '../book/admit';
import type { Draft } from '../book/Draft';
import { createRecord, deleteRecord, updateRecord } from '../sections/records';
import { changeSchema, creationSchema } from '../sections/schemas';
import type { Writer } from '../sections/SectionRules';

const entries = (label: string) => list(label, mixed(), LIMITS.batchChanges);

export const batchSchema = object({
  batchId: id('batchId'),
  create: entries('create'),
  update: entries('update'),
  delete: entries('delete'),
});

const newMoment = creationSchema(momentSchema);
const requiredId = { id: id('id').required('id is required') };
const changedMoment = changeSchema(momentSchema).shape(requiredId);
const deletedMoment = object(requiredId);

function each(name: string, items: unknown[], apply: (item: unknown) => void): void {
  items.forEach((item, index) => {
    try {
      apply(item);
    } catch (error) {
      throw isRefusal(error, 'invalid')
        ? new Refusal('invalid', `${name}[${index}]: ${error.message}`, error.field)
        : error;
    }
  });
}

export function applyBatch(writer: Writer, batch: InferType<typeof batchSchema>): void {
  const { create = [], update = [], delete: remove = [] } = batch;
  if (create.length + update.length + remove.length > LIMITS.batchChanges) {
    throw new Refusal('too_large', `A batch can have at most ${count(LIMITS.batchChanges, 'change')}`);
  }
  each('delete', remove, (item) =>
    deleteRecord(writer, 'moments', parseInput(deletedMoment, { id: item }).id),
  );
  each('update', update, (item) => {
    const fields = parseInput(changedMoment, item);
    updateRecord(writer, 'moments', fields.id, fields);
  });
  each('create', create, (item) => createRecord(writer, 'moments', parseInput(newMoment, item)));
}

export interface Undo {
  /** Each moment's id, how it was (null if new), and the `updatedAt` that the batch left (null if deleted). */
  moments: [string, Moment | null, string | null][];
  /** People's own reminders that went with a deleted moment. */
  reminders: ReminderChoice[];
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
  for (const choice of undo.reminders) if (activeMember(draft, choice.userId)) draft.put('reminders', choice);
}
