import { isRefusal, Refusal } from '../../utils/model/errors';
import type { Membership } from '../../utils/model/people';
import type { UserRow } from '../accounts/users';
import { activeMember } from '../book/admit';
import type { Draft } from '../book/Draft';
import type { Context } from '../context';
import { replaceInAudiences } from '../sections/references';
import { activate, checkRoomFor, endMembership, newMembership } from './memberships';

const notValid = () => new Refusal('not_found', 'Code not valid', 'code');

async function join(context: Context, eventId: string | undefined, change: (draft: Draft) => Membership) {
  if (!eventId) throw notValid();
  return context.books.write(eventId, change).catch((error: unknown) => {
    throw isRefusal(error, 'not_a_member') ? notValid() : error;
  });
}

export async function joinByCode(context: Context, user: UserRow, typed: string): Promise<Membership> {
  const code = typed.replace(/[\s-]/g, '').toUpperCase();
  const row = await context.db
    .selectFrom('events')
    .select('id')
    .where('inviteCode', '=', code)
    .executeTakeFirst();
  return join(context, row?.id, (draft) => {
    const { inviteCode, inviteCodeRole, inviteCodeExpiresAt } = draft.event;
    if (inviteCode !== code || !inviteCodeRole || (inviteCodeExpiresAt ?? '') <= draft.nowIso)
      throw notValid();
    const known = draft.memberOf(user.id);
    // Otherwise leaving and rejoining would undo whatever the owner had taken away.
    if (known?.status === 'removed') throw notValid();
    if (known) return known;
    checkRoomFor(draft, 1);
    return activate(draft, { ...newMembership(draft.eventId, inviteCodeRole), joinedByCode: true }, user);
  });
}

/** A link that someone held when they were removed is no decision to have them back. */
function predatesRemoval({ base }: Draft, invited: Membership, user: UserRow): boolean {
  const revisionOf = (member?: Membership) => base.entry('members', member?.id ?? '')?.revision ?? 0;
  return revisionOf(invited) <= revisionOf(base.memberOf(user.id));
}

export async function joinByInvitation(
  context: Context,
  user: UserRow,
  invitation: string,
): Promise<Membership> {
  const row = await context.db
    .selectFrom('memberships')
    .select(['id', 'eventId'])
    .where('invitation', '=', invitation)
    .executeTakeFirst();
  return join(context, row?.eventId, (draft) => {
    const invited = draft.get('members', row?.id ?? '');
    if (invited?.invitation !== invitation) throw notValid();
    if (invited.userId === user.id) return invited;
    if (invited.status !== 'invited') throw notValid();

    const already = activeMember(draft, user.id);
    if (!already) {
      if (predatesRemoval(draft, invited, user)) throw notValid();
      return activate(draft, invited, user);
    }
    // A member who opens someone else's link, such as the owner trying it, does not use it up.
    if (invited.invitedEmail !== user.email) return already;
    // They came in another way first, so their membership takes over the link and what was shared with it.
    replaceInAudiences(draft, (id) => id === invited.id, [already.id]);
    endMembership(draft, invited);
    return draft.put('members', { ...already, invitation });
  });
}

/** Invitations reach an account only through an address that it has proven. */
export async function acceptInvitationsTo(context: Context, user: UserRow): Promise<void> {
  if (!user.emailProven) return;
  const waiting = await context.db
    .selectFrom('memberships')
    .select('invitation')
    .where('invitedEmail', '=', user.email)
    .where('status', '=', 'invited')
    .execute();
  for (const { invitation } of waiting) {
    await joinByInvitation(context, user, invitation ?? '').catch((error: unknown) => {
      // Cancelled in the meantime, or from before their removal.
      if (!isRefusal(error, 'not_found')) throw error;
    });
  }
}
