import fc from 'fast-check';
import { GALA, pdf } from './client';

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\r\nBcc: x', '😀'.repeat(200), 'x'.repeat(6000), '%', '%00', '../..'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', "' or 1=1 --", '${path}', '-1', '1.5', '1e400'],
  ...[
    '0000-00-00T00:00:00Z',
    '2031-02-30T10:00:00Z',
    '9999-12-31T23:59:59.999Z',
    '0001-01-01T00:00:00+23:59',
  ],
  ...['+275760-09-13T00:00:00.000Z', '9'.repeat(30), '00000000-0000-0000-0000-000000000000', 'a.1.b'],
];

const ODD_VALUES = [
  ...ODD_TEXT,
  ...[null, true, 0, -1, 0.5, 2 ** 31, 2 ** 63, -1e308, [], [[]], [null], [{}], {}, { length: 1e9 }],
  { toString: 1, valueOf: 1 },
  JSON.parse('{"__proto__":{"polluted":true},"constructor":1}'),
  JSON.parse(nested(200)),
  Array(3000).fill({}),
];

const BROKEN_JSON = ['{', '{"a":', 'null', '[]', '7', '"text"', '\ufeff{}', '{"a":1e999}', nested(50_000)];

const CONTENT_TYPES = [
  ...['text/plain', 'application/json; charset=utf-16', 'application/x-www-form-urlencoded', '', ';;', 'a/'],
  ...['multipart/form-data', 'multipart/form-data; boundary=', 'multipart/form-data; boundary=cut'],
];

/** Seeded dice. */
export function dice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 300_000 });
  let next = 0;
  const roll = (sides) => rolls[next++ % rolls.length] % sides;
  return { roll, pick: (items) => items[roll(items.length)], oneIn: (sides) => roll(sides) === 0 };
}

/** Mostly what the field accepts, so that a request gets past the first check and meets the later ones. */
function plausible(name, field, world, die) {
  if (field.oneOf?.length > 0) return die.pick(field.oneOf);
  if (field.type === 'object') return fieldsFor(field, world, die);
  if (field.type === 'array') return [plausible(name, field.innerType ?? {}, world, die)];
  if (field.type === 'boolean') return die.oneIn(2);
  if (field.type === 'number') return die.roll(60);
  if (field.type !== 'string') return die.pick([...world.records, ...world.ids]);
  if (name === 'updatedAt') return world.target?.updatedAt ?? GALA.startAt;
  if (/ids?$/i.test(name)) return die.pick(world.ids);
  if (/At$/.test(name)) return GALA[name] ?? GALA.startAt;
  if (/email/i.test(name)) return `someone-${die.roll(5)}@example.com`;
  if (/phone|whatsapp/.test(name)) return '+33612345678';
  return GALA[name] ?? 'Some words';
}

function fieldsFor({ fields }, world, die) {
  const chosen = Object.entries(fields).filter(([, field]) => !field.optional || die.oneIn(3));
  return Object.fromEntries(chosen.map(([name, field]) => [name, plausible(name, field, world, die)]));
}

function spoil(body, names, die) {
  const name = die.pick([...names, ...Object.keys(body), 'constructor']);
  const inner = body[name];
  if (typeof inner !== 'object' || inner === null || die.oneIn(2))
    return { ...body, [name]: die.oneIn(12) ? undefined : die.pick(ODD_VALUES) };
  if (!Array.isArray(inner)) return { ...body, [name]: spoil(inner, [], die) };
  const item = typeof inner[0] === 'object' ? spoil(inner[0], [], die) : die.pick(ODD_VALUES);
  return { ...body, [name]: [item] };
}

function brokenUpload(die) {
  const part = (disposition, content, more = '') =>
    `--cut\r\nContent-Disposition: form-data${disposition}\r\n${more}\r\n${content}\r\n`;
  const fieldName = () =>
    die.pick(['folderId', 'visibleRoles', 'visibleMemberIds', 'id', 'file', '__proto__']);
  const parts = [
    () => part('; name="file"; filename="plan.pdf"', pdf()),
    () =>
      part(`; name="file"; filename="${die.pick(ODD_TEXT)}"`, die.pick([pdf(), '', 'PK\x03\x04', '<html>'])),
    () => part(`; name="${fieldName()}"`, JSON.stringify(die.pick(ODD_VALUES))),
    () => part(`; name="${fieldName()}"`, die.pick(BROKEN_JSON), 'Content-Type: application/json\r\n'),
    () => part('', die.pick(ODD_TEXT)),
  ];
  const whole = `${Array.from({ length: die.roll(4) }, () => die.pick(parts)()).join('')}--cut--\r\n`;
  return die.oneIn(3) ? whole.slice(0, die.roll(whole.length)) : whole;
}

const escaped = (die) =>
  die.oneIn(6)
    ? die.pick(['%', '%zz', '%ff', '%c0%80'])
    : encodeURIComponent(die.pick(ODD_TEXT).toWellFormed());

/** A request for this route in which the address, the headers or the body is wrong. */
export function malformedRequest(route, world, die) {
  const kind = /\/(\w+)\/:id/.exec(route.path)?.[1];
  const target = kind ? world.book[kind]?.at(-1) : world.book.event;
  const known = { eventId: world.book.event.id, userId: world.owner.id, id: target?.id };
  const hasBody = route.body || route.upload;
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    die.oneIn(hasBody ? 12 : 2) ? escaped(die) : (known[name] ?? die.pick(world.ids)),
  );
  const names = [...(route.query ?? []), ...(route.query ?? []), 'constructor'].filter(() => die.oneIn(2));
  const query = names.map((name) => `${name}=${escaped(die)}`).join('&');

  const headers = {
    authorization: die.oneIn(30) ? `Bearer ${escaped(die)}` : `Bearer ${world.owner.token}`,
    'content-type': route.upload ? 'multipart/form-data; boundary=cut' : 'application/json',
    ...(die.oneIn(12) && { 'content-type': die.pick(CONTENT_TYPES) }),
    ...(die.oneIn(12) && { [die.pick(['accept-encoding', 'range', 'if-none-match'])]: escaped(die) }),
  };

  let body = die.pick(BROKEN_JSON);
  if (route.upload) body = brokenUpload(die);
  else if (route.body && !die.oneIn(10)) {
    const schema = route.body.describe();
    body = JSON.stringify(
      spoil(fieldsFor(schema, { ...world, target }, die), Object.keys(schema.fields), die),
    );
  } else if (!route.body && !die.oneIn(3)) body = '';
  else if (die.oneIn(3)) body = Buffer.from([0xff, 0xfe, 0x7b, 0x00, 0xc3]);
  return { method: route.method, path: `${path}?${query}`, headers, body };
}

export function malformedFrame(world, die) {
  if (die.oneIn(10)) return Buffer.from([0xff, die.roll(256), 0x00]);
  if (die.oneIn(10)) return die.pick(BROKEN_JSON);
  const frame = { type: 'subscribe', token: world.owner.token, eventId: world.book.event.id };
  return JSON.stringify(spoil(frame, ['since', 'since', 'eventId'], die));
}
