import type { SectionModule } from '../shell/SectionModule';
import { Page } from '../ui/Page';

export const peopleSection: SectionModule = { Screen: () => <Page title="People">{null}</Page> };
