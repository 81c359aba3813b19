import { panesOf, type PaneKey } from '../access/panes';
import type { Book } from '../model/book';

export const momentPath = (eventId: string, momentId: string): string =>
  `/events/${eventId}/timeline/moment/${momentId}`;

export const taskPath = (eventId: string, taskId: string): string =>
  `/events/${eventId}/tasks/task/${taskId}`;

/** Whether the screen that a notification opens is one that this book has. */
export function leadsIntoBook(path: string, book: Book): boolean {
  const [, , eventId, pane, sheet, id = ''] = path.split('/');
  if (eventId !== book.event.id || (pane && !panesOf(book.me).includes(pane as PaneKey))) return false;
  if (sheet === 'moment') return id in book.moments;
  return sheet !== 'task' || id in book.tasks;
}
