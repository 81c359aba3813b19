import type { EventDays } from '../../time/eventDays';
import { DATE_ORDERS, type DateOrder } from './fields';
import type { DateReadings } from './parseDate';

export const isEventDay = (day: string | null | undefined, event: EventDays): day is string =>
  day != null && day >= event.firstDay && day <= event.lastDay;

/** The order that the sheet's own dates or else the event's dates prove, or null when neither does. */
export function findDateOrder(dates: DateReadings[], event: EventDays): DateOrder | null {
  const differing = dates.filter((date) => date['day-first'] !== date['month-first']);
  const plain = differing.filter((date) => !date['day-first'] || !date['month-first']);
  const proven = DATE_ORDERS.filter((order) => plain.some((date) => date[order]));
  if (differing.length === 0) return 'day-first';
  if (proven.length === 1) return proven[0] ?? null;

  const within = (order: DateOrder) => differing.filter((date) => isEventDay(date[order], event)).length;
  const [dayFirst, monthFirst] = [within('day-first'), within('month-first')];
  const isClear = Math.min(dayFirst, monthFirst) === 0 || Math.max(dayFirst, monthFirst) === differing.length;
  if (dayFirst === monthFirst || !isClear) return null;
  return dayFirst > monthFirst ? 'day-first' : 'month-first';
}
