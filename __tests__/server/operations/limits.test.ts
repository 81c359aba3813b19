import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { GALA, newEvent, pdf, signUp, uploadForm } from '../../support/client';
import { installations, times } from '../../support/installations';

const { serveNew } = installations();
const MB = 1024 * 1024;

const pdfOf = (size) => Buffer.concat([pdf()], size);
const moments = (length) => times(length, (n) => ({ title: `Cue ${n}`, startsAt: GALA.startAt }));
const tooLarge = (limit) => ({ status: 413, code: 'too_large', message: expect.stringContaining(limit) });

async function gala(settings?) {
  const server = await serveNew(settings);
  return { server, ...(await newEvent(server.url)) };
}

test('an upload of 25 MB is taken, and one byte more leaves nothing behind', async () => {
  const { server, owner, path } = await gala();
  const upload = (size) => owner.send('POST', `${path}/documents`, uploadForm('plan.pdf', pdfOf(size)));

  expect(await upload(25 * MB + 1)).toMatchObject(tooLarge('25 MB'));
  expect(await upload(30 * MB)).toMatchObject(tooLarge('25 MB'));
  const { body } = await upload(25 * MB);
  expect(body.sizeBytes).toBe(25 * MB);
  expect(readdirSync(join(server.env.DATA_DIR, 'files'))).toEqual([body.fileId]);
  expect(readdirSync(join(server.env.DATA_DIR, 'incoming'))).toEqual([]);
});

test("an owner's storage counts all their events and everyone's uploads, and deleting frees it", async () => {
  const { server, owner, path, addMember } = await gala({ STORAGE_GB_PER_OWNER: String(1 / 1024) });
  const helper = await addMember('Ben', 'team', { perms: { documents: 'edit' } });
  const second = `/api/events/${(await owner.post('/api/events', GALA)).id}`;
  const upload = (person, to) => person.send('POST', `${to}/documents`, uploadForm('a.pdf', pdfOf(MB / 2)));

  const first = await upload(helper, path);
  expect((await upload(owner, second)).status).toBe(200);
  expect(await upload(helper, path)).toMatchObject(tooLarge('GB of files'));
  const other = await newEvent(server.url);
  expect((await upload(other.owner, other.path)).status).toBe(200);
  await owner.delete(`${path}/documents/${first.body.id}`);
  expect((await upload(owner, second)).status).toBe(200);
});

test('a body has 1 MB, and a batch 10 MB and 10,000 changes', async () => {
  const { owner, path } = await gala();
  const padded = (body, size) => ({ ...body, padding: 'x'.repeat(size) });
  const batch = (body) => owner.send('POST', `${path}/moments/batch`, body);

  expect((await owner.send('POST', `${path}/tasks`, padded({ title: 'a' }, MB - 100))).status).toBe(200);
  expect(await owner.send('POST', `${path}/tasks`, padded({ title: 'a' }, MB))).toMatchObject(
    tooLarge('1 MB'),
  );
  expect((await batch(padded({ create: moments(1) }, 10 * MB - 200))).status).toBe(200);
  expect(await batch(padded({}, 10 * MB))).toMatchObject(tooLarge('10 MB'));
  expect((await batch({ create: moments(10_001) })).message).toMatch(/at most 10,?000/);
  expect(await batch({ create: moments(10_000), delete: [GALA.name] })).toMatchObject(tooLarge('10,000'));
});

test('a section holds 20,000 records', async () => {
  const { owner, path } = await gala();
  for (const size of [10_000, 9_999]) await owner.post(`${path}/moments/batch`, { create: moments(size) });

  const two = await owner.send('POST', `${path}/moments/batch`, { create: moments(2) });
  expect(two).toMatchObject(tooLarge('20,000 moments'));
  const last = await owner.post(`${path}/moments`, moments(1)[0]);
  expect(await owner.send('POST', `${path}/moments`, moments(1)[0])).toMatchObject(tooLarge('20,000'));
  await owner.delete(`${path}/moments/${last.id}`);
  expect((await owner.send('POST', `${path}/moments`, moments(1)[0])).status).toBe(200);
});

test('an event holds 2,000 members, whether invited or joining by code', async () => {
  const { server, owner, event, path } = await gala({ RATE_LIMIT: 'off' });
  const invite = (emails) => owner.send('POST', `${path}/invitations`, { emails, role: 'team' });
  const everyone = times(1999, (n) => `crew-${n}@example.com`);
  while (everyone.length > 0) expect((await invite(everyone.splice(0, 200))).status).toBe(200);

  expect(await invite(['one-more@example.com'])).toMatchObject(tooLarge('2,000 members'));
  const late = await signUp(server.url, 'Late');
  expect(await late.send('POST', '/api/join', { code: event.inviteCode })).toMatchObject(tooLarge('2,000'));
});
