import { sql } from 'kysely';
import { eventually, newEvent } from '../../support/client';
import { installations } from '../../support/installations';

const { serveNew } = installations();

/** Each database's own error for a full disk. The whole program meets a real one in faults/. */
const DISK = {
  sqlite: { fill: ['pragma max_page_count = 1'], free: 'pragma max_page_count = 1000000' },
  postgres: {
    fill: [
      `create function refuse() returns trigger language plpgsql as $$
       begin raise exception 'could not extend file' using errcode = 'disk_full'; end $$`,
      'create trigger full_disk before insert on records execute function refuse()',
    ],
    free: 'drop trigger full_disk on records',
  },
};

test('a database on a full disk refuses a write as unavailable, still reads, and recovers', async () => {
  const server = await serveNew({ LOG_LEVEL: 'silent' });
  const { owner, path } = await newEvent(server.url);
  const { db, database } = server.context;
  const { fill, free } = DISK[database.engine];
  const create = Array(50).fill({ title: 'Cue', startsAt: '2031-06-11T10:00:00Z', note: 'x'.repeat(5000) });

  for (const statement of fill) await sql.raw(statement).execute(db);
  expect(await owner.send('POST', `${path}/moments/batch`, { create })).toMatchObject({
    status: 503,
    code: 'unavailable',
    message: expect.stringContaining('disk is full'),
  });
  expect(await owner.get(`${path}/moments`)).toEqual([]);

  await sql.raw(free).execute(db);
  await owner.post(`${path}/moments/batch`, { create });
  expect(await owner.get(`${path}/moments`)).toHaveLength(50);
});

test('a job that fails is retried, and one that is added again while it runs runs again', async () => {
  const server = await serveNew({ LOG_LEVEL: 'silent' });
  const { db, jobs } = server.context;
  const runs = [];
  const job = jobs.define('test', async (payload) => {
    runs.push(payload);
    if (runs.length === 1) throw new Error('Not yet');
    if (runs.length === 2) await job.add(db, 'second', { key: 'k' });
    if (runs.length !== 3) return;
    await job.cancel(db, 'k');
    await job.add(db, 'third', { key: 'k', runAt: Date.now() + 500 });
  });
  await job.add(db, 'first', { key: 'k' });

  await eventually(() => expect(runs).toEqual(['first', 'first', 'second', 'third']), 30_000);
  await eventually(async () => expect(await db.selectFrom('jobs').select('id').execute()).toEqual([]));
});

test('slow work behind requests, such as mail, holds up no job', async () => {
  const { db, jobs } = (await serveNew()).context;
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  for (let mails = 0; mails < 100; mails++) jobs.track(slow);
  await jobs.define('test', async () => finish('ran')).add(db, null);
  expect(await slow).toBe('ran');
});
