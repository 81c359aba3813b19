import { randomUUID } from 'node:crypto';
import { startRadar } from '../standins/places';
import { newEvent } from '../support/client';
import { serverForTests, startTestServer } from '../support/server';

let radar;
const server = serverForTests(async () => (radar = await startRadar()).settings);
afterAll(() => radar.stop());

describe('address search', () => {
  let world;
  beforeAll(async () => (world = await newEvent(server.url)));
  const search = (address, { owner, path } = world) =>
    owner.send('GET', `${path}/addresses?${new URLSearchParams({ address })}`);

  test('asks Radar for named places too, with the text intact', async () => {
    const { body } = await search('Eiffel & Fils #2 ?layers=x 東京');
    expect(radar.requests.at(-1)).toEqual({
      query: 'Eiffel & Fils #2 ?layers=x 東京',
      layers: 'fine,coarse',
    });
    expect(body).toEqual([
      { address: 'Av. Gustave Eiffel, 75007 Paris, France', lat: 48.8584, lng: 2.2945, approximate: false },
      { address: 'Rue Gustave Eiffel, 21000 Dijon, France', lat: 47.3105, lng: 5.0102, approximate: false },
    ]);
  });

  test('marks a match of the region only, and drops entries without a usable position', async () => {
    expect((await search('The old barn')).body).toMatchObject([{ approximate: true }]);
    expect((await search('odd')).body).toMatchObject([{ address: 'Null Island' }]);
    expect((await search('Nowhere')).body).toEqual([]);
  });

  test.each([
    ['status 401', 503, "Address search refused this server's key."],
    ['status 402', 503, "Address search refused this server's key."],
    ['status 429', 429, 'Address search is busy.'],
    ['status 500', 503, 'Address search is not answering.'],
    ['garbled', 503, 'Address search is not answering.'],
    ['slow', 503, 'Address search is not answering.'],
  ])("Radar's %s is our %i", async (address, status, message) => {
    expect(await search(address)).toMatchObject({ status, message });
  });

  test('a blank or endless address is refused without asking Radar', async () => {
    const asked = radar.requests.length;
    expect(await search('  ')).toMatchObject({ status: 400, message: 'Address is required' });
    expect(await search('x'.repeat(501))).toMatchObject({ status: 400, code: 'invalid' });
    expect(radar.requests).toHaveLength(asked);
  });

  test('a bad RADAR_URL stops the start with its name', async () => {
    await expect(startTestServer({ RADAR_URL: 'radar' })).rejects.toThrow('RADAR_URL');
  });
});

test('a new address drops the old pin, unless the change names the pin too', async () => {
  const { owner, path } = await newEvent(server.url);
  const pin = { lat: 48.8584, lng: 2.2945 };
  let venue = await owner.post(`${path}/venues`, { name: 'Hall', address: 'Paris', ...pin });
  const change = async (fields) =>
    (venue = await owner.patch(`${path}/venues/${venue.id}`, { ...fields, updatedAt: venue.updatedAt }));
  expect(await change({ name: 'Great hall' })).toMatchObject(pin);
  expect(await change({ address: ' Paris ' })).toMatchObject(pin);
  expect(await change({ address: 'Paris 7e', ...pin })).toMatchObject(pin);
  expect(await change({ address: 'Lyon' })).toMatchObject({ lat: null, lng: null });
});

describe('order', () => {
  async function threeVenues() {
    const { owner, path } = await newEvent(server.url);
    const venues = [];
    for (const name of 'ABC') venues.push(await owner.post(`${path}/venues`, { name, address: 'Paris' }));
    const listed = async () => (await owner.get(`${path}/venues`)).sort((a, b) => a.order - b.order);
    const reorder = (ids) => owner.send('PUT', `${path}/venues/order`, { ids });
    return { venues, ids: venues.map(({ id }) => id), listed, reorder };
  }

  test('changes only the venues that moved', async () => {
    const { venues, ids, listed, reorder } = await threeVenues();
    await reorder([ids[0], ids[2], ids[1]]);
    expect(await listed()).toMatchObject([venues[0], { name: 'C' }, { name: 'B' }]);
  });

  test('is all or nothing', async () => {
    const { venues, ids, listed, reorder } = await threeVenues();
    const [a, b, c] = ids;
    expect((await reorder([c, b])).code).toBe('stale');
    expect((await reorder([c, b, a, randomUUID()])).code).toBe('stale');
    expect((await reorder([c, b, b])).code).toBe('invalid');
    expect((await reorder(undefined)).code).toBe('invalid');
    expect(await listed()).toEqual(venues);
  });
});
