import { Refusal } from '../../utils/model/errors';
import type { Task } from '../../utils/model/records';
import { ticked } from '../../utils/tasks/ticks';
import type { SectionRules } from '../sections/SectionRules';

/** The status, with who set it and when. */
export const statusSetBy = (userId: string | null, status: Task['status'], at: string, tickedAt = at) => ({
  ...ticked(status, userId, tickedAt),
  statusBy: userId,
  statusAt: at,
});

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
  settle(task, before, { draft, me }) {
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
    const isTicked = task.status !== (before?.status ?? 'open');
    return isTicked ? { ...task, ...statusSetBy(me.userId, task.status, draft.nowIso) } : task;
  },
};
