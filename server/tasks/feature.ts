import { canTick } from '../../utils/access/access';
import { Refusal } from '../../utils/model/errors';
import { taskStatusSchema } from '../../utils/model/recordSchemas';
import { dueAtOf, typedDue } from '../../utils/tasks/due';
import { findVisible } from '../book/admit';
import type { Draft } from '../book/Draft';
import type { Feature } from '../context';
import { statusSetBy } from './taskRules';

/** A due date without a time is a date and not an instant, so it follows the event into a new zone. */
function keepDueDates(draft: Draft): void {
  const [change] = draft.changesOf('event');
  const [from, to] = [change?.before?.timeZone, change?.after?.timeZone];
  if (!from || !to || from === to) return;
  for (const task of draft.list('tasks')) {
    const due = typedDue(task.dueAt, from);
    if (due.dueDay && !due.dueTime) draft.put('tasks', { ...task, dueAt: dueAtOf(due, to) });
  }
}

export const tasksFeature: Feature = (api, { books }) => {
  books.observe(keepDueDates);

  api.change(
    'PUT /api/events/:eventId/tasks/:id/status',
    { summary: 'Tick or untick a task', needs: ['tasks', 'view'], body: taskStatusSchema },
    ({ draft, me, userId, param, body: { status, statusAt, tickedAt } }) => {
      const task = findVisible(draft, me, 'tasks', param('id'));
      if (!canTick(me, task))
        throw new Refusal('not_allowed', 'You can only tick the tasks that are assigned to you');
      if (task.status === status) return task;
      if (statusAt !== undefined && statusAt !== task.statusAt && task.statusBy !== userId) {
        const name = draft.memberOf(task.statusBy ?? '')?.displayName ?? 'Someone else';
        throw new Refusal(
          'stale',
          `${name} ${task.status === 'done' ? 'ticked' : 'reopened'} it in the meantime`,
        );
      }
      // A device's clock can be far out.
      const isPossible = tickedAt !== undefined && tickedAt >= task.createdAt && tickedAt <= draft.nowIso;
      return draft.put('tasks', {
        ...task,
        ...statusSetBy(userId, status, draft.nowIso, isPossible ? tickedAt : undefined),
      });
    },
  );
};
