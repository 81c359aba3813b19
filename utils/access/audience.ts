import { ROLES } from '../model/people';
import type { Audience } from '../model/records';
import { isInAudience, type Viewer } from './access';

export const EVERYONE: Audience = { visibleRoles: [...ROLES], visibleMemberIds: [] };
export const TEAM_ONLY: Audience = { visibleRoles: ['owner', 'team'], visibleMemberIds: [] };

/** Nobody hides a record from themselves: an author who would be left out is added by name. */
export function withAuthor<T extends Audience>(audience: T, author: Pick<Viewer, 'id' | 'role'>): T {
  if (isInAudience(author, audience)) return audience;
  return { ...audience, visibleMemberIds: [...audience.visibleMemberIds, author.id] };
}
