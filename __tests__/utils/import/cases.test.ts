import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { read, spanOf } from './support';

const casesIn = (folder) =>
  JSON.parse(readFileSync(join(folder, 'cases.json'), 'utf8')).map((it) => [it.file, { ...it, folder }]);

const own = casesIn(join(__dirname, '../../fixtures/import'));
const more = process.env.MORE_IMPORT_CASES ? casesIn(process.env.MORE_IMPORT_CASES) : [];

test.each([...new Map([...more, ...own])])(
  '%s',
  async (file, { folder, event, moments, errorLines, refuse }) => {
    const reading = await read(
      readFileSync(join(folder, file)),
      spanOf(event.start, event.end, event.timeZone),
    );
    const statesKey = moments.some((moment) => 'isKey' in moment);
    const listed = (rows) =>
      rows.map((row) => JSON.stringify([row.startsAt, row.endsAt, row.title, statesKey && row.isKey])).sort();

    expect(listed(reading.rows)).toEqual(listed(moments));
    expect(reading.errors.map((error) => error.line)).toEqual(errorLines);
    expect(reading.ambiguous !== null).toBe(refuse !== undefined);
  },
);
