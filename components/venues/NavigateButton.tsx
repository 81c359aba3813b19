import { mdiNavigationVariantOutline } from '@mdi/js';
import type { Venue } from '../../utils/model/records';
import { Button } from '../ui/Button';
import { useNavigate } from './useNavigate';

export const navigateLook = ({ name }: Venue) =>
  ({
    big: true,
    kind: 'tinted',
    icon: mdiNavigationVariantOutline,
    label: 'Navigate',
    spoken: `Navigate to ${name}`,
  }) as const;

export function NavigateButton({ venue }: { venue: Venue }) {
  const { navigate, menu } = useNavigate();
  return (
    <>
      <Button {...navigateLook(venue)} onPress={() => navigate(venue)} />
      {menu}
    </>
  );
}
