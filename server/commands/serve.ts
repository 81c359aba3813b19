import { fileURLToPath } from 'node:url';
import { SECOND } from '../../utils/time/days';
import type { Environment } from '../settings';
import { startServer, type RunningServer } from '../startServer';
import { keepHeapSmall } from './keepHeapSmall';

/** Background work that is cut short is taken up again by the next process. */
const STOP_DEADLINE = 25 * SECOND;

async function stopOnSignal({ stop, context: { log } }: RunningServer): Promise<void> {
  setTimeout(() => process.exit(), STOP_DEADLINE).unref();
  await stop().catch((err: unknown) => {
    log.error({ err }, 'could not stop cleanly');
    process.exit(1);
  });
}

export async function serve(env: Environment): Promise<RunningServer> {
  // A log on a full disk, or a closed pipe, must not end the server.
  for (const output of [process.stdout, process.stderr]) output.on('error', () => undefined);
  // The build puts the web app beside this program.
  const webDir = fileURLToPath(new URL('web', import.meta.url));
  const server = await startServer({ env, webDir }).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== 'listen') throw error;
    throw new Error('Cannot listen there. Choose another PORT or HOST.', { cause: error });
  });
  keepHeapSmall();
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void stopOnSignal(server));
  console.log(`Production Book is running at ${server.url}`);
  return server;
}
