import { randomUUID } from 'node:crypto';
import { eventually, GALA, newEvent } from '../support/client';
import { serverForTests } from '../support/server';

const server = serverForTests();
const cue = { title: 'Cue', startsAt: GALA.startAt };

test('a record needs only what a person must type, and an offset becomes UTC', async () => {
  const { owner, event, path } = await newEvent(server.url);
  const moment = await owner.post(`${path}/moments`, {
    title: ' Dinner ',
    startsAt: '2031-06-12T19:00+02:00',
    eventId: 'x',
    constructor: 1,
  });
  expect(moment).toMatchObject({
    eventId: event.id,
    title: 'Dinner',
    startsAt: '2031-06-12T17:00:00.000Z',
    endsAt: null,
    isKey: false,
    remindMinutesBefore: 10,
  });
  expect(await owner.get(`${path}/moments`)).toEqual([moment]);
});

test('a change touches only the fields that it names, and a stale one touches none', async () => {
  const { owner, path } = await newEvent(server.url);
  const first = await owner.post(`${path}/moments`, { ...cue, isKey: true, visibleRoles: [] });
  server.clock.ahead = -60_000;
  const second = await owner.patch(`${path}/moments/${first.id}`, {
    note: 'Loud',
    updatedAt: first.updatedAt,
  });
  expect(second).toEqual({ ...first, note: 'Loud', updatedAt: expect.any(String) });
  expect(second.updatedAt > first.updatedAt).toBe(true);
  const stale = await owner.send('PATCH', `${path}/moments/${first.id}`, {
    note: 'Quiet',
    updatedAt: first.updatedAt,
  });
  expect(stale).toMatchObject({ status: 409, code: 'stale', message: 'Changed by someone else — reload' });
  expect(await owner.get(`${path}/moments`)).toEqual([second]);
});

test('a repeated POST makes one record, and does not revive a deleted one', async () => {
  const { owner, path } = await newEvent(server.url);
  const body = { ...cue, id: randomUUID() };
  const [first, second] = await Promise.all([
    owner.post(`${path}/moments`, body),
    owner.post(`${path}/moments`, body),
  ]);
  expect(second).toEqual(first);
  await owner.delete(`${path}/moments/${body.id}`);
  expect((await owner.send('POST', `${path}/moments`, body)).status).toBe(404);
  expect(await owner.get(`${path}/moments`)).toEqual([]);
});

test.each([
  [{ title: 7 }, 'title'],
  [{ title: null }, 'title'],
  [{ startsAt: '2031-06-12T25:00:00Z' }, 'startsAt'],
  [{ endsAt: '2031-01-01T00:00:00Z' }, 'endsAt'],
  [{ isKey: 'yes' }, 'isKey'],
  [{ remindMinutesBefore: 1441 }, 'remindMinutesBefore'],
  [{ remindMinutesBefore: null }, 'remindMinutesBefore'],
  [{ venueId: randomUUID() }, 'venueId'],
  [{ assigneeIds: [randomUUID()] }, 'assigneeIds'],
  [{ visibleRoles: 'team' }, 'visibleRoles'],
  [{ visibleRoles: ['guest'] }, 'visibleRoles'],
  [{ visibleMemberIds: [randomUUID()] }, 'visibleMemberIds'],
])('a moment with %j is refused, naming %s', async (bad, field) => {
  const { owner, path } = await newEvent(server.url);
  const moment = await owner.post(`${path}/moments`, cue);
  const created = await owner.send('POST', `${path}/moments`, { ...cue, ...bad });
  const changed = await owner.send('PATCH', `${path}/moments/${moment.id}`, {
    ...bad,
    updatedAt: moment.updatedAt,
  });
  expect([created.body.error, changed.body.error]).toMatchObject([
    { code: 'invalid', field },
    { code: 'invalid', field },
  ]);
  expect(await owner.get(`${path}/moments`)).toEqual([moment]);
});

test.each(['create', 'update', 'delete'])('a batch with too much to %s is too large', async (list) => {
  const { owner, path } = await newEvent(server.url);
  const reply = await owner.send('POST', `${path}/moments/batch`, { [list]: Array(10_001).fill(cue) });
  expect(reply).toMatchObject({ status: 413, message: 'A batch can have at most 10,000 changes' });
});

test('deleting a venue takes it off its moments', async () => {
  const { owner, path } = await newEvent(server.url);
  const venue = await owner.post(`${path}/venues`, { name: 'Orangery', address: 'Versailles' });
  await owner.post(`${path}/moments`, { ...cue, venueId: venue.id });
  await owner.delete(`${path}/venues/${venue.id}`);
  expect(await owner.get(`${path}/moments`)).toMatchObject([{ venueId: null }]);
});

describe('an audience', () => {
  test('lets in roles and named people, and keeps an author who would be left out', async () => {
    const { path, addMember } = await newEvent(server.url);
    const author = await addMember('Author', 'team', { perms: { contacts: 'edit' } });
    const colleague = await addMember('Colleague', 'team', { perms: { contacts: 'edit' } });
    const [caterer, florist] = [
      await addMember('Caterer', 'supplier'),
      await addMember('Florist', 'supplier'),
    ];
    const contact = await author.post(`${path}/contacts`, {
      name: 'Chef',
      visibleRoles: [],
      visibleMemberIds: [caterer.memberId],
    });

    const counts = await Promise.all(
      [author, caterer, florist, colleague].map(
        async (person) => (await person.get(`${path}/contacts`)).length,
      ),
    );
    expect(counts).toEqual([1, 1, 0, 0]);
    for (const [method, at] of [
      ['PATCH', `/${contact.id}`],
      ['DELETE', `/${contact.id}`],
      ['POST', ''],
    ]) {
      expect((await colleague.send(method, `${path}/contacts${at}`, contact)).code).toBe('not_found');
    }
  });

  test('hides no moment from someone who can edit the timeline', async () => {
    const { owner, path, addMember } = await newEvent(server.url);
    const [editor, reader] = [
      await addMember('Editor', 'client', { perms: { timeline: 'edit' } }),
      await addMember('Reader', 'client'),
    ];
    await owner.post(`${path}/moments`, { ...cue, visibleRoles: ['team'] });
    expect([
      (await editor.get(`${path}/moments`)).length,
      (await reader.get(`${path}/moments`)).length,
    ]).toEqual([1, 0]);
  });

  test('does not take in an editor for moving a moment that was never meant for them', async () => {
    const { owner, path, addMember, setMember } = await newEvent(server.url);
    const editor = await addMember('Editor', 'client', { perms: { timeline: 'edit' } });
    const moved = ({ id, updatedAt }) => ({ id, updatedAt, startsAt: GALA.endAt });
    const add = (visibleRoles) => owner.post(`${path}/moments`, { ...cue, visibleRoles });
    const [first, second, open] = [await add(['team']), await add(['team']), await add(['client'])];
    await editor.patch(`${path}/moments/${first.id}`, moved(first));
    await editor.post(`${path}/moments/batch`, {
      update: [moved(second), { ...moved(open), visibleRoles: [] }],
    });

    await setMember(editor, { perms: { timeline: 'view' } });
    expect(await editor.get(`${path}/moments`)).toMatchObject([{ id: open.id }]);
  });
});

describe('catching up', () => {
  test('costs under 1 KB for one edit in a large book', async () => {
    const { owner, path, addMember } = await newEvent(server.url);
    const ben = await addMember('Ben');
    await owner.post(`${path}/moments/batch`, { create: Array.from({ length: 2000 }, () => cue) });
    const { cursor, moments } = await ben.get(`${path}/book`);
    await owner.patch(`${path}/moments/${moments[0].id}`, {
      startsAt: '2031-06-12T17:15:00.000Z',
      updatedAt: moments[0].updatedAt,
    });
    const reply = await ben.send('GET', `${path}/book?since=${cursor}`);
    expect(reply.body).toMatchObject({ reset: false, moments: [{ startsAt: '2031-06-12T17:15:00.000Z' }] });
    expect(reply.text.length).toBeLessThan(1024);
  });

  test("starts afresh from a cursor that is broken, ahead or someone else's", async () => {
    const { owner, path, addMember } = await newEvent(server.url);
    const theirs = (await (await addMember('Ben')).get(`${path}/book`)).cursor;
    const { cursor } = await owner.get(`${path}/book`);
    for (const since of ['nonsense', cursor.replace(/\.\d+\./, '.999.'), theirs]) {
      expect((await owner.get(`${path}/book?since=${since}`)).reset).toBe(true);
    }
  });

  test('on the socket is always answered, and each change follows from the last', async () => {
    const { owner, event, path } = await newEvent(server.url);
    const { cursor } = await owner.get(`${path}/book`);
    const { frames, socket } = await owner.listen(event.id, cursor);
    expect(frames).toMatchObject([{ type: 'book', eventId: event.id, from: cursor, cursor, reset: false }]);
    await Promise.all(Array.from({ length: 10 }, () => owner.post(`${path}/tasks`, { title: 'Sweep' })));
    await eventually(() => expect(frames.flatMap((frame) => frame.tasks ?? [])).toHaveLength(10));
    expect(frames.slice(1).map(({ from }) => from)).toEqual(frames.slice(0, -1).map((frame) => frame.cursor));
    socket.close();
  });
});

test('a status sent with a new or changed task counts as a tick', async () => {
  const { owner, path } = await newEvent(server.url);
  const task = await owner.post(`${path}/tasks`, { title: 'Book the band', status: 'done' });
  expect(task).toMatchObject({ status: 'done', doneBy: owner.id, doneAt: task.updatedAt });
  const renamed = await owner.patch(`${path}/tasks/${task.id}`, { ...task, title: 'Book the trio' });
  expect(renamed).toMatchObject({ status: 'done', doneAt: task.doneAt });
  const reopened = await owner.patch(`${path}/tasks/${task.id}`, { ...renamed, status: 'open' });
  expect(reopened).toMatchObject({ status: 'open', doneBy: null, doneAt: null });
});

test('a tick that waited keeps its time, unless that time cannot be right', async () => {
  const { owner, path } = await newEvent(server.url);
  const { id, createdAt } = await owner.post(`${path}/tasks`, { title: 'Book the band' });
  const hoursLater = (hours) => new Date(Date.parse(createdAt) + hours * 3_600_000).toISOString();
  async function tick(tickedAt) {
    await owner.put(`${path}/tasks/${id}/status`, { status: 'open' });
    return owner.put(`${path}/tasks/${id}/status`, { status: 'done', tickedAt });
  }
  server.clock.ahead = 2 * 3_600_000;
  expect((await tick(hoursLater(1))).doneAt).toBe(hoursLater(1));
  for (const impossible of [hoursLater(-1), hoursLater(3)]) {
    const { doneAt, statusAt } = await tick(impossible);
    expect(doneAt).toBe(statusAt);
  }
});
