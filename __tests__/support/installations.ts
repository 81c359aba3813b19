import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, HOUR, toIso } from '../../utils/time/days';
import { createDatabase } from './postgres';
import { startTestServer } from './server';

/** Folders and servers for tests that need several. Whatever a test made is gone when it ends. */
export function installations() {
  const undo = [];
  afterEach(async () => {
    for (const step of undo.splice(0).reverse()) await step();
  });

  function folder() {
    const path = mkdtempSync(join(tmpdir(), 'production-book-'));
    undo.push(() => rmSync(path, { recursive: true, force: true }));
    return path;
  }

  /** The settings of an installation that holds nothing yet. */
  const empty = async (settings = {}, engine = globalThis.ENGINE) => ({
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: folder(),
    ...(engine === 'postgres' && { DATABASE_URL: await createDatabase() }),
    ...settings,
  });

  /** Takes anything with a `stop`. */
  function stopLater(running) {
    undo.push(() => running.stop());
    return running;
  }

  const serve = async (env) => stopLater(await startTestServer(env));

  return { folder, empty, serve, stopLater, serveNew: async (settings?) => serve(await empty(settings)) };
}

/** How often each value occurs, as in `{ 200: 1, 409: 19 }`. */
export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

export async function download(person, path, documentId) {
  const { url } = await person.get(`${path}/documents/${documentId}/link`);
  const response = await fetch(person.url + url);
  if (!response.ok) throw new Error(`Download of ${documentId}: ${response.status} ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

/** The dates of an event that is under way, as sharing a position needs. */
export const runningNow = () => ({ startAt: toIso(Date.now() - HOUR), endAt: toIso(Date.now() + 2 * DAY) });
