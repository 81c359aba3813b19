import { client, eventually, newEvent } from '../../support/client';
import { installations, tally, times } from '../../support/installations';

const { empty, serve } = installations();

/** On PostgreSQL, three servers that start together and share nothing but the database. */
async function cluster() {
  const env = await empty();
  const servers = await Promise.all(times(env.DATABASE_URL ? 3 : 1, () => serve(env)));
  const via = (index, { token }) => client(servers[index % servers.length].url, token);
  return { ...(await newEvent(servers[0].url)), via };
}

test('of twenty people who edit one record, exactly one wins each round', async () => {
  const { owner, path, addMember, via } = await cluster();
  const people = await Promise.all(times(20, (n) => addMember(`Editor ${n}`)));
  let task = await owner.post(`${path}/tasks`, { title: 'Start' });

  for (let round = 0; round < 25; round++) {
    const edit = (person, n) =>
      via(n, person).send('PATCH', `${path}/tasks/${task.id}`, {
        title: `Round ${round} by ${n}`,
        updatedAt: task.updatedAt,
      });
    const replies = await Promise.all(people.map(edit));
    expect(tally(replies.map(({ code }) => code ?? 'saved'))).toEqual({ saved: 1, stale: 19 });
    task = replies.find(({ status }) => status === 200).body;
    expect(await via(round, owner).get(`${path}/tasks`)).toEqual([task]);
  }
});

test('two transfers at once leave exactly one owner', async () => {
  const { owner, path, addMember, via } = await cluster();
  const { me } = await owner.get(`${path}/book`);
  const people = [{ ...owner, memberId: me.id }, await addMember('Ben'), await addMember('Cy')];
  let current = people[0];

  for (let round = 0; round < 20; round++) {
    const heirs = people.filter((person) => person !== current);
    const replies = await Promise.all(
      heirs.map(({ memberId }, n) => via(round + n, current).send('POST', `${path}/transfer`, { memberId })),
    );
    expect(tally(replies.map(({ code }) => code ?? 'done'))).toEqual({ done: 1, not_allowed: 1 });
    current = heirs[replies.findIndex(({ code }) => !code)];
    const { event, members } = await via(round, current).get(`${path}/book`);
    expect(members.filter(({ role }) => role === 'owner').map(({ userId }) => userId)).toEqual([current.id]);
    expect(event.ownerId).toBe(current.id);
  }
});

test('a change, a removal and a sign-out reach sockets wherever they are connected', async () => {
  const { owner, event, path, addMember, via } = await cluster();
  const [ben, cy] = [await addMember('Ben'), await addMember('Cy')];
  const [bens, cys] = [await via(1, ben).listen(event.id), await via(2, cy).listen(event.id)];

  await owner.post(`${path}/tasks`, { title: 'Everywhere' });
  for (const { frames } of [bens, cys])
    await eventually(() => expect(frames.at(-1).tasks).toMatchObject([{ title: 'Everywhere' }]));

  await owner.delete(`${path}/members/${ben.memberId}`);
  expect((await via(1, ben).send('GET', `${path}/tasks`)).code).toBe('not_a_member');
  await eventually(() => expect(bens.frames.at(-1).type).toBe('gone'));

  await cy.post('/api/auth/sign-out');
  expect((await via(2, cy).send('GET', '/api/me')).code).toBe('signed_out');
  expect(await cys.closed).toBe(4401);
});

test("a write that is overtaken by another server's, just before it commits, keeps both", async () => {
  const env = await empty();
  const [here, there] = [await serve(env), await serve(env)];
  const { owner, event, path } = await newEvent(here.url);
  const elsewhere = client(there.url, owner.token);
  const { database, books } = here.context;
  const { advance } = database;
  jest.spyOn(database, 'advance').mockImplementationOnce(async (write) => {
    await elsewhere.post(`${path}/tasks`, { title: 'There' });
    await books.read(event.id);
    return advance(write);
  });

  await owner.post(`${path}/tasks`, { title: 'Here' });
  for (const person of [owner, elsewhere])
    expect((await person.get(`${path}/tasks`)).map(({ title }) => title)).toEqual(['There', 'Here']);
});
