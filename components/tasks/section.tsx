import type { SectionModule } from '../shell/SectionModule';
import { Page } from '../ui/Page';

export const tasksSection: SectionModule = { Screen: () => <Page title="Tasks">{null}</Page> };
