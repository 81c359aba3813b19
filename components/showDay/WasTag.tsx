import type { Moment } from '../../utils/model/records';

export function WasTag(_props: { moment: Moment }) {
  return null;
}
