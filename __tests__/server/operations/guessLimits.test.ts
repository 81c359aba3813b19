import { DAY, MINUTE } from '../../../utils/time/days';
import { client, newEvent, PASSWORD, signUp } from '../../support/client';
import { installations, tally, times } from '../../support/installations';

const { empty, serve, serveNew } = installations();
const BEHIND_PROXY = { TRUST_PROXY: '127.0.0.1' };

async function signIn(server, email, password, from = '192.0.2.1') {
  const response = await fetch(`${server.url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': from },
    body: JSON.stringify({ email, password }),
  });
  await response.text();
  return response.status;
}

const together = async (length, attempt) => tally(await Promise.all(times(length, attempt)));

test('ten wrong passwords stop that account at that address, for 15 minutes', async () => {
  const server = await serveNew(BEHIND_PROXY);
  const [ada, ben] = [await signUp(server.url, 'Ada'), await signUp(server.url, 'Ben')];

  expect(await together(15, () => signIn(server, ada.email, 'wrong'))).toEqual({ 401: 10, 429: 5 });
  expect(await signIn(server, ada.email, PASSWORD)).toBe(429);
  expect(await signIn(server, ben.email, PASSWORD)).toBe(200);
  expect(await signIn(server, ada.email, PASSWORD, '192.0.2.2')).toBe(200);
  server.clock.ahead = 15 * MINUTE;
  expect(await signIn(server, ada.email, PASSWORD)).toBe(200);
});

test('only failures count', async () => {
  const server = await serveNew();
  const { email } = await signUp(server.url, 'Ada');
  expect(await together(15, () => signIn(server, email, PASSWORD))).toEqual({ 200: 15 });
});

test('a forwarded address counts only from a trusted proxy', async () => {
  for (const TRUST_PROXY of [undefined, '10.0.0.0/8']) {
    const server = await serveNew({ TRUST_PROXY });
    const statuses = await together(12, (n) => signIn(server, 'a@example.com', 'wrong', `192.0.2.${n}`));
    expect(statuses).toEqual({ 401: 10, 429: 2 });
  }
});

test("what a client writes before the proxy's own entry is ignored", async () => {
  const server = await serveNew(BEHIND_PROXY);
  const guess = (n) => signIn(server, 'a@example.com', 'wrong', `198.51.100.${n}, 192.0.2.1`);
  expect(await together(12, guess)).toEqual({ 401: 10, 429: 2 });
});

test('an account that is tried from everywhere is capped, and its magic link still works', async () => {
  const server = await serveNew(BEHIND_PROXY);
  const { email } = await signUp(server.url, 'Ada');
  expect(await together(102, (n) => signIn(server, email, 'wrong', `192.0.2.${n}`))).toEqual({
    401: 100,
    429: 2,
  });

  await client(server.url).post('/api/auth/magic-link', { email });
  const token = server.linkFor(email).searchParams.get('token');
  expect(await client(server.url).post('/api/auth/magic-link/use', { token })).toMatchObject({
    user: { email },
  });
});

test('wrong codes are capped for an account and for an address, and an invitation still works', async () => {
  const server = await serveNew();
  const { owner, event, path } = await newEvent(server.url);
  const guess = async (person) => (await person.send('POST', '/api/join', { code: 'OOOOOO' })).status;
  const [ada, ben, ...crowd] = await Promise.all(times(31, (n) => signUp(server.url, `Crew ${n}`)));

  expect(await together(12, () => guess(ada))).toEqual({ 404: 10, 429: 2 });
  const refusal = await ada.send('POST', '/api/join', { code: event.inviteCode });
  expect(refusal).toMatchObject({ code: 'too_often', message: expect.stringContaining('10 in 15 minutes') });
  const [{ invitation }] = await owner.post(`${path}/invitations`, { emails: [ada.email], role: 'team' });
  expect(await ada.post('/api/join', { invitation })).toMatchObject({ status: 'active' });

  expect(await together(290, (n) => guess(crowd[n % 29]))).toEqual({ 404: 290 });
  expect(await guess(ben)).toBe(429);
});

test('the count outlives a restart, and RATE_LIMIT=off lifts it', async () => {
  const env = await empty();
  const first = await serve(env);
  await together(10, () => signIn(first, 'a@example.com', 'wrong'));
  await first.stop();
  expect(await signIn(await serve(env), 'a@example.com', 'wrong')).toBe(429);
  expect(await signIn(await serve({ ...env, RATE_LIMIT: 'off' }), 'a@example.com', 'wrong')).toBe(401);
});

test('a sign-in ends after 60 days without use, and use keeps it alive', async () => {
  const server = await serveNew();
  const [busy, idle] = [await signUp(server.url, 'Busy'), await signUp(server.url, 'Idle')];
  server.clock.ahead = 59 * DAY;
  await busy.get('/api/me');
  server.clock.ahead = 61 * DAY;

  expect((await busy.send('GET', '/api/me')).status).toBe(200);
  expect((await idle.send('GET', '/api/me')).code).toBe('signed_out');
  expect(await (await idle.listen('any')).closed).toBe(4401);
});

test('a new password ends the other sign-ins and their sockets', async () => {
  const server = await serveNew();
  const { owner, event } = await newEvent(server.url);
  const { closed } = await owner.listen(event.id);
  await client(server.url).post('/api/auth/magic-link', { email: owner.email, resetPassword: true });
  const token = server.linkFor(owner.email).searchParams.get('token');
  await client(server.url).post('/api/auth/magic-link/use', { token, password: 'a new password' });

  expect(await closed).toBe(4401);
  expect((await owner.send('GET', '/api/me')).code).toBe('signed_out');
});

test('the database holds no token, link or password in the clear', async () => {
  const server = await serveNew();
  const { token, email } = await signUp(server.url, 'Ada');
  const rows = ['users', 'sessions', 'magicLinks', 'jobs'].map((table) =>
    server.context.db.selectFrom(table).selectAll().execute(),
  );
  const stored = JSON.stringify(await Promise.all(rows));
  const secrets = [token, PASSWORD, server.linkFor(email).searchParams.get('token')];
  expect([email, ...secrets].filter((value) => stored.includes(value))).toEqual([email]);
});
