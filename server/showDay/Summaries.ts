import type { Viewer } from '../../utils/access/access';
import { baselineFrom, knownUpTo, type LoggedWrite, type Standing } from '../../utils/showDay/changeLog';
import { byUrgency, summarise, type MomentChange } from '../../utils/showDay/summarise';
import type { EventBook } from '../book/EventBook';
import { momentsSeenBy } from './receipts';

/**
 * Every member's summary of some writes, without going through them once per member: what a role sees is worked
 * out once, and for each person only the moments that name them.
 */
export class Summaries {
  /** For each moment, the writes with its steps alone. */
  private readonly histories = new Map<string, LoggedWrite[]>();
  /** By user or membership id: the moments that they are assigned to, named in the audience of, or wrote. */
  private readonly naming = new Map<string, Set<string>>();
  private readonly byRole = new Map<string, MomentChange[]>();

  constructor(
    private readonly book: EventBook,
    private readonly writes: readonly LoggedWrite[],
    private readonly now: number,
  ) {
    for (const write of writes) {
      for (const step of write.steps) {
        const { id, before, from, to } = step;
        const alone = { ...write, steps: [step] };
        if (!this.histories.get(id)?.push(alone)) this.histories.set(id, [alone]);
        const moment = book.get('moments', id);
        const named = [from, to, moment].flatMap((audience) => audience?.visibleMemberIds ?? []);
        for (const person of named.concat(
          before?.assigneeIds ?? [],
          moment?.assigneeIds ?? [],
          write.authorId ?? [],
        ))
          this.naming.set(person, (this.naming.get(person) ?? new Set<string>()).add(id));
      }
    }
  }

  isEmptyFor(member: Viewer, standing: Standing): boolean {
    const { own, shared, isShared } = this.partsFor(member, standing);
    return own.length === 0 && !shared.some(isShared);
  }

  /** Only the first `inOrder` are sure to be in order. All who are told the same get the same array. */
  of(member: Viewer, standing: Standing, inOrder: number): MomentChange[] {
    const { own, shared, isShared, isNamed } = this.partsFor(member, standing);
    if (!isNamed) return shared;
    const rest = shared.filter(isShared);
    return own.concat(rest.slice(0, inOrder)).sort(byUrgency).concat(rest.slice(inOrder));
  }

  private partsFor(member: Viewer, standing: Standing) {
    const { id, userId, role, perms } = member;
    const named = new Set([...(this.naming.get(id) ?? []), ...(this.naming.get(userId ?? '') ?? [])]);
    const countUpTo = (limit: number) => this.writes.filter(({ revision }) => revision <= limit).length;
    const key = [
      role,
      perms.timeline,
      perms.venues,
      countUpTo(knownUpTo(standing)),
      countUpTo(standing.viewSince),
    ].join();
    const shared =
      this.byRole.get(key) ?? this.summarise({ ...member, id: '', userId: null }, standing, this.writes);
    this.byRole.set(key, shared);
    const ownWrites = [...named].flatMap((momentId) => this.histories.get(momentId) ?? []);
    return {
      own: this.summarise(member, standing, ownWrites),
      shared,
      isShared: (change: MomentChange) => !named.has(change.id),
      isNamed: named.size > 0,
    };
  }

  private summarise(viewer: Viewer, standing: Standing, writes: readonly LoggedWrite[]): MomentChange[] {
    const find = momentsSeenBy(viewer, this.book);
    return summarise(viewer, baselineFrom(writes, viewer, standing, find), find, this.now);
  }
}
