import type { Venue } from '../model/records';
import { alphabetically } from '../words';

export const inVenueOrder = (venues: readonly Venue[]): Venue[] =>
  [...venues].sort((a, b) => a.order - b.order || alphabetically(a.name, b.name));

/** The venues in the order of `ids`. One that was added meanwhile comes last. */
export function arrangedBy(ids: readonly string[], venues: readonly Venue[]): Venue[] {
  const places = new Map(ids.map((id, index) => [id, index]));
  const placeOf = ({ id }: Venue) => places.get(id) ?? ids.length;
  return [...venues].sort((a, b) => placeOf(a) - placeOf(b));
}

export function moved(ids: readonly string[], id: string, step: -1 | 1): string[] {
  const others = ids.filter((other) => other !== id);
  others.splice(Math.max(0, ids.indexOf(id) + step), 0, id);
  return others;
}
