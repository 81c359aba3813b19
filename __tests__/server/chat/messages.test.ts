import { archive, numbered, say, textsOf } from '../../support/chat';
import { client, eventually, newEvent } from '../../support/client';
import { installations, times } from '../../support/installations';
import { serverForTests } from '../../support/server';

const server = serverForTests({ RATE_LIMIT: 'off' });
const { empty, serve } = installations();

const messagesIn = ({ frames }) =>
  frames.flatMap((frame) => (frame.type === 'message' ? [frame.message] : []));
const seqsOf = (messages) => messages.map(({ seq }) => seq);
const upTo = (last) => times(last, (index) => index + 1);

test('a message is kept once per sender and clientMsgId, and its text stays as typed', async () => {
  const { owner, event, path, addMember } = await newEvent(server.url);
  const ben = await addMember('Ben');
  const body = { clientMsgId: 'one', text: "<b>Doors</b> at 18:00'); --\n🎉" };
  const replies = await Promise.all(times(5, () => owner.post(`${path}/messages`, body)));
  expect(replies).toEqual(times(5, () => replies[0]));
  expect(replies[0]).toMatchObject({
    ...body,
    seq: 1,
    eventId: event.id,
    senderId: owner.id,
    attachmentFileId: null,
  });
  expect(await owner.post(`${path}/messages`, { ...body, text: 'Edited' })).toEqual(replies[0]);
  const bens = await ben.post(`${path}/messages`, body);
  expect(await ben.get(`${path}/messages`)).toEqual([replies[0], { ...bens, seq: 2 }]);
});

test.each([
  [{ text: 'x'.repeat(2001) }, 'text', 'A message can have at most 2000 characters'],
  [{ text: ' \n ' }, 'text', 'A message needs text or an attachment'],
  [{ text: 7 }, 'text', 'A message must be text'],
  [{ clientMsgId: '' }, 'clientMsgId', 'clientMsgId is required'],
  [{ attachmentFileId: 'x' }, 'attachmentFileId', 'attachmentFileId must be a UUID'],
])('bad message %# is refused by its field, and uses up no seq', async (fields, field, message) => {
  const { owner, path } = await newEvent(server.url);
  const reply = await owner.send('POST', `${path}/messages`, { clientMsgId: 'a', text: 'Hello', ...fields });
  expect([reply.status, reply.body.error]).toEqual([400, { code: 'invalid', field, message }]);
  expect(await say(owner, path, 'x'.repeat(2000))).toHaveProperty('seq', 1);
});

test('pages go back and forward without a gap', async () => {
  const { owner, event, path } = await newEvent(server.url);
  await archive(server.context, event.id, owner.id, 1, 130);
  const page = async (query) => textsOf(await owner.get(`${path}/messages?${query}`));
  expect(await page('')).toEqual(numbered(81, 130));
  expect(await page('before=81')).toEqual(numbered(31, 80));
  expect(await page('before=31')).toEqual(numbered(1, 30));
  expect(await page('after=0')).toEqual(numbered(1, 50));
  expect(await page('after=10&before=14')).toEqual(numbered(11, 13));
  expect(await page('after=130')).toEqual([]);
  expect(await page('limit=200')).toEqual(numbered(1, 130));
  for (const query of ['after=-1', 'before=1.5', 'after=', `after=${'9'.repeat(30)}`, 'limit=201', 'limit=0'])
    expect((await owner.send('GET', `${path}/messages?${query}`)).body.error.field).toBe(query.split('=')[0]);
});

test('the socket carries messages only while the member may chat', async () => {
  const { owner, event, path, addMember, setMember } = await newEvent(server.url);
  const [ben, cleo] = [await addMember('Ben'), await addMember('Cleo', 'client')];
  await say(owner, path, 'Before anyone listened');
  const [bens, cleos] = await Promise.all([ben.listen(event.id), cleo.listen(event.id)]);
  const first = await say(owner, path, 'For Ben');
  await eventually(() =>
    expect(bens.frames).toContainEqual({ type: 'message', eventId: event.id, message: first }),
  );
  await setMember(ben, { canChat: false });
  await setMember(cleo, { canChat: true });
  await say(owner, path, 'For Cleo');
  await eventually(() => expect(textsOf(messagesIn(cleos))).toEqual(['For Cleo']));
  await owner.delete(`${path}/members/${ben.memberId}`);
  await eventually(() => expect(bens.frames.at(-1).type).toBe('gone'));
  expect(messagesIn(bens)).toEqual([first]);
  for (const { socket } of [bens, cleos]) socket.close();
});

test('a message whose wake-up was lost still reaches the socket', async () => {
  const { owner, event } = await newEvent(server.url);
  await archive(server.context, event.id, owner.id, 1, 3);
  const listener = await owner.listen(event.id);
  await archive(server.context, event.id, owner.id, 4, 250);
  server.context.bus.publish('missed', {});
  await eventually(() => expect(textsOf(messagesIn(listener))).toEqual(numbered(4, 250)));
  listener.socket.close();
});

test('under writers in two processes, sockets and ?after= each get every message once, in order', async () => {
  const env = await empty({ RATE_LIMIT: 'off' });
  // A SQLite file has one process.
  const servers = [await serve(env), ...(env.DATABASE_URL ? [await serve(env)] : [])];
  const { owner, event, path } = await newEvent(servers[0].url);
  const doors = servers.map(({ url }) => client(url, owner.token));
  const listeners = await Promise.all(doors.map((door) => door.listen(event.id)));

  // Every message goes through both, as a retry after a lost reply may.
  const writing = Promise.all(
    times(60, (index) => doors.map((door) => say(door, path, 'Go', { clientMsgId: `m${index}` }))).flat(),
  );
  const polled = [];
  await eventually(async () => {
    polled.push(...(await owner.get(`${path}/messages?after=${polled.at(-1)?.seq ?? 0}`)));
    expect(polled.at(-1)?.seq).toBe(60);
  }, 40_000);
  await writing;
  expect(seqsOf(polled)).toEqual(upTo(60));
  for (const listener of listeners) await eventually(() => expect(messagesIn(listener)).toEqual(polled));
});

test("the read mark is one's own, only moves forward, and reaches one's other devices", async () => {
  const { owner, event, path, addMember } = await newEvent(server.url);
  const ben = await addMember('Ben');
  await archive(server.context, event.id, owner.id, 1, 5);
  const [owners, bens] = await Promise.all([owner.listen(event.id), ben.listen(event.id)]);
  const read = async (seq) => (await ben.put(`${path}/chat/read`, { seq })).readSeq;
  expect([await read(3), await read(1), await read(99)]).toEqual([3, 3, 5]);
  expect(await ben.get(`${path}/chat`)).toEqual({ lastSeq: 5, readSeq: 5, usesTencent: false });
  expect(await owner.get(`${path}/chat`)).toHaveProperty('readSeq', 0);
  await eventually(() => expect(bens.frames).toContainEqual({ type: 'read', eventId: event.id, readSeq: 5 }));
  await say(ben, path, 'After the marks');
  await eventually(() => expect(textsOf(messagesIn(owners))).toContain('After the marks'));
  expect(owners.frames.filter(({ type }) => type === 'read')).toEqual([]);
  for (const { socket } of [owners, bens]) socket.close();
});
