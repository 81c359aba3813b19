import type { PaneKey } from '../../utils/access/panes';

export function ChangesStrip(_props: { section: PaneKey | undefined }) {
  return null;
}
