import type { Point } from './point';

export interface AddressMatch extends Point {
  address: string;
  /** Only the surrounding area was found, so the pin still has to be moved. */
  approximate: boolean;
}
