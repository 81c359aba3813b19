export const momentPath = (eventId: string, momentId: string): string =>
  `/events/${eventId}/timeline/moment/${momentId}`;

export const taskPath = (eventId: string, taskId: string): string =>
  `/events/${eventId}/tasks/task/${taskId}`;
