import { formatDay } from '../time/format';
import { clockIn, dayIn, productionDay } from '../time/zone';
import { timelineDay } from '../timeline/order';
import { count, listOf } from '../words';
import { timesDiffer, type Placement } from './baseline';
import { latestOf, type MomentChange } from './summarise';

export interface Setting {
  zone: string;
  now: number;
  /** Undefined for someone who cannot see venues. */
  venueName: ((id: string | null) => string | undefined) | undefined;
}

/** One thing that differs, such as "until 19:00 19:15". */
export interface Difference {
  lead?: string;
  old?: string;
  fresh?: string;
}

const shortDay = (instant: string, zone: string) => formatDay(dayIn(instant, zone), 'EEE d MMM');

function startText({ startsAt, allDay }: Placement, zone: string, withDay: boolean): string {
  const clock = allDay ? 'all day' : clockIn(startsAt, zone);
  return withDay ? `${shortDay(startsAt, zone)} ${clock}` : clock;
}

const isAnotherDay = (placement: Placement, { zone, now }: Setting) =>
  timelineDay(placement, zone) !== productionDay(now, zone);

const lengthOf = ({ startsAt, endsAt }: Placement) => endsAt && Date.parse(endsAt) - Date.parse(startsAt);

function endText({ startsAt, endsAt, allDay }: Placement, zone: string): string {
  if (!endsAt) return 'open end';
  if (allDay) return formatDay(dayIn(Date.parse(endsAt) - 1, zone), 'EEE d MMM');
  const isSameDay = productionDay(endsAt, zone) === productionDay(startsAt, zone);
  return isSameDay ? clockIn(endsAt, zone) : `${shortDay(endsAt, zone)} ${clockIn(endsAt, zone)}`;
}

function timeDifferences(was: Placement, moment: Placement, setting: Setting): Difference[] {
  const { zone } = setting;
  const changesDay = timelineDay(was, zone) !== timelineDay(moment, zone);
  const lead = !changesDay && isAnotherDay(moment, setting) ? shortDay(moment.startsAt, zone) : undefined;
  const end = { old: endText(was, zone), fresh: endText(moment, zone) };
  if (was.startsAt === moment.startsAt && was.allDay === moment.allDay)
    return [{ lead: lead ? `${lead} until` : 'until', ...end }];
  const start = { lead, old: startText(was, zone, changesDay), fresh: startText(moment, zone, changesDay) };
  const endIsImplied = lengthOf(was) === lengthOf(moment) || end.old === end.fresh;
  return endIsImplied || was.allDay !== moment.allDay ? [start] : [start, { lead: 'until', ...end }];
}

export function differencesOf(change: MomentChange, setting: Setting): Difference[] {
  const { was, moment } = change;
  if (!was || !moment) {
    const placement = latestOf(change);
    const when = startText(placement, setting.zone, isAnotherDay(placement, setting));
    return [moment ? { lead: 'new,', fresh: when } : { old: when, fresh: 'removed' }];
  }
  const differences = timesDiffer(was, moment) ? timeDifferences(was, moment, setting) : [];
  if (setting.venueName && was.venueId !== moment.venueId) {
    const fresh = setting.venueName(moment.venueId) ?? 'no venue';
    differences.push({ old: was.venueName ?? undefined, fresh });
  }
  return differences;
}

/** "Dinner: 19:15 (was 19:00)", where nothing can be struck through: in a push, and for a screen reader. */
export function changeInWords(change: MomentChange, setting: Setting): string {
  const parts = differencesOf(change, setting).map(({ lead, old, fresh }) =>
    [lead, fresh, old && `(was ${old})`].filter(Boolean).join(' '),
  );
  return `${latestOf(change).title}: ${parts.join(', ')}`;
}

/** For a moment's row: "was 19:00". */
export function wasLabel(was: Placement & { venueName?: string | null }, moment: Placement, zone: string) {
  if (was.startsAt !== moment.startsAt || was.allDay !== moment.allDay)
    return `was ${startText(was, zone, timelineDay(was, zone) !== timelineDay(moment, zone))}`;
  if (was.endsAt !== moment.endsAt) return was.endsAt ? `was until ${endText(was, zone)}` : 'had no end';
  return was.venueName && was.venueId !== moment.venueId ? `was at ${was.venueName}` : undefined;
}

/** "2 of your times changed", "300 moments added", "3 moments changed and 1 removed". */
export function headlineOf(changes: readonly MomentChange[]): string {
  const mine = changes.filter(({ isMine }) => isMine);
  if (mine.length > 0) {
    const areTimes = mine.every(({ was, moment }) => was && moment && timesDiffer(was, moment));
    const others = changes.length - mine.length;
    const rest = others > 0 ? `, and ${count(others, 'other')}` : '';
    return `${mine.length.toLocaleString('en')} of your ${areTimes ? 'times' : 'moments'} changed${rest}`;
  }
  const amounts = Object.entries({
    changed: changes.filter(({ was, moment }) => was && moment).length,
    added: changes.filter(({ was }) => !was).length,
    removed: changes.filter(({ moment }) => !moment).length,
  }).filter(([, amount]) => amount > 0);
  return listOf(
    amounts.map(
      ([verb, amount], index) =>
        `${index === 0 ? count(amount, 'moment') : amount.toLocaleString('en')} ${verb}`,
    ),
  );
}
