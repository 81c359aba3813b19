import { ROLE_LABELS, type Membership } from '../../utils/model/people';
import type { EventInfo } from '../../utils/model/records';
import { formatEventDates } from '../../utils/time/format';
import { randomToken } from '../accounts/tokens';
import type { Draft } from '../book/Draft';
import type { Context } from '../context';

/** Gives the link that was mailed. */
export function mailInvitation(
  context: Context,
  event: EventInfo,
  owner: Membership,
  invited: Membership,
): string {
  const link = `${context.publicUrl()}/invitation/${invited.invitation}`;
  context.mail.send({
    to: invited.invitedEmail as string,
    subject: `You are invited to ${event.name}`,
    text: `${owner.displayName} invites you to the production book of ${event.name} (${formatEventDates(event)}) as: ${ROLE_LABELS[invited.role]}. This link is yours alone and works once.`,
    link,
  });
  return link;
}

/** Every invitation that is still open gets a new link, by mail. */
export function replaceInvitations(context: Context, draft: Draft, owner: Membership): void {
  const { event } = draft;
  for (const member of draft.list('members')) {
    // An invitation that is newer than someone's removal would let them back in.
    if (member.status === 'removed') draft.stamp('members', member.id);
    if (member.status !== 'invited') continue;
    const invited = draft.put('members', { ...member, invitation: randomToken() });
    draft.afterCommit(() => mailInvitation(context, event, owner, invited));
  }
}
