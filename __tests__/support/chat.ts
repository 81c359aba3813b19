import { randomUUID } from 'node:crypto';

export const say = (person, path, text, more = {}) =>
  person.post(`${path}/messages`, { clientMsgId: randomUUID(), text, ...more });

export const textsOf = (messages) => messages.map(({ text }) => text);

export const numbered = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => `Message ${first + index}`);

export async function sayAll(person, path, texts) {
  for (const text of texts) await say(person, path, text);
}

/** The same as saying each, in one statement a hundred, for tests that need a long history. */
export async function archive({ db }, eventId, senderId, first, last) {
  const rows = numbered(first, last).map((text, index) => ({
    eventId,
    senderId,
    text,
    seq: first + index,
    id: randomUUID(),
    clientMsgId: randomUUID(),
    sentAt: Date.now(),
  }));
  while (rows.length > 0) await db.insertInto('messages').values(rows.splice(0, 100)).execute();
}

export const tencentId = (person) => person.id.replaceAll('-', '');
