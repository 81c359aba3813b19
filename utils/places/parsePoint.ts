import { isOnGlobe, type Point } from './point';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const SIGNED = `[+-]?${NUMBER}`;
/** Degrees, then perhaps minutes and seconds. */
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?° ?(?:(${NUMBER}) ?' ?(?:(${NUMBER}) ?")?)?)?`;
const HEMISPHERE = '([NSEW])';

const PAIRS = [
  { pattern: `${ANGLE} ?${HEMISPHERE}[ ,;]*${ANGLE} ?${HEMISPHERE}`, letterAt: 4 },
  { pattern: `${HEMISPHERE} ?${ANGLE}[ ,;]*${HEMISPHERE} ?${ANGLE}`, letterAt: 0 },
  { pattern: `${ANGLE}()[ ,;]+${ANGLE}()`, letterAt: 4 },
].map(({ pattern, letterAt }) => ({ pattern: new RegExp(`^${pattern}$`, 'i'), letterAt }));

/** In order of trust: a link's marked place comes before the middle of the view that it was copied from. */
const IN_LINKS = [
  `^.*!3d(${SIGNED})!4d(${SIGNED})`,
  `[?&]mlat=(${SIGNED})&mlon=(${SIGNED})`,
  String.raw`[?&](?:daddr|destination|coordinate|q|query|to)=(?:loc:|ll\.)?(${SIGNED}), ?(${SIGNED})(?:$|[&#( ])`,
  `/(?:place|search|dir/[^/]*)/(${SIGNED}), ?(${SIGNED})(?:$|[/?])`,
  `[?&]ll=(${SIGNED}), ?(${SIGNED})`,
  // Android's links say 0,0 when they carry an address instead.
  String.raw`^geo:(?!0,0\?)(${SIGNED}),(${SIGNED})`,
  // The view of a route is somewhere along the way, not its destination.
  `^(?!.*/dir/).*/@(${SIGNED}),(${SIGNED})`,
  String.raw`#map=[\d.]+/(${SIGNED})/(${SIGNED})`,
  `[?&]cp=(${SIGNED})~(${SIGNED})`,
].map((pattern) => new RegExp(pattern, 'i'));

const MAX_LENGTH = 4000;
const LINK = /(?:[a-z]+:\/\/|geo:|www\.|maps\.).*/i;

function readAngle(parts: (string | undefined)[], letterAt: number) {
  const letter = parts[letterAt]?.toUpperCase() ?? '';
  const [sign, whole, minutes = 0, seconds = 0] = parts.filter((_part, index) => index !== letterAt);
  const isValid = Number(minutes) < 60 && Number(seconds) < 60 && !(letter && sign === '-');
  const size = isValid ? Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600 : NaN;
  return {
    degrees: sign === '-' || letter === 'S' || letter === 'W' ? -size : size,
    isLongitude: letter ? letter === 'E' || letter === 'W' : undefined,
  };
}

function fromCoordinates(typed: string): Point | undefined {
  const text = typed
    .replace(/^\((.*)\)$/, '$1')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/º/g, '°')
    .replace(/−/g, '-')
    // Two numbers that each hold a comma use it as their decimal mark.
    .replace(/^([^,.]*\d),(\d[^,.]*?(?:, |[; ])[^,.]*\d),(\d[^,.]*)$/, '$1.$2.$3');
  // Without this, half of "48,8584" would be a latitude, and "12 34" a place.
  if (!/[.°]|, /.test(text)) return undefined;
  for (const { pattern, letterAt } of PAIRS) {
    const parts = pattern.exec(text)?.slice(1);
    if (!parts) continue;
    const [first, second] = [readAngle(parts.slice(0, 5), letterAt), readAngle(parts.slice(5), letterAt)];
    if (first.isLongitude !== undefined && first.isLongitude === second.isLongitude) return undefined;
    const [lat, lng] = first.isLongitude ? [second, first] : [first, second];
    return { lat: lat.degrees, lng: lng.degrees };
  }
  return undefined;
}

function fromLink(link: string): Point | undefined {
  const plain = link
    .replace(/%2C/gi, ',')
    .replace(/%20|\+/g, ' ')
    .replace(/%7E/gi, '~');
  for (const pattern of IN_LINKS) {
    const found = pattern.exec(plain);
    if (found) return { lat: Number(found[1]), lng: Number(found[2]) };
  }
  return undefined;
}

/** The place that pasted coordinates or a map link name, or what to tell the person. No link is fetched. */
export function parsePoint(pasted: string): { point: Point } | { problem: string } {
  const text = pasted.slice(0, MAX_LENGTH).replace(/\s+/g, ' ').trim();
  const link = LINK.exec(text)?.[0];
  const point = link ? fromLink(link) : fromCoordinates(text);
  if (point && isOnGlobe(point)) return { point };
  if (point) return { problem: 'Latitude comes first and runs to ±90; longitude runs to ±180.' };
  return {
    problem: link
      ? 'This link holds no coordinates. Open it, then copy the coordinates or the full address from the browser.'
      : 'Enter coordinates such as 48.8584, 2.2945, or paste a map link.',
  };
}
