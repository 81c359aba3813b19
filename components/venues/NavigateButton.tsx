import type { Venue } from '../../utils/model/records';

export function NavigateButton(_props: { venue: Venue }) {
  return null;
}
