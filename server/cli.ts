import { existsSync } from 'node:fs';
import { version } from '../package.json';

const HELP = `Production Book ${version}

  production-book                 Serve the API and the web app
  production-book --demo          The same with a sample event, in a data folder of its own
  production-book backup FILE     Write the database and files to one archive, also while serving
  production-book restore FILE    Fill an empty installation from an archive
  production-book check-timeline FILE --zone ZONE --from DATE --to DATE [--json]
                                  Show what importing a run sheet or calendar would add

Settings come from the environment or from .env in this folder: HOST, PORT, DATA_DIR, PUBLIC_URL,
DATABASE_URL, SMTP_URL and the keys of each service.`;

async function run([command, ...rest]: string[]): Promise<void> {
  if (command === '--help' || command === '-h' || rest.includes('--help')) return console.log(HELP);
  if (command === '--version' || command === '-v') return console.log(version);
  if (command === 'check-timeline') return (await import('./commands/checkTimeline')).checkTimeline(rest);

  if (existsSync('.env')) process.loadEnvFile();
  if (command === 'backup') return (await import('./commands/backup')).backup(rest);
  if (command === 'restore') return (await import('./commands/backup')).restore(rest);
  if (command === '--demo') return (await import('./commands/demo')).demo();
  if (command !== undefined) throw new Error(`Unknown command "${command}". See production-book --help.`);
  await (await import('./commands/serve')).serve(process.env);
}

/** The message, and below it the first cause, which is the system's own. */
function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  let root = error;
  while (root.cause instanceof Error) root = root.cause;
  const detail = root.message || (root as NodeJS.ErrnoException).code;
  return root === error ? error.message : `${error.message}\n${detail}`;
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(explain(error));
  process.exitCode = 1;
});
