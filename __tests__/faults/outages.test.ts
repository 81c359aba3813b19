import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { cableTo } from '../support/cable';
import { client, eventually, newEvent, PASSWORD, pdf, uploadForm } from '../support/client';
import { download, installations } from '../support/installations';
import { runProgram, startProgram } from '../support/program';
import { seaweedForTests } from '../support/seaweed';

const { empty, folder, stopLater } = installations();
const store = seaweedForTests();
const PLAN = Buffer.concat([pdf(), randomBytes(20 * 1024 * 1024)]);

const unavailable = (words) => ({
  status: 503,
  code: 'unavailable',
  message: expect.stringContaining(words),
});

async function serveGala(env) {
  const server = stopLater(await startProgram(env));
  const gala = await newEvent(server.url);
  const upload = () => gala.owner.send('POST', `${gala.path}/documents`, uploadForm('plan.pdf', PLAN));
  return { server, upload, ...gala };
}

test('a full disk refuses writes and uploads clearly, reads go on, and all works once there is room', async () => {
  const env = await empty({}, 'sqlite');
  const { server, owner, path, upload } = await serveGala(env);
  const { body: before } = await upload();
  // The kernel then fails each of this process's writes to a file.
  const limitFiles = (size) => execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${size}:`]);

  limitFiles(0);
  expect(await owner.send('POST', `${path}/tasks`, { title: 'Refused' })).toMatchObject(
    unavailable('disk is full'),
  );
  expect(await upload()).toMatchObject(unavailable('disk is full'));
  expect((await download(owner, path, before.id)).equals(PLAN)).toBe(true);
  limitFiles(10_000_000);
  expect(await upload()).toMatchObject(unavailable('disk is full'));
  expect(readdirSync(join(env.DATA_DIR, 'incoming'))).toEqual([]);

  limitFiles('unlimited');
  await owner.post(`${path}/tasks`, { title: 'Taken' });
  expect((await upload()).status).toBe(200);
  expect(await owner.get(`${path}/book`)).toMatchObject({ tasks: [{ title: 'Taken' }], documents: [{}, {}] });
});

test('an unreachable store refuses files clearly, the rest goes on, and all works once it is back', async () => {
  const bucket = await store.newBucket('outage');
  const cable = stopLater(await cableTo(bucket.settings.S3_ENDPOINT));
  const { owner, path, upload } = await serveGala(
    await empty({ ...bucket.settings, S3_ENDPOINT: cable.url }),
  );
  const [{ body: kept }, { body: doomed }] = [await upload(), await upload()];
  const { url: link } = await owner.get(`${path}/documents/${kept.id}/link`);

  cable.pull();
  expect(await upload()).toMatchObject(unavailable('file store'));
  expect(await owner.send('GET', link)).toMatchObject(unavailable('file store'));
  await owner.delete(`${path}/documents/${doomed.id}`);
  expect(await owner.get(`${path}/documents`)).toEqual([kept]);

  cable.plugIn();
  expect((await download(owner, path, kept.id)).equals(PLAN)).toBe(true);
  await eventually(async () => expect(await bucket.keys()).toEqual([kept.fileId]), 60_000);
  expect((await upload()).status).toBe(200);
}, 240_000);

test('a wrong store key is unavailable to people, and named in the log without the key', async () => {
  const { settings } = await store.newBucket('wrong-key');
  const { server, upload } = await serveGala(await empty({ ...settings, S3_SECRET_ACCESS_KEY: 'mistyped' }));
  expect(await upload()).toMatchObject(unavailable('file store'));
  await eventually(() => expect(server.output()).toContain('SignatureDoesNotMatch'));
  expect(server.output()).not.toContain('mistyped');
}, 240_000);

test('an unreachable database is unavailable, signs nobody out, and all works once it is back', async () => {
  const env = await empty({}, 'postgres');
  const cable = stopLater(await cableTo(env.DATABASE_URL));
  const { owner, event, path } = await serveGala({ ...env, DATABASE_URL: cable.url });
  const elsewhere = client(stopLater(await startProgram(env)).url, owner.token);
  const { frames } = await owner.listen(event.id);

  cable.pull();
  for (const [method, address] of [
    ['GET', '/api/health'],
    ['GET', `${path}/book`],
    ['POST', `${path}/tasks`],
  ])
    expect(await owner.send(method, address)).toMatchObject(unavailable('database'));
  await elsewhere.post(`${path}/tasks`, { title: 'Meanwhile' });
  await elsewhere.post(`${path}/messages`, { clientMsgId: 'm1', text: 'Meanwhile' });

  cable.plugIn();
  await owner.post(`${path}/tasks`, { title: 'Afterwards' });
  await eventually(() => {
    expect(frames.flatMap(({ tasks = [] }) => tasks).map(({ title }) => title)).toEqual([
      'Meanwhile',
      'Afterwards',
    ]);
    expect(frames.flatMap(({ message }) => message?.text ?? [])).toEqual(['Meanwhile']);
  }, 30_000);
});

test('a backup of a busy SQLite server moves it to PostgreSQL and S3, and from there back', async () => {
  const small = await empty({}, 'sqlite');
  const large = await empty((await store.newBucket('moved')).settings, 'postgres');
  const { owner, path, upload } = await serveGala(small);
  const { body: plan } = await upload();
  let person = owner;

  for (const [from, to] of [
    [small, large],
    [large, await empty({}, 'sqlite')],
  ]) {
    const archive = join(folder(), 'book.tar.gz');
    let writing = true;
    const churn = (async () => {
      for (let previous; writing;) {
        const next = await person.post(`${path}/documents`, uploadForm('draft.pdf', pdf()));
        if (previous) await person.delete(`${path}/documents/${previous.id}`);
        previous = next;
      }
    })();
    const backedUp = await runProgram(['backup', archive], { settings: from });
    writing = false;
    await churn;
    expect(backedUp).toMatchObject({ status: 0, stderr: '' });
    expect(await runProgram(['restore', archive], { settings: to })).toMatchObject({ status: 0, stderr: '' });

    const { url } = stopLater(await startProgram(to));
    const { token } = await client(url).post('/api/auth/sign-in', { email: owner.email, password: PASSWORD });
    person = client(url, token);
    for (const { id } of await person.get(`${path}/documents`))
      expect((await download(person, path, id)).equals(id === plan.id ? PLAN : pdf())).toBe(true);
    expect((await download(person, path, plan.id)).length).toBe(PLAN.length);
  }
}, 240_000);
