import { findIana, WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { dayToMs, HOUR, MINUTE } from '../../time/days';
import { zoneCity } from '../../time/format';
import { isTimeZone } from '../../time/parse';
import { offsetAt } from '../../time/zone';
import { fold } from '../../words';

/** Outlook's labels whose places are not the city of any zone. */
const LABEL_PLACES: Record<string, string> = {
  arizona: 'America/Phoenix',
  beijing: 'Asia/Shanghai',
  brasilia: 'America/Sao_Paulo',
  hawaii: 'Pacific/Honolulu',
  alaska: 'America/Anchorage',
  mumbai: 'Asia/Calcutta',
  pretoria: 'Africa/Johannesburg',
  'abu dhabi': 'Asia/Dubai',
};

const LABEL = /^\(?(?:UTC|GMT) ?(?:([+-])(\d\d?)(?:[:.]?(\d\d))?)?\)? ?(.*)$/i;

/** "Europe/Paris", also at the end of "/mozilla.org/20050126_1/Europe/Paris". */
export function ianaZone(name: string): string | undefined {
  const parts = name.split('/');
  const endings = [3, 2].map((length) => parts.slice(-length).join('/'));
  return endings.find((ending) => ending.includes('/') && isTimeZone(ending));
}

const windowsZone = (name: string): string | undefined =>
  findIana(name.replace(/ (Daylight |Standard )?Time( \d)?$/, ' Standard Time'), '001').find(isTimeZone);

function standardOffset(zone: string, year: string): number {
  return Math.min(...['01', '07'].map((month) => offsetAt(dayToMs(`${year}-${month}-15`), zone)));
}

/** "(UTC+10:00) Canberra, Melbourne, Sydney" states the winter offset, so the zone is found by its places. */
function labelledZone(places: string, offset: number, year: string): string | undefined {
  const names = places.split(/[,:;/]/).map((place) => fold(place).trim());
  const cities = WINDOWS_TO_IANA_MAP.flatMap(({ iana }): readonly string[] => iana);
  return [
    windowsZone(places.replace(/ \(.*/, '')),
    ...names.map((name) => cities.find((zone) => fold(zoneCity(zone)) === name)),
    ...Object.entries(LABEL_PLACES).flatMap(([place, zone]) => (names.includes(place) ? [zone] : [])),
  ].find((zone) => zone && isTimeZone(zone) && standardOffset(zone, year) === offset);
}

/** The IANA zone or fixed offset that a TZID without a definition means, if that is certain. */
export function zoneByName(name: string, year: string): string | number | undefined {
  if (/^tzone:.*\/utc$/i.test(name)) return 0;
  const known = windowsZone(name);
  if (known) return known;
  const label = LABEL.exec(name);
  if (label) {
    const [, sign, hours = 0, minutes = 0, places] = label;
    const offset = (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
    return !places || /^coordinated universal/i.test(places) ? offset : labelledZone(places, offset, year);
  }
  // Engines accept abbreviations but guess at them: BST would be Bangladesh.
  const isAbbreviation = name.length <= 3 && !/^[CEW]ET$/.test(name);
  return !isAbbreviation && isTimeZone(name) ? name : undefined;
}
