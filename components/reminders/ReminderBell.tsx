import type { Moment } from '../../utils/model/records';

export function ReminderBell(_props: { moment: Moment }) {
  return null;
}
