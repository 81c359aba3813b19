import zones from '@vvo/tzdb/raw-time-zones.json';
import { alphabetically } from '../words';
import { zoneCity } from './format';

/** Every zone by its city, the current one first. The engine on phones cannot list them itself. */
export function zoneChoices(current: string) {
  const others = zones
    .filter(({ name }) => name !== current)
    .map(({ name, countryName, alternativeName, mainCities, group }) => ({
      value: name,
      label: zoneCity(name),
      detail: `${countryName} · ${alternativeName}`,
      keywords: [...mainCities, ...group.map(zoneCity), name].join(' '),
    }))
    .sort((a, b) => alphabetically(a.label, b.label));
  const own = zones.find(({ name }) => name === current);
  return [
    {
      value: current,
      label: zoneCity(current),
      detail: own?.countryName,
      keywords: own?.mainCities.join(' '),
    },
    ...others,
  ];
}
