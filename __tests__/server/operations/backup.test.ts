import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import { readArchive } from '../../../server/backup/archive';
import { writeArchive } from '../../../server/backup/writeArchive';
import { backup, restore } from '../../../server/commands/backup';
import { appliedMigrations, tablesOf } from '../../../server/database/migrate';
import { connectDatabase } from '../../../server/database/openDatabase';
import { client, eventually, GALA, newEvent, PASSWORD, pdf, signUp, uploadForm } from '../../support/client';
import { download, installations, runningNow, times } from '../../support/installations';

const { empty, folder, serve, serveNew } = installations();
const PLAN = Buffer.concat([pdf('plan'), randomBytes(300_000)]);

beforeEach(() => jest.spyOn(console, 'log').mockImplementation(() => undefined));

async function archivedGala(settings?) {
  const server = await serveNew(settings);
  const gala = await newEvent(server.url);
  const { owner, path } = gala;
  await gala.addMember('Zoë 舞台', 'supplier');
  const [invited] = await owner.post(`${path}/invitations`, { emails: ['late@example.com'], role: 'client' });
  await owner.post(`${path}/venues`, { name: 'Orangerie', address: 'Paris', lat: 48.8638, lng: 2.3226 });
  const create = times(600, (n) => ({ title: `Cue ${n}`, startsAt: GALA.startAt, note: 'é'.repeat(2000) }));
  await owner.post(`${path}/moments/batch`, { create });
  const document = await owner.post(`${path}/documents`, uploadForm('plan.pdf', PLAN));
  const archive = join(folder(), 'book.tar.gz');
  await backup([archive], server.env);
  return { ...gala, server, archive, document, invited };
}

async function restored(archive, engine?) {
  const env = await empty({}, engine);
  await restore([archive], env);
  return serve(env);
}

async function signIn(server, { email }) {
  const { token } = await client(server.url).post('/api/auth/sign-in', { email, password: PASSWORD });
  return client(server.url, token);
}

const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
const lasting = (book) => ({
  name: book.event.name,
  members: byId(book.members).map(({ invitation, ...member }) => member),
  records: byId([...book.venues, ...book.moments, ...book.documents]),
});

const ENGINE_PAIRS =
  globalThis.ENGINE === 'postgres'
    ? [
        ['postgres', 'postgres'],
        ['postgres', 'sqlite'],
        ['sqlite', 'postgres'],
      ]
    : [['sqlite', 'sqlite']];

test.each(ENGINE_PAIRS)('an archive of %s restores into %s', async (from, into) => {
  const { archive, owner, path, document } = await archivedGala(
    from === 'sqlite' ? { DATABASE_URL: undefined } : {},
  );
  const server = await restored(archive, into);
  const again = await signIn(server, owner);

  expect(server.context.database.engine).toBe(into);
  expect(lasting(await again.get(`${path}/book`))).toEqual(lasting(await owner.get(`${path}/book`)));
  expect((await download(again, path, document.id)).equals(PLAN)).toBe(true);
  expect(await again.post(`${path}/tasks`, { title: 'Carry on' })).toMatchObject({ title: 'Carry on' });
});

test('a restore ends every way in that the archive knew', async () => {
  const { server: old, archive, owner, path, event, invited, document } = await archivedGala();
  const { url: fileLink } = await owner.get(`${path}/documents/${document.id}/link`);
  const server = await restored(archive);
  const stranger = await signUp(server.url, 'Stranger');
  const token = old.linkFor(owner.email).searchParams.get('token');

  const replies = await Promise.all([
    client(server.url, owner.token).send('GET', '/api/events'),
    client(server.url).send('POST', '/api/auth/magic-link/use', { token }),
    client(server.url).send('GET', fileLink),
    stranger.send('POST', '/api/join', { code: event.inviteCode }),
    stranger.send('POST', '/api/join', { invitation: invited.invitation }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 404, 404, 404]);

  const book = await (await signIn(server, owner)).get(`${path}/book`);
  const { invitation } = book.members.find(({ id }) => id === invited.id);
  expect(await stranger.post('/api/join', { invitation })).toMatchObject({ role: 'client' });
  const other = await signUp(server.url, 'Other');
  expect(await other.post('/api/join', { code: book.event.inviteCode })).toMatchObject({ role: 'team' });
});

test('a device that was ahead is reset, even once the server has passed its revision', async () => {
  const { archive, owner, path } = await archivedGala();
  await owner.post(`${path}/tasks`, { title: 'Lost with the old server' });
  const { cursor } = await owner.get(`${path}/book`);
  const again = await signIn(await restored(archive), owner);
  for (const title of ['One', 'Two']) await again.post(`${path}/tasks`, { title });

  const update = await again.get(`${path}/book?since=${cursor}`);
  expect(update.reset).toBe(true);
  expect(update.tasks.map(({ title }) => title).sort()).toEqual(['One', 'Two']);
});

test('an archive is private, and holds neither positions nor the signing secret', async () => {
  const { server, archive, owner, event } = await archivedGala();
  const { db } = server.context;
  const today = await owner.post('/api/events', { ...GALA, ...runningNow() });
  await owner.put(`/api/events/${today.id}/locations/${owner.id}`, { lat: 12.34567, lng: 7, accuracyM: 5 });
  await backup([archive], server.env);

  const content = gunzipSync(readFileSync(archive)).toString();
  const secret = await db.selectFrom('meta').select('value').where('name', '=', 'secret').executeTakeFirst();
  expect([event.id, '12.34567', secret.value].map((part) => content.includes(part))).toEqual([
    true,
    false,
    false,
  ]);
  expect(statSync(archive).mode & 0o777).toBe(0o600);
});

test('the backup knows every table that the migrations make', async () => {
  const { db } = (await serveNew()).context;
  const actual = (await db.introspection.getTables()).map(({ name }) => name);
  expect([...tablesOf(await appliedMigrations(db)), 'meta'].sort()).toEqual(actual.sort());
});

test('restore refuses an installation that holds data, and leaves it alone', async () => {
  const { archive } = await archivedGala();
  const server = await serveNew();
  const resident = await signUp(server.url, 'Resident');
  await expect(restore([archive], server.env)).rejects.toThrow('already holds data');
  expect(await resident.get('/api/me')).toMatchObject({ displayName: 'Resident' });
});

test('a damaged archive restores nothing, and the whole one still restores afterwards', async () => {
  const { archive } = await archivedGala();
  const whole = readFileSync(archive);
  const flipped = Buffer.from(whole);
  flipped[whole.length - 100_000] ^= 1;
  const unpacked = gunzipSync(whole);
  const env = await empty();
  const damaged = join(folder(), 'damaged');

  for (const bytes of [
    flipped,
    whole.subarray(0, 2000),
    whole.subarray(0, -100_000),
    whole.subarray(0, -4),
    gzipSync(unpacked.subarray(0, 1024)),
    gzipSync(unpacked.subarray(0, -100_000)),
    pdf(),
    Buffer.alloc(0),
  ]) {
    writeFileSync(damaged, bytes);
    await expect(restore([damaged], env)).rejects.toThrow('Nothing was restored');
    expect(readdirSync(env.DATA_DIR)).not.toContain('files');
  }
  await restore([archive], env);
  expect(console.log).toHaveBeenLastCalledWith(expect.stringContaining('1 event, 2 accounts and 1 file.'));
});

test('an archive from a newer release is refused', async () => {
  const { archive } = await archivedGala();
  const content = gunzipSync(readFileSync(archive));
  content.write('core-9', content.indexOf('core-1'));
  writeFileSync(archive, gzipSync(content));
  await expect(restore([archive], await empty())).rejects.toThrow('newer Production Book (core-9)');
});

test('a backup that fails leaves the previous archive, and nothing beside it', async () => {
  const { server, archive, document } = await archivedGala();
  const before = readFileSync(archive);
  rmSync(join(server.env.DATA_DIR, 'files', document.fileId));

  await expect(backup([archive], server.env)).rejects.toThrow('plan.pdf');
  await expect(backup([join(archive, '../nowhere/x')], server.env)).rejects.toThrow('nowhere');
  expect(readdirSync(join(archive, '..'))).toEqual(['book.tar.gz']);
  expect(readFileSync(archive).equals(before)).toBe(true);
});

test('backup refuses a folder that holds no data', async () => {
  await expect(backup([join(folder(), 'x')], await empty({}, 'sqlite'))).rejects.toThrow(
    'There is no data in',
  );
});

test('a file that is deleted during a backup is in the archive, and leaves the store afterwards', async () => {
  const { server, archive, owner, path, document } = await archivedGala();
  const { db, files } = server.context;
  const stored = () => readdirSync(join(server.env.DATA_DIR, 'files'));
  const store = {
    async open(id) {
      await owner.delete(`${path}/documents/${document.id}`);
      await eventually(async () => {
        const jobs = await db.selectFrom('jobs').select('runAt').where('kind', '=', 'delete-files').execute();
        expect(jobs.filter(({ runAt }) => runAt <= Date.now())).toEqual([]);
      });
      return files.store.open(id);
    },
  };
  const database = await connectDatabase(server.env, () => undefined);
  await writeArchive(archive, { database, store, signal: new AbortController().signal });
  await database.close();

  const entries = {};
  await readArchive(archive, async (name, content) => void (entries[name] = await text(content)));
  expect(entries[`files/${document.fileId}`]).toMatch(/^%PDF/);
  expect(stored()).toEqual([document.fileId]);
  server.clock.ahead = 6 * 60_000;
  await eventually(() => expect(stored()).toEqual([]));
});
