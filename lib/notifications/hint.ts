import { storage } from '../device/storage';
import { eventKey } from '../session/store';

const key = (eventId: string) => eventKey(eventId, 'reminders/hiddenHint');

/** The words of the hint that the person hid in this event. A different obstacle shows again. */
export const readHiddenHint = (eventId: string): Promise<string | null> => storage.read(key(eventId));

export const hideHint = (eventId: string, words: string): Promise<void> =>
  storage.write([[key(eventId), words]]);
