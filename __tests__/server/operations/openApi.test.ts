import fastify from 'fastify';
import { REPLIES } from '../../../server/http/replies';
import { client, GALA, newEvent, PASSWORD, pdf, uploadForm } from '../../support/client';
import { runningNow } from '../../support/installations';
import { serverForTests } from '../../support/server';

const server = serverForTests();

/** Fastify's validator, made to change nothing in what it judges. */
async function faultsOf(description, schema, value) {
  const customOptions = { strict: false, coerceTypes: false, useDefaults: false };
  const judge = fastify({ ajv: { customOptions } });
  const body = { ...schema, components: description.components };
  judge.post('/', { schema: { body } }, () => ({}));
  return (await judge.inject({ method: 'POST', url: '/', payload: value })).json().message;
}

test('every described reply belongs to a route', () => {
  const routes = server.routes.map(({ method, path }) => `${method} ${path}`);
  expect(Object.keys(REPLIES).filter((route) => !routes.includes(route))).toEqual([]);
});

test('real replies are as described', async () => {
  const description = await client(server.url).get('/api/openapi.json');
  const { owner, path, addMember } = await newEvent(server.url, runningNow());
  const supplier = await addMember('Sam', 'supplier');
  async function expectDescribed(person, method, address, body?) {
    const reply = await person.send(method, address, body);
    const template = address.replace(path, '/api/events/{eventId}').replace(/[0-9a-f-]{36}/, '{id}');
    const { responses } = description.paths[template][method.toLowerCase()];
    const { schema } = (responses[reply.status] ?? responses.default).content['application/json'];
    expect([address, await faultsOf(description, schema, reply.body)]).toEqual([address, undefined]);
    return reply.body;
  }

  const fields = { name: 'a', title: 'a', address: 'a', startsAt: GALA.startAt };
  for (const kind of ['contacts', 'venues', 'folders', 'moments', 'tasks', 'documents']) {
    const body = kind === 'documents' ? uploadForm('a.pdf', pdf()) : fields;
    const { id, updatedAt } = await expectDescribed(owner, 'POST', `${path}/${kind}`, body);
    await expectDescribed(owner, 'PATCH', `${path}/${kind}/${id}`, { ...fields, updatedAt });
    await expectDescribed(owner, 'GET', `${path}/${kind}`);
  }
  await expectDescribed(owner, 'POST', `${path}/invitations`, { emails: ['a@example.com'], role: 'team' });
  await expectDescribed(owner, 'POST', '/api/auth/sign-in', { email: owner.email, password: PASSWORD });
  const { fileId } = await expectDescribed(owner, 'POST', `${path}/attachments`, uploadForm('a.pdf', pdf()));
  await expectDescribed(owner, 'POST', `${path}/messages`, { clientMsgId: 'm', attachmentFileId: fileId });
  await owner.put(`${path}/locations/${owner.id}`, { lat: 1, lng: 2 });
  expect(await expectDescribed(owner, 'GET', `${path}/locations`)).toHaveLength(1);
  for (const person of [owner, supplier])
    for (const address of ['/api/me', '/api/events', '/api/info', `${path}/book`, `${path}/changes`])
      await expectDescribed(person, 'GET', address);
  for (const route of ['chat', 'receipts', 'imports'])
    await expectDescribed(owner, 'GET', `${path}/${route}`);
  expect(await expectDescribed(owner, 'POST', `${path}/tasks`, {})).toHaveProperty('error.field', 'title');

  const { schema } = description.paths['/api/me'].get.responses[200].content['application/json'];
  expect(await faultsOf(description, schema, { ...owner.user, emailProven: 'no' })).toMatch('emailProven');
});
