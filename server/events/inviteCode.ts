import { randomInt } from 'node:crypto';
import type { GuestRole } from '../../utils/model/people';
import type { EventInfo } from '../../utils/model/records';
import { DAY, toIso } from '../../utils/time/days';

/** Without 0, O, 1 and I, which are misread when a code is shown across a room. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

type InviteCode = Pick<EventInfo, 'inviteCode' | 'inviteCodeRole' | 'inviteCodeExpiresAt'>;

export const newInviteCode = (role: GuestRole | null | undefined, now: number): InviteCode => ({
  inviteCode: Array.from({ length: 6 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''),
  inviteCodeRole: role ?? 'team',
  inviteCodeExpiresAt: toIso(now + 7 * DAY),
});
