import type { SectionModule } from '../shell/SectionModule';
import { Page } from '../ui/Page';

export const mapSection: SectionModule = { Screen: () => <Page title="Map">{null}</Page> };
