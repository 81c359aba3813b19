import { randomUUID } from 'node:crypto';
import { GALA, newEvent, signUp } from '../support/client';
import { serverForTests } from '../support/server';

const server = serverForTests();

test.each([
  [{ name: '' }, 'name'],
  [{ name: 'x'.repeat(81) }, 'name'],
  [{ endAt: GALA.startAt }, 'endAt'],
  [{ startAt: '2031-02-30T00:00:00.000Z' }, 'startAt'],
  [{ startAt: '2031-06-10T22:00' }, 'startAt'],
  [{ timeZone: 'Paris' }, 'timeZone'],
  [{ color: 'green' }, 'color'],
])('an event with %j is refused, naming %s', async (bad, field) => {
  const ada = await signUp(server.url, 'Ada');
  expect((await ada.send('POST', '/api/events', { ...GALA, ...bad })).body.error).toMatchObject({
    code: 'invalid',
    field,
  });
  expect(await ada.get('/api/events')).toEqual([]);
});

test("creating with a requestId is harmless to repeat, and reaches nobody else's event", async () => {
  const [ada, ben] = [await signUp(server.url, 'Ada'), await signUp(server.url, 'Ben')];
  const request = { ...GALA, requestId: randomUUID(), id: ben.id };
  const event = await ada.post('/api/events', request);
  expect(await ada.post('/api/events', request)).toEqual(event);
  expect(await ada.get('/api/events')).toMatchObject([{ ...GALA, role: 'owner' }]);
  expect([ben.id, request.requestId, (await ben.post('/api/events', request)).id]).not.toContain(event.id);
});

test('a repeat that overtakes the first request makes the same event', async () => {
  const ada = await signUp(server.url, 'Ada');
  const request = { ...GALA, requestId: randomUUID() };
  const { books } = server.context;
  const create = books.create.bind(books);
  let repeated;
  jest.spyOn(books, 'create').mockImplementationOnce(async (...call) => {
    repeated = await ada.post('/api/events', request);
    return create(...call);
  });
  expect((await ada.send('POST', '/api/events', request)).body).toEqual(repeated);
});

test('deleting needs the name', async () => {
  const { owner, path } = await newEvent(server.url);
  expect((await owner.send('DELETE', path, { name: 'Autumn Gala' })).status).toBe(400);
  await owner.delete(path, { name: 'Spring Gala' });
  expect(await owner.get('/api/events')).toEqual([]);
  expect((await owner.send('GET', `${path}/book`)).code).toBe('not_a_member');
});

describe('new dates or a new zone', () => {
  async function afterChange(change, moment = { startsAt: '2031-06-12T00:30:00.000Z' }) {
    const { owner, event, path } = await newEvent(server.url);
    await owner.post(`${path}/moments`, { title: 'Load-out', ...moment });
    const reply = await owner.send('PATCH', path, { ...change, updatedAt: event.updatedAt });
    const book = await owner.get(`${path}/book`);
    return { reply, event: book.event, startsAt: book.moments[0].startsAt };
  }

  test('keep the clock times when the timeline moves along, across a clock change too', async () => {
    const winter = {
      startAt: '2031-12-09T23:00:00.000Z',
      endAt: '2031-12-12T23:00:00.000Z',
      moveTimeline: true,
    };
    expect((await afterChange(winter)).startsAt).toBe('2031-12-11T01:30:00.000Z');
    expect(await afterChange({ timeZone: 'America/New_York', moveTimeline: true })).toMatchObject({
      event: { startAt: '2031-06-11T04:00:00.000Z', endAt: '2031-06-14T04:00:00.000Z' },
      startsAt: '2031-06-12T06:30:00.000Z',
    });
  });

  test('otherwise keep the instants, though an all-day moment keeps its date', async () => {
    expect((await afterChange({ timeZone: 'America/New_York' })).startsAt).toBe('2031-06-12T00:30:00.000Z');
    expect(
      (await afterChange({ timeZone: 'America/New_York' }, { startsAt: GALA.startAt, allDay: true }))
        .startsAt,
    ).toBe('2031-06-11T04:00:00.000Z');
  });

  test('change nothing if a moment would land in an hour that the clocks skip', async () => {
    const { reply, event } = await afterChange({ startAt: '2031-03-28T23:00:00.000Z', moveTimeline: true });
    expect(reply.message).toBe('"Load-out" would fall on 02:30, which the clocks skip that night');
    expect(event.startAt).toBe(GALA.startAt);
  });
});

test('moving the timeline along ends the undo of earlier batches', async () => {
  const { owner, event, path } = await newEvent(server.url);
  const { id } = await owner.post(`${path}/moments`, { title: 'Cue', startsAt: GALA.startAt });
  const { batchId } = await owner.post(`${path}/moments/batch`, { delete: [id] });
  await owner.patch(path, { timeZone: 'Asia/Tokyo', moveTimeline: true, updatedAt: event.updatedAt });
  expect((await owner.send('POST', `${path}/moments/batch/${batchId}/undo`)).message).toMatch(
    'the event was moved',
  );
});

test('a name of 80 emoji is 80 characters', async () => {
  expect((await newEvent(server.url, { name: '🎉'.repeat(80) })).event.name).toHaveLength(160);
});
