import { object, type InferType } from 'yup';
import {
  audience,
  choice,
  email,
  flag,
  id,
  idList,
  instant,
  note,
  numberBetween,
  optionalText,
  phone,
  text,
  wholeNumber,
} from './fields';
import { LIMITS } from './limits';

export const DEFAULT_REMINDER_MINUTES = 10;

export const contactSchema = object({
  name: text('Name', 200),
  company: optionalText('Company', 200),
  function: optionalText('Function', 200),
  category: optionalText('Category', 80),
  phone: phone('Phone'),
  whatsapp: phone('WhatsApp'),
  email: email().nullable(),
  note: note(),
  ...audience(),
});

export const venueSchema = object({
  name: text('Name', 200),
  address: text('Address', 500),
  lat: numberBetween('Latitude', -90, 90).nullable(),
  lng: numberBetween('Longitude', -180, 180).nullable(),
  note: note(),
  order: wholeNumber('Order', -1e9, 1e9),
});

export const folderSchema = object({
  name: text('Name', 200),
  parentId: id('Folder').nullable(),
});

export const documentSchema = object({
  name: text('Name', 255),
  folderId: id('Folder').nullable(),
  ...audience(),
});

export const momentSchema = object({
  title: text('Title', LIMITS.titleLength),
  startsAt: instant('Start').required('Start is required'),
  endsAt: instant('End').nullable(),
  allDay: flag('All day'),
  venueId: id('Venue').nullable(),
  track: optionalText('Track', 200),
  isKey: flag('Key moment'),
  fixed: flag('Fixed'),
  remindMinutesBefore: wholeNumber('Reminder', 0, LIMITS.reminderMinutes),
  assigneeIds: idList('Assignees'),
  note: note(),
  ...audience(),
});

const status = () => choice('Status', ['open', 'done'] as const);

export const taskSchema = object({
  title: text('Title', LIMITS.titleLength),
  note: note(),
  dueAt: instant('Due date').nullable(),
  assigneeIds: idList('Assignees'),
  status: status(),
});

export const taskStatusSchema = object({
  status: status().required('Status is required'),
  /** The task's `statusAt` when the person ticked. With it, a tick that was overtaken is refused. */
  statusAt: instant('statusAt').nullable(),
  /** For a tick that waited on a device. */
  tickedAt: instant('tickedAt'),
});

export const RECORD_SCHEMAS = {
  contacts: contactSchema,
  venues: venueSchema,
  folders: folderSchema,
  documents: documentSchema,
  moments: momentSchema,
  tasks: taskSchema,
};

/** What a person may send for a record of that kind. */
export type RecordInput<K extends keyof typeof RECORD_SCHEMAS> = InferType<(typeof RECORD_SCHEMAS)[K]>;
