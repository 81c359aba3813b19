import type { SectionModule } from '../shell/SectionModule';
import { Page } from '../ui/Page';

export const venuesSection: SectionModule = { Screen: () => <Page title="Venues">{null}</Page> };
