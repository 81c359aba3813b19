import { isInAudience } from '../../utils/access/access';
import { withAuthor } from '../../utils/access/audience';
import { Refusal } from '../../utils/model/errors';
import type { Audience } from '../../utils/model/records';
import { activeMember } from '../book/admit';
import type { Draft } from '../book/Draft';
import type { Writer } from './SectionRules';

const unique = <T>(values: T[]): T[] => (values.length < 2 ? values : [...new Set(values)]);

export function settleAudience<T extends Audience>(
  record: T,
  before: T | undefined,
  { draft, me }: Writer,
): T {
  const isMember = (id: string) => (draft.get('members', id)?.status ?? 'removed') !== 'removed';
  if (!record.visibleMemberIds.every(isMember)) {
    throw new Refusal('invalid', 'Visible people must be members of this event', 'visibleMemberIds');
  }
  const settled = {
    ...record,
    visibleRoles: unique(record.visibleRoles),
    visibleMemberIds: unique(record.visibleMemberIds),
  };
  // Someone who sees a moment only as an editor must lose it with that permission.
  return before && !isInAudience(me, before) ? settled : withAuthor(settled, me);
}

/** Takes some memberships out of every audience that names them, and puts `replacements` in their place. */
export function replaceInAudiences(
  draft: Draft,
  isNamed: (memberId: string) => boolean,
  replacements: string[],
): void {
  for (const kind of ['contacts', 'documents', 'moments'] as const) {
    for (const record of draft.list(kind)) {
      if (!record.visibleMemberIds.some(isNamed)) continue;
      const others = record.visibleMemberIds.filter((id) => !isNamed(id));
      draft.put(kind, { ...record, visibleMemberIds: unique([...others, ...replacements]) } as typeof record);
    }
  }
}

export function settleAssignees<T extends { assigneeIds: string[] }>(record: T, { draft }: Writer): T {
  if (!record.assigneeIds.every((userId) => activeMember(draft, userId))) {
    throw new Refusal('invalid', 'Assignees must be members of this event', 'assigneeIds');
  }
  return { ...record, assigneeIds: unique(record.assigneeIds) };
}

const deletedIds = (draft: Draft, kind: 'venues' | 'moments'): Set<string> =>
  new Set(draft.changesOf(kind).flatMap(({ id, after }) => (after ? [] : [id])));

function forgetFormerMembers(draft: Draft): void {
  const gone = new Set(
    draft.changesOf('members').flatMap(({ before, after }) => {
      const ended = before && before.status !== 'removed' && (after?.status ?? 'removed') === 'removed';
      return ended ? [before.id, before.userId] : [];
    }),
  );
  if (gone.size === 0) return;
  const without = (ids: string[]) => ids.filter((id) => !gone.has(id));
  const names = (ids: string[]) => ids.some((id) => gone.has(id));

  replaceInAudiences(draft, (id) => gone.has(id), []);
  for (const kind of ['moments', 'tasks'] as const) {
    for (const record of draft.list(kind)) {
      if (names(record.assigneeIds))
        draft.put(kind, { ...record, assigneeIds: without(record.assigneeIds) } as typeof record);
    }
  }
  for (const choice of draft.list('reminders'))
    if (gone.has(choice.userId)) draft.remove('reminders', choice.id);
}

/** Whatever a write deleted, nothing points at it afterwards. */
export function clearReferences(draft: Draft): void {
  forgetFormerMembers(draft);
  const venueIds = deletedIds(draft, 'venues');
  for (const moment of venueIds.size > 0 ? draft.list('moments') : []) {
    if (moment.venueId && venueIds.has(moment.venueId)) draft.put('moments', { ...moment, venueId: null });
  }
  const momentIds = deletedIds(draft, 'moments');
  for (const choice of momentIds.size > 0 ? draft.list('reminders') : []) {
    if (momentIds.has(choice.momentId)) draft.remove('reminders', choice.id);
  }
}
