import type { Moment, Task } from '../model/records';

export type DueTask = Task & { dueAt: string };

/** One person's own moments, and their open tasks that fall due. */
export function scheduleOf(userId: string | null, moments: readonly Moment[], tasks: readonly Task[]) {
  const isTheirs = ({ assigneeIds }: Moment | Task) => userId !== null && assigneeIds.includes(userId);
  return {
    moments: moments.filter(isTheirs),
    tasks: tasks.filter(
      (task): task is DueTask => isTheirs(task) && task.status === 'open' && task.dueAt !== null,
    ),
  };
}
