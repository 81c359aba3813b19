import { once } from 'node:events';
import { createServer } from 'node:http';

async function onLoopback(handle) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

const RADAR_KEY = 'prj_test_pk_standin';

const place = (formattedAddress, latitude, longitude, confidence = 'exact') => ({
  formattedAddress,
  latitude,
  longitude,
  confidence,
  layer: confidence === 'fallback' ? 'locality' : 'place',
  countryCode: 'FR',
});

const PLACES = {
  eiffel: [
    place('Av. Gustave Eiffel, 75007 Paris, France', 48.8584, 2.2945),
    place('Rue Gustave Eiffel, 21000 Dijon, France', 47.3105, 5.0102, 'interpolated'),
  ],
  louvre: [place('Rue de Rivoli, 75001 Paris, France', 48.8606, 2.3376)],
  barn: [place('Giverny, France', 49.0757, 1.5337, 'fallback')],
  odd: [null, { formattedAddress: 'No position' }, place('Off the globe', 91, 0), place('Null Island', 0, 0)],
};

/**
 * Radar's forward geocoder, from its documented replies. Words in the query choose the answer: a name in PLACES,
 * "status 429", "garbled", or "slow", which waits for `release()`. Anything else matches nothing.
 */
export async function startRadar() {
  const requests = [];
  const held = [];
  const { url, stop } = await onLoopback(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://radar');
    const query = searchParams.get('query')?.toLowerCase() ?? '';
    requests.push(Object.fromEntries(searchParams));
    const answer = (code, body = {}) =>
      response
        .writeHead(code, { 'content-type': 'application/json' })
        .end(JSON.stringify({ meta: { code, ...(code !== 200 && { message: 'Refused' }) }, ...body }));

    if (pathname !== '/v1/geocode/forward') return answer(404);
    if (request.headers.authorization !== RADAR_KEY) return answer(401);
    if (!query) return answer(400);
    const status = /status (\d{3})/.exec(query)?.[1];
    if (status) return answer(Number(status));
    if (query.includes('garbled')) return response.end('<html>Maintenance</html>');
    if (query.includes('slow')) await new Promise((release) => held.push(release));
    answer(200, { addresses: Object.entries(PLACES).find(([word]) => query.includes(word))?.[1] ?? [] });
  });
  return {
    settings: { RADAR_URL: url, RADAR_KEY },
    requests,
    release: () => held.splice(0).forEach((release) => release()),
    stop,
  };
}

const TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#eceadf"/>
  <path d="M0 96h256M0 200h256M72 0v256M190 0v256" stroke="#fff" stroke-width="8"/></svg>`;

/** A tile server whose every tile is the same plain street grid. Set `state.isDown` to make it fail. */
export async function startTiles() {
  const state = { isDown: false };
  const { url, stop } = await onLoopback((request, response) => {
    if (state.isDown || !/^(\/\d+){3}\.svg$/.test(request.url)) return response.writeHead(503).end();
    response.writeHead(200, { 'content-type': 'image/svg+xml', 'cache-control': 'no-store' }).end(TILE);
  });
  return { settings: { MAP_TILE_URL: `${url}/{z}/{x}/{y}.svg` }, state, stop };
}
