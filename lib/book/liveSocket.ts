import type { Frame } from '../../utils/model/live';
import { SECOND } from '../../utils/time/days';
import { serverUrl } from '../preferences';

const PING_EVERY = 15 * SECOND;
const ANSWER_WITHIN = 10 * SECOND;

export interface LiveSocket {
  send(frame: object): void;
  /** Finds out soon whether the other end is still there. */
  check(): void;
  /** Does not call `closed`. */
  close(): void;
}

/** Bad Wi-Fi kills a socket without a word, so one that stops answering counts as closed. */
export function openLiveSocket(listener: { frame(frame: Frame): void; closed(): void }): LiveSocket {
  const socket = new WebSocket(serverUrl('/api/live').replace(/^http/, 'ws'));
  const unsent: object[] = [];
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function send(frame: object): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
    else unsent.push(frame);
  }

  function close(): void {
    clearInterval(pinging);
    clearTimeout(deadline);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function giveUp(): void {
    close();
    listener.closed();
  }

  function check(): void {
    deadline ??= setTimeout(giveUp, ANSWER_WITHIN);
    send({ type: 'ping' });
  }

  const pinging = setInterval(check, PING_EVERY);
  socket.onopen = () => unsent.splice(0).forEach(send);
  socket.onmessage = ({ data }) => {
    clearTimeout(deadline);
    deadline = undefined;
    listener.frame(JSON.parse(data as string) as Frame);
  };
  socket.onclose = giveUp;
  // Every error ends in a close.
  socket.onerror = () => undefined;
  check();
  return { send, check, close };
}
