import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import WebSocket from 'ws';
import { startServer } from '../../../server/startServer';
import { pageSecurity } from '../../../server/http/securityHeaders';
import { coreSettings } from '../../../server/settings';
import { client, eventually, newEvent, PASSWORD, pdf, uploadForm } from '../../support/client';
import { installations, runningNow } from '../../support/installations';

const { empty, folder, stopLater } = installations();

async function serveWebApp(settings = {}) {
  const webDir = folder();
  writeFileSync(join(webDir, 'index.html'), '<title>The app</title>');
  const [logged, printed] = [[], []];
  const server = await startServer({
    env: await empty(settings),
    webDir,
    print: (line) => printed.push(line),
    writeLog: (line) => logged.push(line),
  });
  return { ...stopLater(server), logged, printed, get: (path) => client(server.url).send('GET', path) };
}

const policyOf = ({ headers }) =>
  Object.fromEntries(
    headers
      .get('content-security-policy')
      .split(';')
      .map((directive) => directive.trim().split(' '))
      .map(([name, ...sources]) => [name, sources]),
  );

test('every page gets a policy without inline scripts, and nothing that breaks plain HTTP', async () => {
  const { get } = await serveWebApp();
  for (const page of [await get('/'), await get('/invitation/secret')]) {
    expect(page.text).toContain('The app');
    expect(policyOf(page)).toMatchObject({
      'script-src': ["'self'", "'wasm-unsafe-eval'"],
      'connect-src': ["'self'", 'blob:', 'data:'],
      'img-src': expect.arrayContaining(['https://tile.openstreetmap.org']),
      'frame-ancestors': ["'self'"],
    });
    expect(policyOf(page)).not.toHaveProperty('upgrade-insecure-requests');
    expect(page.headers.get('strict-transport-security')).toBeNull();
    expect(page.headers.get('referrer-policy')).toBe('strict-origin');
  }
  const { headers } = await get('/api/health');
  expect(policyOf({ headers })['default-src']).toEqual(["'none'"]);
  expect([headers.get('cache-control'), headers.get('x-content-type-options')]).toEqual([
    'no-store',
    'nosniff',
  ]);
});

test('the policy follows the settings', async () => {
  const { get } = await serveWebApp({
    PUBLIC_URL: 'https://book.example.com',
    MAP_TILE_URL: 'https://{s}.tiles.example.com:8443/{z}/{x}/{y}.png?key=secret',
  });
  const page = await get('/');
  expect(policyOf(page)['img-src'].at(-1)).toBe('https://*.tiles.example.com:8443');
  expect(page.headers.get('strict-transport-security')).toBe('max-age=31536000');
});

test("Tencent's hosts are allowed once it is set up", () => {
  const { directives } = pageSecurity(coreSettings({}), { TENCENT_SDK_APP_ID: '1' }).contentSecurityPolicy;
  expect(directives.connectSrc).toEqual(
    expect.arrayContaining(['wss://*.im.qcloud.com', 'wss://*.my-imcloud.com']),
  );
});

test('odd addresses get a refusal or the app, and never a file outside it', async () => {
  const { get, logged } = await serveWebApp();
  for (const path of [
    '/%',
    '/%00',
    '/..%2f..%2fetc%2fpasswd',
    '//',
    `/${'a'.repeat(3000)}`,
    '/index.html/x',
  ]) {
    const { status, text } = await get(path);
    expect([path, status === 200 ? text : status < 500]).toEqual([
      path,
      status === 200 ? '<title>The app</title>' : true,
    ]);
  }
  expect(logged).toEqual([]);
});

test('the fullest log is JSON, and holds no token, link, password, text or position', async () => {
  const { url, context, logged, printed, get } = await serveWebApp({ LOG_LEVEL: 'debug' });
  const { owner, event, path } = await newEvent(url, runningNow());
  await owner.listen(event.id);
  await owner.post(`${path}/invitations`, { emails: ['guest@example.com'], role: 'team' });
  const mailed = printed.map((line) => new URL(line.split(' ').pop()));
  for (const { pathname, search } of mailed) await get(pathname + search);
  const { id } = await owner.post(`${path}/documents`, uploadForm('plan.pdf', pdf()));
  const { url: link } = await owner.get(`${path}/documents/${id}/link`);
  for (const address of [link, `${link}%`, `${link}/more`]) await get(address);
  await once(new WebSocket(url.replace('http', 'ws') + link), 'close');
  await owner.post(`${path}/messages`, { clientMsgId: 'm1', text: 'Confidential words' });
  await owner.put(`${path}/locations/${owner.id}`, { lat: 48.123456, lng: 2, accuracyM: 5 });

  // A database's error quotes the row that it refused.
  const refuseTasks = {
    postgres: "alter table records add check (kind <> 'tasks')",
    sqlite: "create trigger refuse before insert on records begin select raise(abort, 'no'); end",
  };
  await sql.raw(refuseTasks[context.database.engine]).execute(context.db);
  expect((await owner.send('POST', `${path}/tasks`, { title: 'Confidential words' })).status).toBe(500);
  context.jobs.track((async () => JSON.parse('Confidential words'))());

  await eventually(() =>
    expect(logged.map((line) => JSON.parse(line))).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ msg: 'request', route: '/api/files/:link', status: 200 }),
        expect.objectContaining({ msg: 'request failed', route: '/api/events/:eventId/tasks' }),
        expect.objectContaining({ msg: 'background work failed' }),
      ]),
    ),
  );
  const secrets = [
    ...[owner.token, PASSWORD, event.inviteCode, link.slice(-40), 'Confidenti', '48.123456'],
    ...mailed.map(({ href }) => /[\w-]{43}/.exec(href)[0]),
  ];
  expect(logged.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
});
