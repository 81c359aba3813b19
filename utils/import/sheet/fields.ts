/** What a column can become, in the order that the preview lists them. */
export const FIELD_LABELS = {
  title: 'Title',
  date: 'Date',
  start: 'Start',
  end: 'End',
  endDate: 'End date',
  duration: 'Duration',
  allDay: 'All day',
  key: 'Key moment',
  venue: 'Venue',
  track: 'Track',
  note: 'Note',
  reminder: 'Reminder',
  id: 'Id',
} as const;

export type Field = keyof typeof FIELD_LABELS;

export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

/** The field of each column, or null for one that stays out. */
export type Mapping = (Field | null)[];

/** Only notes can come from several columns, so giving a column any other field takes it from the last. */
export const remap = (mapping: Mapping, column: number, field: Field | null): Mapping =>
  mapping.map((old, index) => (index === column ? field : old === field && field !== 'note' ? null : old));

export const DATE_ORDERS = ['day-first', 'month-first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
