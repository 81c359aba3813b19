import { Refusal } from '../../utils/model/errors';
import type { SectionRules } from '../sections/SectionRules';

export const taskRules: SectionRules<'tasks'> = {
  defaults: ({ draft, me }) => ({
    note: null,
    dueAt: null,
    assigneeIds: [],
    status: 'open',
    doneBy: null,
    doneAt: null,
    statusBy: null,
    statusAt: null,
    createdBy: me.userId as string,
    createdAt: draft.nowIso,
  }),
  settle(task, before, { draft }) {
    // Someone who loses Tasks keeps theirs, so that a slip in the permission grid loses nothing.
    for (const userId of task.assigneeIds.filter((id) => !before?.assigneeIds.includes(id))) {
      const member = draft.memberOf(userId);
      if (member?.perms.tasks === 'none') {
        throw new Refusal(
          'invalid',
          `${member.displayName} cannot be assigned: they do not have Tasks`,
          'assigneeIds',
        );
      }
    }
    return task;
  },
};
