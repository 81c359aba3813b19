import type { Moment } from '../../model/records';
import { SECOND, toIso, toMs } from '../../time/days';
import { dayIn, endOfDay } from '../../time/zone';
import { tidyCell } from '../sheet/table';
import { plainName, type Incoming, type Stated, type Timeline } from './incoming';
import { digest, type RememberedRow } from './memory';

export interface Merge {
  changes: Partial<Stated>;
  /** A change lands on something that was also edited in the app since the last import. */
  overwrites: boolean;
}

type Times = Pick<Stated, 'startsAt' | 'endsAt' | 'allDay'>;

const DETAILS = ['title', 'isKey', 'remindMinutesBefore', 'venueId', 'track', 'note'] as const;

/** Files hold whole seconds. */
const seconds = (instant: string | null) => instant && Math.floor(toMs(instant) / SECOND);
const isSameTime = (a: string | null, b: string | null) => seconds(a) === seconds(b);
const tidyText = (text: string) => tidyCell(text.replace(/\r\n?/g, '\n'));

/** The fields as a sheet's memory holds them. */
export const asRemembered = (fields: Stated): Stated => ({
  ...fields,
  note: fields.note && digest(tidyText(fields.note)),
});

function mergeTimes(file: Times, was: Times, moment: Moment, zone: string): Partial<Times> {
  const endOf = (it: Times) =>
    it.endsAt ?? (it.allDay ? toIso(endOfDay(dayIn(it.startsAt, zone), zone)) : null);
  const hasMoved = !isSameTime(file.startsAt, was.startsAt) || file.allDay !== was.allDay;
  const hasNewEnd = !isSameTime(endOf(file), endOf(was));
  if (!hasMoved && !hasNewEnd) return {};

  let next: Times = file;
  // A new end alone leaves a start that was moved in the app, unless it would then come first.
  if (!hasMoved && (file.endsAt === null || file.endsAt > moment.startsAt))
    next = { ...moment, endsAt: file.endsAt };
  // A moment whose end was set in the app keeps its length.
  if (!hasNewEnd && file.endsAt === null && moment.endsAt)
    next = { ...file, endsAt: toIso(toMs(file.startsAt) + toMs(moment.endsAt) - toMs(moment.startsAt)) };
  return {
    ...(!isSameTime(next.startsAt, moment.startsAt) && { startsAt: next.startsAt }),
    ...(!isSameTime(endOf(next), endOf(moment)) && { endsAt: next.endsAt }),
    ...(next.allDay !== moment.allDay && { allDay: next.allDay }),
  };
}

/** Three ways: only what the file changed since `was` reaches the moment, so edits in the app stay. */
export function mergeRow(
  { fields, momentId }: Incoming,
  was: RememberedRow | undefined,
  moment: Moment,
  { event, venues }: Timeline,
): Merge {
  // Only an export is known to mean "none" by a blank that it has not stated before.
  const keepsEnd = !momentId && fields.endsAt === null;
  const changes: Partial<Stated> = mergeTimes(
    fields,
    was ?? { ...moment, ...(keepsEnd && { endsAt: null }) },
    moment,
    event.timeZone,
  );
  let overwrites = (['startsAt', 'endsAt'] as const).some(
    (name) => was?.[name] && name in changes && !isSameTime(was[name], moment[name]),
  );

  const [file, current] = [asRemembered(fields), asRemembered(moment)];
  for (const name of DETAILS) {
    const comparable = (value: string | number | boolean | null | undefined) => {
      if (typeof value !== 'string') return value;
      return name === 'venueId' ? plainName(venues[value]?.name ?? value) : tidyText(value);
    };
    const [stated, earlier, present] = [file[name], was?.[name], current[name]].map(comparable);
    const isNewBlank = earlier === undefined && !momentId && (stated === null || stated === false);
    if (stated === undefined || stated === earlier || stated === present || isNewBlank) continue;
    Object.assign(changes, { [name]: fields[name] });
    overwrites ||= earlier !== undefined && earlier !== present;
  }
  return { changes, overwrites };
}
