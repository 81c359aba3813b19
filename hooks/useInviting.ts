import { object } from 'yup';
import { findAddresses } from '../utils/findAddresses';
import type { GuestRole, Membership } from '../utils/model/people';
import { useDraft } from './useDraft';
import { useEventRequest } from './useEventRequest';
import { usePreference } from './usePreference';

export { shareText } from '../lib/device/share';

/** Links name the server's public address, which need not be the one that this device uses. */
export function useLinks() {
  const server = usePreference('server');
  const base = usePreference('serverInfo')?.publicUrl ?? server;
  return {
    toCode: (code: string) => `${base}/join/${code}`,
    toInvitation: (secret: string) => `${base}/invitation/${secret}`,
  };
}

const noRules = object();

export function useInvitations() {
  const send = useEventRequest();
  const draft = useDraft(noRules, { emails: '', role: 'team' as GuestRole });
  const invite = ({ emails, role }: typeof draft.values) =>
    send<Membership[]>('POST', '/invitations', { emails: findAddresses(emails), role });
  return { draft, invite };
}
