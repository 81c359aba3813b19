import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { version } from '../../package.json';
import { client, eventually, newEvent } from '../support/client';
import { installations } from '../support/installations';
import { freePort } from '../support/postgres';
import { runProgram, startProgram } from '../support/program';

const { folder, stopLater } = installations();
const failure = (words) => ({ status: 1, stdout: '', stderr: expect.stringContaining(words) });

test('--help and --version answer, and a wrong command says where to look', async () => {
  expect(await runProgram(['--version'])).toEqual({ status: 0, stdout: `${version}\n`, stderr: '' });
  expect(await runProgram(['--help'])).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('backup FILE'),
  });
  expect(await runProgram(['bakup'])).toEqual(failure('--help'));
  expect(await runProgram(['backup'])).toEqual(failure('Usage: production-book backup FILE'));
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'book.example.com' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://127.0.0.1/book' }],
  ['SIGN_UP', { SIGN_UP: 'closed' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['TRUST_PROXY', { TRUST_PROXY: '0.0.0.0/0' }],
  ['S3_ENDPOINT', { S3_BUCKET: 'book' }],
])('a bad %s stops the start with its name', async (name, settings) => {
  expect(await runProgram([], { settings, cwd: folder() })).toEqual(failure(name));
});

test('settings are read from .env', async () => {
  const cwd = folder();
  writeFileSync(join(cwd, '.env'), 'LOG_LEVEL=loud\n');
  expect(await runProgram([], { cwd })).toEqual(failure('LOG_LEVEL must be'));
});

test('a database that does not answer stops the start, without showing its password', async () => {
  const DATABASE_URL = `postgres://book:hunter2@127.0.0.1:${await freePort()}/book`;
  const result = await runProgram([], { settings: { DATABASE_URL }, cwd: folder() });
  expect(result).toEqual(failure('DATABASE_URL'));
  expect(result.stderr).not.toContain('hunter2');
});

test('a port that is taken stops the start', async () => {
  const { port } = new URL(stopLater(await startProgram()).url);
  expect(await runProgram([], { settings: { PORT: port }, cwd: folder() })).toEqual(failure('PORT'));
});

test('SIGTERM lets a request under way finish, closes the sockets and exits with 0', async () => {
  const { url, child } = stopLater(await startProgram());
  const { owner, event, path } = await newEvent(url);
  const { closed } = await owner.listen(event.id);
  const slow = request(`${url}${path}/tasks`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exited = once(child, 'exit');
  child.kill('SIGTERM');
  await closed;
  await eventually(() => expect(client(url).get('/api/health')).rejects.toThrow());
  const [response] = await once(slow.end('{"title":"Just in time"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toEqual([0, null]);
});
