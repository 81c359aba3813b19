import type { PaneKey } from '../../utils/access/panes';

export function SharingStrip(_props: { section: PaneKey | undefined }) {
  return null;
}
