import { randomUUID } from 'node:crypto';
import { NO_PERMISSIONS, STARTING_PERMISSIONS } from '../../utils/access/startingPermissions';
import { Refusal } from '../../utils/model/errors';
import { LIMITS } from '../../utils/model/limits';
import type { Membership, Role } from '../../utils/model/people';
import { count } from '../../utils/words';
import type { UserRow } from '../accounts/users';
import type { Draft } from '../book/Draft';

type Unsaved = Omit<Membership, 'updatedAt'>;

export const newMembership = (eventId: string, role: Role): Unsaved => ({
  id: randomUUID(),
  eventId,
  userId: null,
  role,
  status: 'invited',
  displayName: '',
  photoUrl: null,
  email: null,
  phone: null,
  invitedEmail: null,
  invitation: null,
  joinedByCode: false,
  wasOwner: false,
  joinedAt: null,
  ...STARTING_PERMISSIONS[role],
});

/** What a membership repeats of its account, so that a book is complete by itself. */
export const profileOf = ({ displayName, photoUrl, email, phone }: UserRow) => ({
  displayName,
  photoUrl,
  email,
  phone,
});

export function checkRoomFor(draft: Draft, newcomers: number): void {
  if (draft.count('members') + newcomers <= LIMITS.members) return;
  if (
    draft.list('members').filter(({ status }) => status !== 'removed').length + newcomers >
    LIMITS.members
  ) {
    throw new Refusal('too_large', `An event can have at most ${count(LIMITS.members, 'member')}`);
  }
}

export function activate(draft: Draft, membership: Unsaved, user: UserRow): Membership {
  // Someone who returns has one membership, not a former one beside it.
  const former = draft.memberOf(user.id);
  if (former) draft.remove('members', former.id);
  return draft.put('members', {
    ...membership,
    ...profileOf(user),
    userId: user.id,
    status: 'active',
    joinedAt: draft.nowIso,
  });
}

/** Ends a membership or cancels an invitation. Someone who had joined stays as a name on what they did. */
export function endMembership(draft: Draft, member: Membership, displayName = member.displayName): void {
  if (member.userId === null) return draft.remove('members', member.id);
  const withheld = { photoUrl: null, email: null, phone: null, invitedEmail: null, invitation: null };
  draft.put('members', { ...member, ...NO_PERMISSIONS, ...withheld, displayName, status: 'removed' });
}
