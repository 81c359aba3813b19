import { randomUUID } from 'node:crypto';
import { GALA, newEvent, signUp } from '../support/client';
import { serverForTests } from '../support/server';

const server = serverForTests();

async function signOutWith(type, body) {
  const { token } = await signUp(server.url, 'Ada');
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  return fetch(`${server.url}/api/auth/sign-out`, { method: 'POST', headers, body });
}

// axios, urllib and `curl -d ''` all name a form on a POST that holds nothing.
test.each([
  'application/x-www-form-urlencoded',
  'application/octet-stream',
  'application/json; charset=utf-8',
])('a request without a body may name %s', async (type) =>
  expect((await signOutWith(type, '')).status).toBe(204),
);

test('a form is refused with what to send instead', async () => {
  const reply = await signOutWith('application/x-www-form-urlencoded', 'a=1');
  expect((await reply.json()).error).toEqual({
    code: 'invalid',
    message: 'Send the body as application/json',
  });
});

test('an id made in capitals, as uuidgen makes it on macOS, works in a path too', async () => {
  const { owner, path } = await newEvent(server.url);
  const [id, batchId] = [randomUUID().toUpperCase(), randomUUID().toUpperCase()];
  await owner.post(`${path}/tasks`, { id, title: 'Sweep' });
  await owner.post(`${path}/moments/batch`, { batchId, create: [{ title: 'Cue', startsAt: GALA.startAt }] });
  await owner.delete(`${path}/tasks/${id}`);
  await owner.post(`${path}/moments/batch/${batchId}/undo`);
  expect(await owner.get(`${path}/book`)).toMatchObject({ tasks: [], moments: [] });
});
