import type { SectionKind } from '../../utils/model/book';
import type { Membership } from '../../utils/model/people';
import type { BookRecord } from '../../utils/model/records';
import type { Draft } from '../book/Draft';
import type { Stored } from '../book/EventBook';

export type Unsaved<K extends SectionKind> = Omit<Stored[K], 'updatedAt'>;

export interface Writer {
  draft: Draft;
  me: Membership;
}

/** What is particular to one kind of record. Access, audiences, assignees and conflicts are shared. */
export interface SectionRules<K extends SectionKind> {
  /** Every field that a new record does not have to be given. */
  defaults(writer: Writer): Partial<Omit<Stored[K], keyof BookRecord>>;
  /** The fields that a change invalidates. They apply unless the request sets them too. */
  outdatedBy?(changes: Record<string, unknown>, before: Stored[K]): Partial<Stored[K]>;
  /** Checks the record as a whole and may tidy it. `before` is undefined for a new one. */
  settle?(record: Unsaved<K>, before: Stored[K] | undefined, writer: Writer): Unsaved<K>;
  /** May refuse, or delete what goes with it. */
  beforeDelete?(record: Stored[K], writer: Writer): void;
}
