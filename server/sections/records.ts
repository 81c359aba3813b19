import { randomUUID } from 'node:crypto';
import type { SectionKind } from '../../utils/model/book';
import { Refusal } from '../../utils/model/errors';
import { LIMITS } from '../../utils/model/limits';
import type { Audience } from '../../utils/model/records';
import { count } from '../../utils/words';
import { checkFresh, findVisible } from '../book/admit';
import type { Draft } from '../book/Draft';
import type { Stored } from '../book/EventBook';
import { contactRules } from '../contacts/contactRules';
import { documentRules, folderRules } from '../documents/rules';
import { taskRules } from '../tasks/taskRules';
import { momentRules } from '../timeline/momentRules';
import { venueRules } from '../venues/venueRules';
import { settleAssignees, settleAudience } from './references';
import type { SectionRules, Unsaved, Writer } from './SectionRules';

const RULES: { [K in SectionKind]: SectionRules<K> } = {
  contacts: contactRules,
  venues: venueRules,
  folders: folderRules,
  documents: documentRules,
  moments: momentRules,
  tasks: taskRules,
};

/** Fields that have passed the kind's schema. The caller has checked that the member may edit the section. */
type Fields = { id?: string } & Record<string, unknown>;

function save<K extends SectionKind>(writer: Writer, kind: K, fields: object, before?: Stored[K]): Stored[K] {
  let settled = fields;
  if ('visibleRoles' in settled)
    settled = settleAudience(settled as Audience, before as Audience | undefined, writer);
  if ('assigneeIds' in settled) settled = settleAssignees(settled as { assigneeIds: string[] }, writer);
  const record = settled as Unsaved<K>;
  return writer.draft.put(kind, RULES[kind].settle?.(record, before, writer) ?? record);
}

const find = <K extends SectionKind>({ draft, me }: Writer, kind: K, id: string) =>
  findVisible(draft, me, kind, id) as Stored[K];

export function checkRoom(draft: Draft, kind: SectionKind, more: number): void {
  if (draft.count(kind) + more <= LIMITS.recordsPerSection) return;
  throw new Refusal('too_large', `An event can have at most ${count(LIMITS.recordsPerSection, kind, kind)}`);
}

/** With an id that was used before, this is a repeat: it finds that record, and never revives a deleted one. */
export function createRecord<K extends SectionKind>(writer: Writer, kind: K, fields: Fields): Stored[K] {
  const { draft } = writer;
  if (fields.id && draft.hasUsed(kind, fields.id)) return find(writer, kind, fields.id);
  checkRoom(draft, kind, 1);
  return save(writer, kind, {
    id: fields.id ?? randomUUID(),
    eventId: draft.eventId,
    ...RULES[kind].defaults(writer),
    ...fields,
  });
}

export function updateRecord<K extends SectionKind>(
  writer: Writer,
  kind: K,
  id: string,
  fields: Fields,
): Stored[K] {
  const before = find(writer, kind, id);
  checkFresh(before, fields.updatedAt as string);
  return save(writer, kind, { ...before, ...RULES[kind].outdatedBy?.(fields, before), ...fields }, before);
}

export function deleteRecord<K extends SectionKind>(writer: Writer, kind: K, id: string): void {
  const record = find(writer, kind, id);
  RULES[kind].beforeDelete?.(record, writer);
  writer.draft.remove(kind, id);
}
