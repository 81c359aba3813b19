import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { client, eventually, newEvent, PASSWORD, signUp } from '../support/client';
import { serverForTests, startTestServer } from '../support/server';

const server = serverForTests();
const anyone = () => client(server.url);
const tokenFor = (email) => server.linkFor(email).searchParams.get('token');
const signIn = (email, password = PASSWORD) =>
  anyone().send('POST', '/api/auth/sign-in', { email, password });

describe('passwords', () => {
  test('an address is one account however it is typed', async () => {
    const { id } = await signUp(server.url, 'Ada', ' Ada@Example.com ');
    expect((await signIn('ADA@example.com')).body.user).toMatchObject({
      id,
      email: 'ada@example.com',
      displayName: 'Ada',
    });
    const again = await anyone().send('POST', '/api/auth/sign-up', {
      email: 'ada@example.com',
      password: PASSWORD,
      displayName: 'Other',
    });
    expect([again.status, again.code]).toEqual([409, 'email_taken']);
  });

  test('a wrong password and an unknown address get the same reply', async () => {
    const { email } = await signUp(server.url, 'Ben');
    const [wrong, unknown] = [await signIn(email, 'not the password'), await signIn('nobody@example.com')];
    expect([wrong.status, wrong.code]).toEqual([401, 'wrong_credentials']);
    expect(unknown.text).toBe(wrong.text);
  });

  test.each([
    [{ password: 'short' }, 'password', /8 characters/],
    [{ email: 'ada@example' }, 'email', /E-mail must be an address/],
    [{ email: 'a@example.com, b@example.com' }, 'email', /E-mail must be an address/],
    [{ displayName: '  ' }, 'displayName', /Name is required/],
    [{ displayName: { toString: 1 } }, 'displayName', /Name/],
    [{ displayName: 'a\0b' }, 'displayName', /not text/],
  ])('signing up with %j names the field', async (bad, field, message) => {
    const reply = await anyone().send('POST', '/api/auth/sign-up', {
      email: 'new@example.com',
      password: PASSWORD,
      displayName: 'New',
      ...bad,
    });
    expect(reply.body.error).toEqual({ code: 'invalid', field, message: expect.stringMatching(message) });
  });

  test('signing out ends that sign-in and its socket, and no other', async () => {
    const { owner, event } = await newEvent(server.url);
    const tablet = client(server.url, (await signIn(owner.email)).body.token);
    const { closed } = await owner.listen(event.id);
    await owner.post('/api/auth/sign-out');
    expect(await closed).toBe(4401);
    expect((await owner.send('GET', '/api/events')).code).toBe('signed_out');
    expect(await tablet.get('/api/events')).toHaveLength(1);
  });
});

describe('magic links', () => {
  const ask = (email) => anyone().post('/api/auth/magic-link', { email });
  const spend = (who, token, more = {}) => who.send('POST', '/api/auth/magic-link/use', { token, ...more });

  test('one makes the account, works once, and is not spent by being fetched', async () => {
    await ask('cy@example.com');
    await fetch(server.linkFor('cy@example.com'));
    expect((await spend(anyone(), tokenFor('cy@example.com'))).body.user).toMatchObject({
      email: 'cy@example.com',
      emailProven: true,
      hasPassword: false,
    });
    expect((await spend(anyone(), tokenFor('cy@example.com'))).status).toBe(401);
  });

  test('one lasts 15 minutes', async () => {
    await ask('late@example.com');
    server.clock.ahead = 15 * 60_000;
    expect((await spend(anyone(), tokenFor('late@example.com'))).status).toBe(401);
  });

  test("the address's real holder takes an unproven account from whoever made it", async () => {
    const squatter = await signUp(server.url, 'Squatter');
    await ask(squatter.email);
    expect((await spend(anyone(), tokenFor(squatter.email))).status).toBe(200);
    expect((await squatter.send('GET', '/api/me')).status).toBe(401);
    expect((await signIn(squatter.email)).status).toBe(401);
  });

  test("opened while signed in, sign-up's link proves the address and changes nothing else", async () => {
    const dee = await signUp(server.url, 'Dee');
    expect((await spend(dee, tokenFor(dee.email))).body.user.emailProven).toBe(true);
    expect((await dee.get('/api/me')).emailProven).toBe(true);
    expect((await signIn(dee.email)).status).toBe(200);
  });

  test('one resets a forgotten password, which ends other sign-ins', async () => {
    const eve = await signUp(server.url, 'Eve');
    await spend(eve, tokenFor(eve.email));
    await ask(eve.email);
    await spend(anyone(), tokenFor(eve.email), { password: 'a brand new one' });
    expect([(await signIn(eve.email)).status, (await signIn(eve.email, 'a brand new one')).status]).toEqual([
      401, 200,
    ]);
    expect((await eve.send('GET', '/api/me')).status).toBe(401);
  });
});

test('mail goes through SMTP, with links from PUBLIC_URL and names as plain text', async () => {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => simpleParser(stream).then((mail) => (inbox.push(mail), done())),
  });
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  const mailing = await startTestServer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: 'https://book.example.com/',
  });
  try {
    const { owner, path } = await newEvent(mailing.url, { name: 'Gala <b>\r\nBcc: spy@example.com' });
    const [{ link }] = await owner.post(`${path}/invitations`, {
      emails: ['guest@example.com'],
      role: 'client',
    });
    await eventually(() => expect(inbox).toHaveLength(2));

    const invitation = inbox.find(({ to }) => to.text === 'guest@example.com');
    expect(link).toMatch(/^https:\/\/book\.example\.com\/invitation\/\S+$/);
    expect(invitation).toMatchObject({ html: false, text: expect.stringContaining(link) });
    expect(invitation.bcc).toBeUndefined();
    const token = /magic-link\?token=([\w-]+)/.exec(inbox.find((mail) => mail !== invitation).text)[1];
    expect((await owner.post('/api/auth/magic-link/use', { token })).user.emailProven).toBe(true);
    expect(mailing.printed).toEqual([]);
  } finally {
    await mailing.stop();
    await new Promise((closed) => smtp.close(closed));
  }
});
