import { client, eventually, GALA, newEvent, signUp, uploadForm } from '../support/client';
import { installations } from '../support/installations';
import { gradientPng } from '../support/pictures';

const { serveNew, serve, empty } = installations();

const memberIn = async ({ owner, path }, person) =>
  (await owner.get(`${path}/book`)).members.find(({ userId }) => userId === person.id);

const FORMER = { status: 'removed', displayName: 'Former member', email: null, phone: null, photoUrl: null };

async function everythingStored({ context: { db } }) {
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())),
  );
}

/** From now on this server's writes to books fail, as if it died before reaching them. */
const breakBooks = ({ context }) => jest.spyOn(context.books, 'write').mockRejectedValue(new Error('Killed'));

/** Holds back this server's next write to a book until `release` is called. */
function holdNextWrite({ context: { books } }) {
  const write = books.write.bind(books);
  return new Promise((held) =>
    jest
      .spyOn(books, 'write')
      .mockImplementationOnce((...call) =>
        new Promise((release) => held({ release })).then(() => write(...call)),
      ),
  );
}

test('an owner is refused, with the names of their events', async () => {
  const { url } = await serveNew();
  const { owner, path, addMember } = await newEvent(url);
  const fair = await owner.post('/api/events', { ...GALA, name: 'Autumn Fair' });
  expect(await owner.send('DELETE', '/api/me')).toMatchObject({
    status: 409,
    code: 'owns_events',
    message: 'You still own Autumn Fair and Spring Gala. Transfer or delete them first.',
  });

  await owner.post(`${path}/transfer`, { memberId: (await addMember('Ben')).memberId });
  await owner.delete(`/api/events/${fair.id}`, { name: fair.name });
  expect((await owner.send('DELETE', '/api/me')).status).toBe(204);
});

test('nothing personal is left, in present events or past ones', async () => {
  const server = await serveNew();
  const [gala, past] = [await newEvent(server.url), await newEvent(server.url)];
  const ben = await gala.addMember('Benedikt');
  await ben.patch('/api/me', { phone: '+4915123456789' });
  const { photoUrl } = await ben.put('/api/me/photo', uploadForm('me.png', gradientPng()));
  const { id: pastId } = await ben.post('/api/join', { code: past.event.inviteCode });
  await past.owner.delete(`${past.path}/members/${pastId}`);
  const task = await gala.owner.post(`${gala.path}/tasks`, { title: 'Chairs', assigneeIds: [ben.id] });
  await ben.put(`${gala.path}/tasks/${task.id}/status`, { status: 'done' });
  await ben.post('/api/me/confirmation');
  const unusedLink = server.linkFor(ben.email).searchParams.get('token');
  const { closed } = await ben.listen(gala.event.id);

  await ben.delete('/api/me');
  expect(await memberIn(gala, ben)).toMatchObject(FORMER);
  expect(await memberIn(past, ben)).toMatchObject(FORMER);
  expect(await gala.owner.get(`${gala.path}/tasks`)).toMatchObject([
    { status: 'done', doneBy: ben.id, assigneeIds: [] },
  ]);
  expect((await ben.send('GET', '/api/me')).code).toBe('signed_out');
  expect(await closed).toBe(4401);
  expect((await client(server.url).send('GET', photoUrl)).status).toBe(404);
  expect(
    (await client(server.url).send('POST', '/api/auth/magic-link/use', { token: unusedLink })).status,
  ).toBe(401);
  await eventually(async () => {
    const stored = await everythingStored(server);
    for (const detail of ['Benedikt', ben.email, '4915123456789', photoUrl.split('/').pop()])
      expect(stored).not.toContain(detail);
  });

  expect(await (await signUp(server.url, 'New Ben', ben.email)).get('/api/events')).toEqual([]);
});

test('a rename and a deletion that a server did not finish are finished after its restart', async () => {
  const env = await empty();
  const first = await serve(env);
  const gala = await newEvent(first.url);
  const [ben, cy] = [await gala.addMember('Ben'), await gala.addMember('Cy')];
  breakBooks(first);
  await ben.patch('/api/me', { displayName: 'Benjamin' });
  await cy.delete('/api/me');
  expect(await memberIn(gala, ben)).toMatchObject({ displayName: 'Ben' });
  await first.context.jobs.stop();

  const again = { ...gala, owner: client((await serve(env)).url, gala.owner.token) };
  await eventually(async () => {
    expect(await memberIn(again, ben)).toMatchObject({ displayName: 'Benjamin' });
    expect(await memberIn(again, cy)).toMatchObject(FORMER);
  }, 30_000);
});

test('a join that was overtaken by the deletion is refused', async () => {
  const server = await serveNew();
  const gala = await newEvent(server.url);
  const ben = await signUp(server.url, 'Ben');
  const holding = holdNextWrite(server);
  const joining = ben.send('POST', '/api/join', { code: gala.event.inviteCode });
  const { release } = await holding;
  await ben.delete('/api/me');
  release();
  expect((await joining).code).toBe('signed_out');
  expect(await memberIn(gala, ben)).toBeUndefined();
});

test('a join that was overtaken by a rename ends with the new name', async () => {
  const server = await serveNew();
  const gala = await newEvent(server.url);
  const ben = await signUp(server.url, 'Ben');
  const holding = holdNextWrite(server);
  const joining = ben.post('/api/join', { code: gala.event.inviteCode });
  const { release } = await holding;
  await ben.patch('/api/me', { displayName: 'Benjamin' });
  await eventually(async () => expect(await everythingStored(server)).not.toContain('spread-profile'));
  release();
  await joining;
  await eventually(async () => expect(await memberIn(gala, ben)).toMatchObject({ displayName: 'Benjamin' }));
});

test('an event cannot go to a deleted account whose membership has not ended yet', async () => {
  const server = await serveNew();
  const gala = await newEvent(server.url);
  const ben = await gala.addMember('Ben');
  await server.context.jobs.stop();
  const holding = holdNextWrite(server);
  const deleting = ben.delete('/api/me');
  const { release } = await holding;
  expect((await gala.owner.send('POST', `${gala.path}/transfer`, { memberId: ben.memberId })).code).toBe(
    'not_found',
  );
  release();
  await deleting;
  expect((await gala.owner.get(`${gala.path}/book`)).me.role).toBe('owner');
});

test('of a deletion and a transfer or a new event at once, exactly one succeeds', async () => {
  const { url } = await serveNew();
  for (let round = 0; round < 12; round++) {
    const { owner, path, addMember } = await newEvent(url);
    const ben = await addMember('Ben');
    const replies = await Promise.all([
      round % 2
        ? owner.send('POST', `${path}/transfer`, { memberId: ben.memberId })
        : ben.send('POST', '/api/events', GALA),
      ben.send('DELETE', '/api/me'),
    ]);
    expect(['ok owns_events', 'not_found ok', 'signed_out ok']).toContain(
      replies.map(({ code }) => code ?? 'ok').join(' '),
    );
  }
});
