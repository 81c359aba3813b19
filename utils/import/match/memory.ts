import { mixed, object, type InferType } from 'yup';
import {
  audience,
  choice,
  flag,
  id,
  instant,
  list,
  optionalText,
  text,
  wholeNumber,
} from '../../model/fields';
import { LIMITS } from '../../model/limits';
import { momentSchema } from '../../model/recordSchemas';
import { isDay } from '../../time/parse';
import { DATE_ORDERS, FIELDS } from '../sheet/fields';
import { MAX_COLUMNS } from '../sheet/table';

const DIGEST_LENGTH = 16;

/** What the file said of one moment when it was last imported. Keys and notes are kept as digests. */
export const rememberedRowSchema = momentSchema
  .pick(['title', 'startsAt', 'isKey', 'remindMinutesBefore', 'venueId', 'track'])
  .shape({
    /** The moment's. No such moment exists if the row was left out, or deleted in the app since. */
    id: id('id').required(),
    key: optionalText('key', DIGEST_LENGTH),
    endsAt: instant('End').nullable().defined(),
    allDay: flag('All day').required(),
    note: optionalText('Note', DIGEST_LENGTH),
    /** The moment is not this sheet's to remove. */
    kept: flag('kept'),
    /** Gone from the file, but not removed, since a row that could not be read might have been it. */
    heldBack: flag('heldBack'),
  });

export type RememberedRow = InferType<typeof rememberedRowSchema>;

export const rememberedColumnSchema = object({
  name: text('Column', 200),
  field: choice('Field', FIELDS).nullable().defined(),
});

/** The entries of `rows` and `columns` have schemas of their own, above. */
export const sheetSchema = object({
  id: id('Sheet id').required(),
  name: text('Sheet name', 255),
  worksheet: optionalText('Worksheet', 255).defined(),
  dateOrder: choice('Date order', DATE_ORDERS).nullable().defined(),
  firstDay: optionalText('First day', 10)
    .defined()
    .test('day', 'First day must be a date such as 2027-06-12', (day) => !day || isDay(day)),
  columns: list('Columns', mixed(), MAX_COLUMNS).required(),
  rows: list('Rows', mixed(), 2 * LIMITS.importMoments).required(),
  /** Digests of the titles of rows that could not be read, so that they are known next time. */
  unread: list('Unread rows', text('Unread row', DIGEST_LENGTH), 2 * LIMITS.importMoments).required(),
  /** Who was to see the added moments. The next version's additions start from it. */
  visibleRoles: audience().visibleRoles.required(),
  visibleMemberIds: audience().visibleMemberIds.required(),
  /** The highest `revision` among the sheets that the preview was made from, or 0. */
  basedOn: wholeNumber('basedOn', 0, Number.MAX_SAFE_INTEGER).required(),
});

export type SheetInput = Omit<InferType<typeof sheetSchema>, 'rows' | 'columns'> & {
  columns: InferType<typeof rememberedColumnSchema>[];
  rows: RememberedRow[];
};

/** A file, calendar or paste that was imported into the event, as it was then. */
export type RememberedSheet = Omit<SheetInput, 'basedOn'> & {
  /** The batch that brought it in, which can be undone for a day. */
  batchId: string;
  revision: number;
  updatedAt: string;
};

/** A short stand-in for text that is only ever compared: two 32-bit FNV-style hashes. */
export function digest(content: string): string {
  let [low, high] = [0x811c9dc5, 0x9e3779b9];
  for (let at = 0; at < content.length; at++) {
    low = Math.imul(low ^ content.charCodeAt(at), 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ content.charCodeAt(at), 0x85ebca6b);
  }
  return (low >>> 0).toString(36) + (high >>> 0).toString(36);
}
