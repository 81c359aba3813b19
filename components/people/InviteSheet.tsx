import { mdiAlertCircleOutline, mdiContentCopy, mdiEmailFastOutline } from '@mdi/js';
import { useState } from 'react';
import { copy } from '../../hooks/useCopy';
import { useInvitations, useLinks } from '../../hooks/useInviting';
import { usePreference } from '../../hooks/usePreference';
import { useOnline } from '../../hooks/useSession';
import type { Membership } from '../../utils/model/people';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { Column, Group, RowCard } from '../ui/layout';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { useLeaveGuard } from '../ui/useLeaveGuard';
import { InviteCode } from './InviteCode';
import { RoleField } from './RoleField';

export function InviteSheet() {
  const { draft, invite } = useInvitations();
  const online = useOnline();
  const links = useLinks();
  const sendsMail = usePreference('serverInfo')?.sendsMail !== false;
  const [invited, setInvited] = useState<Membership[]>([]);
  const guard = useLeaveGuard(draft.values.emails !== '');

  const submit = () =>
    draft.submit(async (values) => {
      setInvited(await invite(values));
      draft.field('emails').onChange('');
    });

  return (
    <Sheet title="Invite people">
      <InviteCode />
      <Group title="By e-mail">
        <Column>
          <TextField
            label="E-mail addresses"
            hint={
              sendsMail
                ? 'Paste as many as you like.'
                : 'This server sends no mail, so you get a link to pass on for each.'
            }
            multiline
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...draft.field('emails')}
          />
          <RoleField label="Invite them as" {...draft.field('role')} />
          {draft.failure && (
            <Banner mood="danger" icon={mdiAlertCircleOutline} text={draft.failure.message} />
          )}
          <Button
            kind="primary"
            icon={mdiEmailFastOutline}
            label={sendsMail ? 'Send invitations' : 'Make invitations'}
            onPress={submit}
            busy={draft.busy}
            disabled={!online}
          />
          {invited.length > 0 && (
            <RowCard>
              {invited.map(({ id, displayName, status, invitation }) => (
                <Row
                  key={id}
                  title={displayName}
                  detail={
                    status === 'active'
                      ? 'Already a member'
                      : sendsMail
                        ? 'Invitation on its way'
                        : 'Copy their link and send it to them'
                  }
                  after={
                    status === 'invited' &&
                    invitation && (
                      <IconButton
                        label={`Copy link for ${displayName}`}
                        icon={mdiContentCopy}
                        onPress={() => copy(links.toInvitation(invitation), 'Link')}
                      />
                    )
                  }
                />
              ))}
            </RowCard>
          )}
        </Column>
      </Group>
      {guard.dialog}
    </Sheet>
  );
}
