import { once } from 'node:events';
import WebSocket from 'ws';
import { eventually, GALA, newEvent } from '../../support/client';
import { installations, times } from '../../support/installations';

const { serveNew } = installations();

afterEach(() => jest.restoreAllMocks());

async function connect(server, options?) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`, options);
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  return { socket, closed };
}

test('a frame above 4 KB closes the socket', async () => {
  const { socket, closed } = await connect(await serveNew());
  socket.send(JSON.stringify({ type: 'ping' }).padEnd(4096));
  expect(String(await once(socket, 'message').then(([data]) => data))).toBe('{"type":"pong"}');
  socket.send(JSON.stringify({ type: 'ping' }).padEnd(4097));
  expect([1006, 1009]).toContain(await closed);
});

test('a socket that misses a heartbeat is dropped, and one that answers stays', async () => {
  const server = await serveNew();
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const [alive, silent] = [await connect(server), await connect(server, { autoPong: false })];
  const beats = intervals.mock.calls.filter(([, delay]) => delay === 30_000).map(([beat]) => beat);
  expect(beats).toHaveLength(2);

  for (let round = 0; round < 3; round++) {
    beats.forEach((beat) => beat());
    await once(alive.socket, 'ping');
    // The answer to this shows that the server has read the pong before it.
    alive.socket.ping();
    await once(alive.socket, 'pong');
  }
  expect(await silent.closed).toBe(1006);
  expect(alive.socket.readyState).toBe(WebSocket.OPEN);
});

test('a reader that falls far behind is cut off, and the others miss nothing', async () => {
  const server = await serveNew();
  const { owner, event, path } = await newEvent(server.url);
  const [slow, quick] = [await owner.listen(event.id), await owner.listen(event.id)];
  slow.socket.pause();

  const create = times(400, (n) => ({ title: `Cue ${n}`, startsAt: GALA.startAt, note: 'x'.repeat(5000) }));
  let batches = 0;
  while (server.context.live.all.length === 2 && batches < 20) {
    await owner.post(`${path}/moments/batch`, { create });
    batches++;
    await eventually(() =>
      expect(quick.frames.flatMap((frame) => frame.moments ?? []).length).toBe(batches * 400),
    );
  }
  expect(server.context.live.all).toHaveLength(1);
  expect(quick.socket.readyState).toBe(WebSocket.OPEN);
  slow.socket.terminate();
});

test('a stop does not wait for a socket that no longer answers', async () => {
  const server = await serveNew();
  const { socket, closed } = await connect(server);
  socket.pause();
  await server.stop();
  socket.resume();
  expect(await closed).toBeGreaterThanOrEqual(1000);
}, 25_000);
