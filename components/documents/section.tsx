import type { SectionModule } from '../shell/SectionModule';
import { Page } from '../ui/Page';

export const documentsSection: SectionModule = { Screen: () => <Page title="Documents">{null}</Page> };
