import type { FastifyBaseLogger } from 'fastify';
import { Refusal } from '../../utils/model/errors';
import type { AddressMatch } from '../../utils/places/addressMatch';
import { isOnGlobe } from '../../utils/places/point';
import { SECOND } from '../../utils/time/days';

const TIMEOUT = 5 * SECOND;
const MAX_MATCHES = 5;

interface RadarAddress {
  latitude?: unknown;
  longitude?: unknown;
  formattedAddress?: unknown;
  confidence?: unknown;
}

function asMatch(entry: RadarAddress | null): AddressMatch[] {
  const { latitude: lat, longitude: lng, formattedAddress: address, confidence } = entry ?? {};
  if (typeof lat !== 'number' || typeof lng !== 'number' || typeof address !== 'string') return [];
  return isOnGlobe({ lat, lng }) ? [{ address, lat, lng, approximate: confidence === 'fallback' }] : [];
}

/** Radar's statuses are never passed on: the app would take its 401 for the end of a sign-in. */
function refusalFor(status: number | undefined): Refusal {
  if (status === 429) return new Refusal('too_often', 'Address search is busy.');
  if (status === 401 || status === 402 || status === 403)
    return new Refusal('unavailable', "Address search refused this server's key.");
  return new Refusal('unavailable', 'Address search is not answering.');
}

export async function searchRadar(
  { url, key, log }: { url: string; key: string; log: FastifyBaseLogger },
  query: string,
): Promise<AddressMatch[]> {
  // The default layers leave out named places, and most venues are one.
  const parameters = new URLSearchParams({ query, layers: 'fine,coarse' });
  let status: number | undefined;
  try {
    const reply = await fetch(`${url.replace(/\/+$/, '')}/v1/geocode/forward?${parameters}`, {
      headers: { authorization: key },
      signal: AbortSignal.timeout(TIMEOUT),
    });
    status = reply.status;
    const { addresses } = (await reply.json()) as { addresses: (RadarAddress | null)[] };
    if (!reply.ok) throw new Error(`Radar answered ${status}`);
    return addresses.flatMap(asMatch).slice(0, MAX_MATCHES);
  } catch (err) {
    log.warn({ err, status }, 'address search failed');
    throw refusalFor(status);
  }
}
