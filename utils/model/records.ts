import type { GuestRole, Role } from './people';

export interface EventInfo {
  id: string;
  ownerId: string;
  name: string;
  startAt: string;
  endAt: string;
  timeZone: string;
  color: string;
  /** The three invite fields are null for everyone but the owner. */
  inviteCode: string | null;
  inviteCodeRole: GuestRole | null;
  inviteCodeExpiresAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface EventSummary extends EventInfo {
  role: Role;
}

export interface BookRecord {
  id: string;
  eventId: string;
  updatedAt: string;
}

export interface Audience {
  visibleRoles: Role[];
  /** Membership ids, so that someone can be named before they accept their invitation. */
  visibleMemberIds: string[];
}

export interface Contact extends BookRecord, Audience {
  name: string;
  company: string | null;
  function: string | null;
  category: string;
  phone: string | null;
  whatsapp: string | null;
  email: string | null;
  note: string | null;
}

export interface Venue extends BookRecord {
  name: string;
  address: string;
  lat: number | null;
  lng: number | null;
  note: string | null;
  order: number;
}

export interface Folder extends BookRecord {
  name: string;
  parentId: string | null;
}

export interface BookDocument extends BookRecord, Audience {
  folderId: string | null;
  name: string;
  mimeType: string;
  sizeBytes: number;
  fileId: string;
  uploadedBy: string;
  uploadedAt: string;
}

export interface Moment extends BookRecord, Audience {
  title: string;
  startsAt: string;
  endsAt: string | null;
  allDay: boolean;
  venueId: string | null;
  /** A stage or room that runs in parallel with others. */
  track: string | null;
  isKey: boolean;
  /** Never moves when the show runs late. */
  fixed: boolean;
  remindMinutesBefore: number;
  assigneeIds: string[];
  note: string | null;
}

export interface Task extends BookRecord {
  title: string;
  note: string | null;
  dueAt: string | null;
  assigneeIds: string[];
  status: 'open' | 'done';
  doneBy: string | null;
  doneAt: string | null;
  /** The last change of status in either direction, against which a queued tick is judged. */
  statusBy: string | null;
  statusAt: string | null;
  createdBy: string;
  createdAt: string;
}

/** One person's own choice for one moment's reminder. */
export interface ReminderChoice extends BookRecord {
  userId: string;
  momentId: string;
  enabled: boolean;
  /** Null follows the moment's own offset. */
  minutesBefore: number | null;
}
