import { STARTING_PERMISSIONS } from '../../utils/access/startingPermissions';
import { Refusal } from '../../utils/model/errors';
import { memberChangeSchema, transferSchema } from '../../utils/model/eventSchemas';
import type { Membership } from '../../utils/model/people';
import { checkFresh } from '../book/admit';
import type { Draft } from '../book/Draft';
import type { Feature } from '../context';
import { newInviteCode } from '../events/inviteCode';
import { replaceInvitations } from './invitationLinks';
import { endMembership } from './memberships';

function findMember(draft: Draft, id: string): Membership {
  const member = draft.get('members', id);
  if (!member || member.status === 'removed')
    throw new Refusal('not_found', 'This person is no longer in the event');
  return member;
}

export const membersFeature: Feature = (api, context) => {
  api.change(
    'PATCH /api/events/:eventId/members/:id',
    { summary: "Change a member's role or permissions", needs: 'owner', body: memberChangeSchema },
    ({ draft, param, body: { updatedAt, role, perms, ...flags } }) => {
      const member = findMember(draft, param('id'));
      if (member.role === 'owner') throw new Refusal('not_allowed', 'The owner always has every permission');
      checkFresh(member, updatedAt);
      const base = role && role !== member.role ? { ...member, role, ...STARTING_PERMISSIONS[role] } : member;
      return draft.put('members', { ...base, ...flags, perms: { ...base.perms, ...perms } });
    },
  );

  api.change(
    'DELETE /api/events/:eventId/members/:id',
    { summary: 'Remove a member or cancel an invitation (owner), or leave the event', needs: 'member' },
    ({ draft, me, param }) => {
      const leaves = param('id') === me.id;
      if (!leaves && me.role !== 'owner') throw new Refusal('not_allowed', 'Only the owner can do this');
      const member = findMember(draft, param('id'));
      if (member.role === 'owner')
        throw new Refusal('not_allowed', 'The owner cannot leave. Transfer ownership first.');
      endMembership(draft, member);
      // They know the code, and could come back with another account.
      if (member.joinedByCode && !leaves) {
        draft.put('event', { ...draft.event, ...newInviteCode(draft.event.inviteCodeRole, draft.now) });
      }
      if (member.wasOwner && !leaves) replaceInvitations(context, draft, me);
    },
  );

  api.change(
    'POST /api/events/:eventId/transfer',
    {
      summary: 'Make another member the owner; the caller becomes team',
      needs: 'owner',
      body: transferSchema,
    },
    ({ draft, me, body }) => {
      const heir = findMember(draft, body.memberId);
      if (!heir.userId || heir.id === me.id) {
        throw new Refusal('invalid', 'Ownership can only go to another member who has joined', 'memberId');
      }
      draft.put('members', { ...heir, role: 'owner', ...STARTING_PERMISSIONS.owner });
      // Having seen the code, the former owner counts as someone who joined with it.
      draft.put('members', {
        ...me,
        role: 'team',
        ...STARTING_PERMISSIONS.team,
        joinedByCode: true,
        wasOwner: true,
      });
      draft.put('event', { ...draft.event, ownerId: heir.userId });
    },
  );
};
