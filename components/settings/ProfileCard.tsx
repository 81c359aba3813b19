import { mdiCheckDecagramOutline, mdiImageOutline } from '@mdi/js';
import { removePhoto, replacePhoto } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useSession';
import type { User } from '../../utils/model/people';
import { formatPhone } from '../../utils/phone/typedPhone';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, Column, Line } from '../ui/layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function ProfileCard({ user }: { user: User }) {
  const online = useOnline();
  const replacing = useAction(replacePhoto);
  const removing = useAction(removePhoto);
  return (
    <Card padded gap={16}>
      <Line gap={16}>
        <Avatar person={user} size={80} />
        <Column fill gap={2}>
          <Text kind="heading">{user.displayName}</Text>
          <Text tone="muted" selectable>
            {user.email}
          </Text>
          <Text tone="muted" digits selectable>
            {user.phone ? formatPhone(user.phone) : 'No phone number'}
          </Text>
          {user.emailProven && (
            <Line>
              <Tag mood="accent" icon={mdiCheckDecagramOutline} label="Address confirmed" />
            </Line>
          )}
        </Column>
      </Line>
      <Line wrap>
        <Button
          icon={mdiImageOutline}
          label={user.photoUrl ? 'Change photo' : 'Add a photo'}
          onPress={replacing.run}
          busy={replacing.busy}
          disabled={!online}
        />
        {user.photoUrl && (
          <Button
            kind="quiet"
            label="Remove"
            spoken="Remove photo"
            onPress={removing.run}
            busy={removing.busy}
            disabled={!online}
          />
        )}
      </Line>
    </Card>
  );
}
