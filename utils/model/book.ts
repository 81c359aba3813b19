import type { Member, Membership } from './people';
import type {
  BookDocument,
  Contact,
  EventInfo,
  Folder,
  Moment,
  ReminderChoice,
  Task,
  Venue,
} from './records';

export interface Records {
  members: Member;
  contacts: Contact;
  venues: Venue;
  folders: Folder;
  documents: BookDocument;
  moments: Moment;
  tasks: Task;
  reminders: ReminderChoice;
}

export type Kind = keyof Records;

export const KINDS = [
  'members',
  'contacts',
  'venues',
  'folders',
  'documents',
  'moments',
  'tasks',
  'reminders',
] as const satisfies readonly Kind[];

/** The kinds that share one set of list, create, update and delete routes. */
export type SectionKind = 'contacts' | 'venues' | 'folders' | 'documents' | 'moments' | 'tasks';

export type ById<T> = Readonly<Record<string, T>>;

/** What one member may see of one event. */
export type Book = { cursor: string; event: EventInfo; me: Membership } & { [K in Kind]: ById<Records[K]> };

/** A whole book when `reset` is true, otherwise what changed. HTTP and the live socket both send this. */
export type BookUpdate = {
  cursor: string;
  reset: boolean;
  event?: EventInfo;
  me?: Membership;
  removed?: Partial<Record<Kind, string[]>>;
} & { [K in Kind]?: Records[K][] };
