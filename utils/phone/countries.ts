import zones from '@vvo/tzdb/raw-time-zones.json';
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js/min';
import { alphabetically } from '../words';

/** These have a calling code, but may have no time zone of their own. */
const WITHOUT_ZONE = { AC: 'Ascension Island', TA: 'Tristan da Cunha', XK: 'Kosovo' };

const OTHER_NAMES: Partial<Record<CountryCode, string>> = {
  AE: 'UAE',
  GB: 'UK Britain England Scotland Wales',
  NL: 'Holland',
  US: 'USA America',
};

/** Every country with its calling code, the chosen one first. The engine on phones cannot name them itself. */
export function countryChoices(chosen: CountryCode) {
  const names: Record<string, string> = {
    ...WITHOUT_ZONE,
    ...Object.fromEntries(zones.map(({ countryCode, countryName }) => [countryCode, countryName])),
  };
  return getCountries()
    .map((value) => ({
      value,
      label: `${names[value] ?? value} +${getCountryCallingCode(value)}`,
      keywords: `${value} ${OTHER_NAMES[value] ?? ''}`,
    }))
    .sort(
      (a, b) => Number(b.value === chosen) - Number(a.value === chosen) || alphabetically(a.label, b.label),
    );
}

/** The first of these regions that has phone numbers. */
export const firstCountry = (...regions: (string | null)[]): CountryCode =>
  regions.find((region): region is CountryCode => region !== null && isSupportedCountry(region)) ?? 'US';
