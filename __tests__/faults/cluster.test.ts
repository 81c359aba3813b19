import { setTimeout as sleep } from 'node:timers/promises';
import { applyUpdate } from '../../utils/book/applyUpdate';
import { client, eventually, GALA, newEvent, pdf, signUp, uploadForm } from '../support/client';
import { ownPostgres, startCluster } from '../support/cluster';
import { download, installations, tally, times } from '../support/installations';
import { createDatabase } from '../support/postgres';
import { seaweedForTests } from '../support/seaweed';

const { stopLater } = installations();
const store = seaweedForTests();

const load = async (person, path) => applyUpdate(undefined, await person.get(`${path}/book`), null);
const content = (book) => book && { ...book, cursor: undefined };

/** Follows only the socket, as a tablet does, and moves on to the next server when it loses one. */
function tablet(servers, first, { token }, eventId) {
  const state = { book: undefined, gaps: 0 };
  let connection;
  let on = true;
  const following = (async () => {
    for (let next = first; on; next++) {
      const person = client(servers[next % servers.length].url, token);
      connection = await person.listen(eventId, state.book?.cursor).catch(() => sleep(50));
      for (let open = connection !== undefined; open && on; await sleep(10)) {
        open = connection.socket.readyState === connection.socket.OPEN;
        for (const frame of connection.frames.splice(0)) {
          if (frame.type === 'gone') state.book = undefined;
          if (frame.type !== 'book') continue;
          const book = applyUpdate(state.book, frame, frame.from);
          if (book === null) state.gaps++;
          else state.book = book;
        }
      }
    }
    connection?.socket.terminate();
  })();
  const stop = () => {
    on = false;
    return following;
  };
  return { state, stop };
}

test('with one of three processes killed and PostgreSQL restarted, every client ends with the fresh book', async () => {
  const postgres = stopLater(await ownPostgres());
  const { settings } = await store.newBucket('cluster');
  const { servers } = stopLater(await startCluster({ ...settings, DATABASE_URL: postgres.url }));
  const { owner, event, path, addMember, setMember } = await newEvent(servers[0].url);
  const roles = ['team', 'client', 'supplier'];
  const people = [owner, ...(await Promise.all(times(17, (n) => addMember(`Person ${n}`, roles[n % 3]))))];
  const tablets = people.map((person, n) => stopLater(tablet(servers, Math.floor(n / 3), person, event.id)));

  const statuses = [];
  const made = [];
  let writing = true;
  async function write(turn) {
    for (; writing; turn++) {
      const person = client(servers[turn % 3].url, owner.token);
      const audience = { visibleRoles: [roles[turn % 5]].filter(Boolean) };
      const [kind, body] = [
        ['moments', { title: `Cue ${turn}`, startsAt: GALA.startAt, ...audience }],
        ['contacts', { name: `Contact ${turn}`, ...audience }],
        ['tasks', { title: `Task ${turn}` }],
        ['documents', uploadForm('plan.pdf', pdf(), audience)],
      ][turn % 4];
      async function send(...call) {
        const reply = await person.send(...call).catch(() => ({ status: 'no answer' }));
        statuses.push(reply.status);
        return reply;
      }
      const { status, body: record } = await send('POST', `${path}/${kind}`, body);
      if (status !== 200) await sleep(20);
      else if (turn % 7 === 0) await send('DELETE', `${path}/${kind}/${record.id}`);
      else made.push([kind, record.id]);
    }
  }
  const writers = Promise.all(times(6, write));
  stopLater({ stop: () => ((writing = false), writers) });
  async function afterMoreWrites() {
    const goal = made.length + 200;
    await eventually(() => expect(made.length).toBeGreaterThan(goal), 120_000);
  }

  await afterMoreWrites();
  await servers[2].stop('SIGKILL');
  await afterMoreWrites();
  await setMember(people[1], { perms: { timeline: 'none' } });
  await postgres.crash();
  await eventually(() => expect(statuses).toContain(503), 60_000);
  await postgres.start();
  await afterMoreWrites();
  await setMember(people[2], { role: 'team' });
  await owner.delete(`${path}/members/${people.pop().memberId}`);
  await afterMoreWrites();
  writing = false;
  await writers;

  expect(new Set(statuses)).toEqual(new Set([200, 204, 503, 'no answer']));
  const books = await Promise.all(people.map((person) => load(client(servers[1].url, person.token), path)));
  expect(made.filter(([kind, id]) => !books[0][kind][id])).toEqual([]);
  for (const [index, { state }] of tablets.entries()) {
    await eventually(() => expect(content(state.book)).toEqual(content(books[index])), 30_000);
    expect(state.gaps).toBe(0);
  }
  for (const id of Object.keys(books[0].documents)) expect(await download(owner, path, id)).toEqual(pdf());
  console.log(`${tablets.length} clients agree after`, tally(statuses));
}, 480_000);

test('processes that start together migrate once, and share one count of wrong passwords', async () => {
  const { servers } = stopLater(await startCluster({ DATABASE_URL: await createDatabase() }, 5));
  const { email } = await signUp(servers[0].url, 'Ada');
  const guess = (n) =>
    client(servers[n % 5].url).send('POST', '/api/auth/sign-in', { email, password: 'wrong' });

  const replies = await Promise.all(times(40, guess));
  expect(tally(replies.map(({ status }) => status))).toEqual({ 401: 10, 429: 30 });
  for (const server of servers) expect(server.output()).not.toContain('"err"');
}, 120_000);
