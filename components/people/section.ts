import type { SectionModule } from '../shell/SectionModule';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { PeopleScreen } from './PeopleScreen';

export const peopleSection: SectionModule = {
  screen: () => PeopleScreen,
  editorSheets: () => ({ invite: InviteSheet, member: MemberSheet }),
};
