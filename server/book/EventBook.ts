import type { FullRecords } from '../../utils/access/access';
import { KINDS } from '../../utils/model/book';
import type { Membership } from '../../utils/model/people';
import type { EventInfo } from '../../utils/model/records';

export type Stored = FullRecords & { event: EventInfo };
export type StoredKind = keyof Stored;

export interface Entry<K extends StoredKind = StoredKind> {
  kind: K;
  id: string;
  revision: number;
  /** Null for a tombstone. */
  record: Stored[K] | null;
  /** The length of its JSON. */
  size: number;
}

/** An event with nothing withheld. Whatever leaves the server must pass `accessFor` first. */
export interface BookView {
  readonly eventId: string;
  readonly event: EventInfo;
  get<K extends StoredKind>(kind: K, id: string): Stored[K] | undefined;
  list<K extends StoredKind>(kind: K): Stored[K][];
  /** The user's membership, active or removed. */
  memberOf(userId: string): Membership | undefined;
}

/** One event's records in memory, exactly as the database held them at `revision`. */
export class EventBook implements BookView {
  private static instances = 0;
  /** Tells this copy from another of the same event, which may hold its records in another order. */
  readonly instance = EventBook.instances++;
  revision = 0;
  bytes = 1;
  private readonly entries = Object.fromEntries(['event', ...KINDS].map((kind) => [kind, new Map()])) as {
    [K in StoredKind]: Map<string, Entry<K>>;
  };
  private readonly counts = new Map<StoredKind, number>();
  private readonly memberIds = new Map<string, string>();
  /** In revision order, with replaced entries left in until they outnumber the rest. */
  private history: Entry[] = [];
  private replaced = 0;

  constructor(
    readonly eventId: string,
    readonly epoch: string,
  ) {}

  get event(): EventInfo {
    return this.get('event', this.eventId) as EventInfo;
  }

  entry<K extends StoredKind>(kind: K, id: string): Entry<K> | undefined {
    return this.entries[kind].get(id);
  }

  entriesOf<K extends StoredKind>(kind: K): Iterable<Entry<K>> {
    return this.entries[kind].values();
  }

  get<K extends StoredKind>(kind: K, id: string): Stored[K] | undefined {
    return this.entry(kind, id)?.record ?? undefined;
  }

  list<K extends StoredKind>(kind: K): Stored[K][] {
    const records: Stored[K][] = [];
    for (const { record } of this.entriesOf(kind)) if (record) records.push(record);
    return records;
  }

  count(kind: StoredKind): number {
    return this.counts.get(kind) ?? 0;
  }

  memberOf(userId: string): Membership | undefined {
    return this.get('members', this.memberIds.get(userId) ?? '');
  }

  changedSince(revision: number): Entry[] {
    let start = this.history.length;
    while (start > 0 && (this.history[start - 1]?.revision ?? 0) > revision) start--;
    return this.history.slice(start).filter((entry) => this.isLatest(entry));
  }

  /** Takes entries in revision order. Those that it already has are passed over, so callers may race. */
  apply(entries: readonly Entry[]): void {
    const known = this.revision;
    for (const entry of entries) {
      if (entry.revision <= known) continue;
      const previous = this.entry(entry.kind, entry.id);
      (this.entries[entry.kind] as Map<string, Entry>).set(entry.id, entry);
      this.history.push(entry);
      this.revision = entry.revision;
      this.bytes += entry.size - (previous?.size ?? 0);
      this.counts.set(
        entry.kind,
        this.count(entry.kind) + (entry.record ? 1 : 0) - (previous?.record ? 1 : 0),
      );
      if (previous) this.replaced++;
      const userId = entry.kind === 'members' && (entry.record as Membership | null)?.userId;
      if (userId) this.memberIds.set(userId, entry.id);
    }
    if (this.replaced > 100 && this.replaced > this.history.length / 2) {
      this.history = this.history.filter((entry) => this.isLatest(entry));
      this.replaced = 0;
    }
  }

  private isLatest(entry: Entry): boolean {
    return this.entry(entry.kind, entry.id) === entry;
  }
}
