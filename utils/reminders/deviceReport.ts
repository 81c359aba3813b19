import { object, type InferType } from 'yup';
import { choice, flag, id, instant, list, text, wholeNumber } from '../model/fields';
import { LIMITS } from '../model/limits';

export const PUSH_PLATFORMS = ['android', 'ios'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** iOS keeps 64 scheduled notifications and drops the rest. */
export const LOCAL_LIMIT = 60;

const NOT_REMINDERS = 'Scheduled must be a list of reminders';

const scheduledReminder = object({
  eventId: id('Event').required('Event is required'),
  momentId: id('Moment').required('Moment is required'),
  fireAt: instant('Fire time').required('Fire time is required'),
  title: text('Title', LIMITS.titleLength),
  body: text('Body', 2000),
})
  .typeError(NOT_REMINDERS)
  .required(NOT_REMINDERS);

export const deviceReportSchema = object({
  platform: choice('Platform', PUSH_PLATFORMS).required('Platform is required'),
  pushToken: text('Push token', 1024).matches(/^[\w:.-]+$/, 'Push token is not one that a device gives'),
  utcOffsetMinutes: wholeNumber('UTC offset', -1440, 1440),
  /** Those to come, and as many that have just rung, which the server may not have got to yet. */
  scheduled: list('Scheduled', scheduledReminder, 2 * LOCAL_LIMIT),
});

export type DeviceReport = InferType<typeof deviceReportSchema>;

export const reminderChoiceSchema = object({
  enabled: flag('Enabled').required('Enabled is required'),
  minutesBefore: wholeNumber('Reminder', 0, LIMITS.reminderMinutes).nullable(),
});
