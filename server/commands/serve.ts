import { fileURLToPath } from 'node:url';
import type { Environment } from '../settings';
import { startServer, type RunningServer } from '../startServer';

export async function serve(env: Environment): Promise<RunningServer> {
  // The build puts the web app beside this program.
  const server = await startServer({ env, webDir: fileURLToPath(new URL('web', import.meta.url)) });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stop());
  console.log(`Production Book is running at ${server.url}`);
  return server;
}
