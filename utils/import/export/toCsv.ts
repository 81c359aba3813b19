import Papa from 'papaparse';
import type { Moment } from '../../model/records';
import { toIso, toMs } from '../../time/days';
import { fromWall, toWall } from '../../time/zone';
import { byStart } from '../../timeline/order';
import type { Timeline } from '../match/incoming';
import { guardFormula } from '../sheet/formulaGuard';

const HEADER = 'title,date,start,end,key,end date,all day,venue,track,note,reminder,id'.split(',');

/** The date and the clock. The second pass of a repeated hour states its offset, or it would read as the first. */
function writeTime(instant: string, zone: string): [string, string] {
  const wall = toWall(instant, zone);
  const clock = toIso(wall).slice(11, 19).replace(/:00$/, '');
  const offset = wall - toMs(instant);
  const suffix = ` UTC${offset < 0 ? '-' : '+'}${toIso(Math.abs(offset)).slice(11, 16)}`;
  return [toIso(wall).slice(0, 10), fromWall(wall, zone) === toMs(instant) ? clock : clock + suffix];
}

/** In the event's zone, with the byte-order mark that tells Excel it is UTF-8. */
export function toCsv({ event, moments, venues }: Timeline): string {
  const yesOrNo = (flag: boolean) => (flag ? 'yes' : 'no');
  const toCells = (moment: Moment) => {
    const [date, start] = writeTime(moment.startsAt, event.timeZone);
    const [endDate, end] = moment.endsAt ? writeTime(moment.endsAt, event.timeZone) : ['', ''];
    // Left blank on the same day, so that changing a row's date takes its end along.
    const laterDate = endDate === date && end >= start ? '' : endDate;
    const prose = [venues[moment.venueId ?? '']?.name, moment.track, moment.note].map((text) =>
      guardFormula(text ?? ''),
    );
    const when = [date, start, end, yesOrNo(moment.isKey), laterDate, yesOrNo(moment.allDay)];
    return [guardFormula(moment.title), ...when, ...prose, moment.remindMinutesBefore, moment.id];
  };
  const rows = Object.values(moments).sort(byStart).map(toCells);
  // Quoted, so that a spreadsheet which splits at semicolons or tabs finds no formula inside a cell.
  const quotes = (cell: unknown) => /[;\t]/.test(String(cell));
  return `\ufeff${Papa.unparse([HEADER, ...rows], { quotes })}\r\n`;
}
