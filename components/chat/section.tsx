import type { SectionModule } from '../shell/SectionModule';
import { Page } from '../ui/Page';

export const chatSection: SectionModule = { Screen: () => <Page title="Chat">{null}</Page> };
