import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A connection to a loopback server that a test can pull out and plug in again. Use its `url` instead. */
export async function cableTo(target) {
  const url = new URL(target);
  const { port } = url;
  const sockets = new Set();
  let plugged = true;
  const relay = createServer((near) => {
    if (!plugged) return near.once('data', () => near.destroy()).on('error', () => undefined);
    const far = connect(Number(port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => undefined).on('close', () => to.destroy());
      from.pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String(relay.address().port);

  function pull() {
    plugged = false;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }
  return {
    url: url.href,
    pull,
    plugIn: () => void (plugged = true),
    stop() {
      pull();
      relay.close();
    },
  };
}
