import { setImmediate } from 'node:timers/promises';
import { times } from './installations';
import { startPostgres } from './postgres';
import { startProgram } from './program';

/** Processes of the built program that start at the same moment, each with a data folder of its own. */
export async function startCluster(settings, size = 3) {
  const starts = await Promise.allSettled(times(size, () => startProgram(settings)));
  const servers = starts.flatMap(({ value }) => value ?? []);
  const stop = () => Promise.all(servers.map((server) => server.stop('SIGKILL')));
  const failed = starts.find(({ reason }) => reason);
  if (!failed) return { servers, stop };
  await stop();
  throw failed.reason;
}

/** A PostgreSQL that a test may crash: it stops without a checkpoint, and recovers from its log. */
export async function ownPostgres() {
  const { url, control, stop } = await startPostgres({ durable: true });
  let running = true;
  async function set(state, ...command) {
    // Lets requests go out first, since pg_ctl blocks this process.
    await setImmediate();
    if (running !== state) control(...command);
    running = state;
  }
  const start = () => set(true, 'start');
  return {
    url,
    start,
    crash: () => set(false, 'stop', '-m', 'immediate'),
    stop: () => start().then(stop),
  };
}
