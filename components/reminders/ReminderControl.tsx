import type { Moment } from '../../utils/model/records';

export function ReminderControl(_props: { moment: Moment }) {
  return null;
}
