import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import WebSocket from 'ws';
import { startServer } from '../../../server/startServer';
import { ERROR_STATUS } from '../../../utils/model/errors';
import { GALA, newEvent, pdf, uploadForm } from '../../support/client';
import { installations, runningNow } from '../../support/installations';
import { dice, malformedFrame, malformedRequest } from '../../support/malformed';

const { empty, stopLater } = installations();
const SEED = Number(process.env.MALFORMED_SEED ?? 20270105);
const HANG = 20_000;

async function serveWithLog() {
  const logged = [];
  const env = await empty({ RATE_LIMIT: 'off' });
  const server = await startServer({ env, print: () => undefined, writeLog: (line) => logged.push(line) });
  return { ...stopLater(server), logged };
}

/** An event that is running now, with something in every section. */
async function newWorld(url) {
  const { owner, path, addMember } = await newEvent(url, runningNow());
  const member = await addMember('Ben');
  await owner.post(`${path}/documents`, uploadForm('plan.pdf', pdf()));
  for (const kind of ['contacts', 'venues', 'folders', 'moments', 'tasks'])
    await owner.post(`${path}/${kind}`, { name: 'a', title: 'a', address: 'a', startsAt: GALA.startAt });
  const { batchId } = await owner.post(`${path}/moments/batch`, {
    create: [{ ...GALA, title: 'b', startsAt: GALA.endAt }],
  });
  const book = await owner.get(`${path}/book`);
  const records = Object.values(book).filter(Array.isArray).flat();
  return { owner, path, book, records, ids: [owner.id, member.id, batchId, ...records.map(({ id }) => id)] };
}

/** Now and then a request is good enough to sign the owner out, or to delete what later ones aim at. */
async function repaired(world) {
  const { body: book } = await world.owner.send('GET', `${world.path}/book`);
  const intact =
    book.me?.role === 'owner' && world.records.every(({ id }) => JSON.stringify(book).includes(id));
  return intact ? { ...world, book } : newWorld(world.owner.url);
}

async function send(url, { body, headers, ...options }) {
  const sending = request(url, {
    ...options,
    headers: { ...headers, 'content-length': Buffer.byteLength(body) },
    signal: AbortSignal.timeout(HANG),
  });
  const [response] = await once(sending.end(body), 'response');
  return { status: response.statusCode, text: await text(response) };
}

function isClearRefusal({ status, text: body }) {
  const { code, message } = JSON.parse(body).error ?? {};
  return status !== 500 && ERROR_STATUS[code] === status && message?.length > 0;
}

test('8,000 malformed requests, over every route, each get a clear answer', async () => {
  const { url, routes, logged } = await serveWithLog();
  const die = dice(SEED);
  const weighted = routes.flatMap((route) => Array(route.body || route.upload ? 4 : 1).fill(route));
  const faults = new Map();
  let world = await newWorld(url);
  let accepted = 0;

  for (let sent = 0; sent < 8000; sent++) {
    const route = weighted[sent % weighted.length];
    const call = malformedRequest(route, world, die);
    const reply = await send(url, call).catch((error) => ({
      status: 500,
      text: JSON.stringify(String(error)),
    }));
    if (reply.status >= 300 && !isClearRefusal(reply))
      faults.set(`${route.method} ${route.path}`, { ...call, body: String(call.body).slice(0, 600), reply });
    if (reply.status >= 300 || route.method === 'GET') continue;
    accepted++;
    world = await repaired(world);
  }

  expect({ faults, logged: logged.slice(0, 5) }).toEqual({ faults: new Map(), logged: [] });
  // Otherwise the requests would be failing at the door, and testing nothing behind it.
  expect(accepted).toBeGreaterThan(200);
  expect({}.polluted).toBeUndefined();
}, 300_000);

test('2,000 malformed socket frames each get an answer or a close, and other sockets go on', async () => {
  const { url, logged } = await serveWithLog();
  const die = dice(SEED);
  const world = await newWorld(url);
  const bystander = await world.owner.listen(world.book.event.id);
  const outcomes = new Set();
  let socket;

  for (let sent = 0; sent < 2000; sent++) {
    if (socket?.readyState !== WebSocket.OPEN) {
      socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
      await once(socket, 'open');
    }
    const outcome = await new Promise((resolve) => {
      socket.removeAllListeners();
      socket.on('close', (code) => resolve(`closed ${code}`));
      socket.on('message', (data) => {
        const { type, signedOut } = JSON.parse(data);
        if (!signedOut) resolve(type);
      });
      socket.send(malformedFrame(world, die), { binary: die.oneIn(4) });
    });
    outcomes.add(outcome);
  }

  expect([...outcomes]).toEqual(expect.arrayContaining(['error', 'gone', 'book', 'closed 4401']));
  expect(outcomes).not.toContain('closed 1011');
  expect(logged).toEqual([]);
  const update = once(bystander.socket, 'message');
  await world.owner.post(`${world.path}/tasks`, { title: 'Still here' });
  expect(String(await update)).toContain('Still here');
}, 120_000);
