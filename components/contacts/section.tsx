import type { SectionModule } from '../shell/SectionModule';
import { Page } from '../ui/Page';

export const contactsSection: SectionModule = { Screen: () => <Page title="Contacts">{null}</Page> };
