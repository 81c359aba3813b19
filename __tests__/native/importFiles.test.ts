import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { loadFormats } from '../../hooks/import/loadFormats';
import { saveText } from '../../lib/files/saveText';
import { eventSpan } from '../../utils/time/eventDays';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return {
      uri,
      create({ overwrite } = {}) {
        if (mockFiles.has(uri) && !overwrite) throw new Error('The file already exists');
        mockFiles.set(uri, '');
      },
      write: (text) => mockFiles.set(uri, text),
    };
  },
}));

test.each([
  ['sheet-excel-france.csv', 'Cérémonie à l’église'],
  ['sheet-utf16-tabs.csv', '受付 Registration'],
  ['sheet-title-rows-cells.xlsx', 'Load-in'],
  ['bug-windows-zone-no-definition.ics', 'Venue walk-through'],
])('the readers load as a phone resolves them, and read %s', async (file, title) => {
  const { openFile, readSource } = await loadFormats();
  const bytes = new Uint8Array(readFileSync(`__tests__/fixtures/import/${file}`));
  const event = eventSpan({ firstDay: '2027-06-12', lastDay: '2027-06-13' }, 'Europe/Paris');
  const noPause = () => undefined;
  const { rows } = await readSource(await openFile(bytes, noPause), event, {}, noPause);
  expect(rows[0].title).toBe(title);
});

test('an export is written over the last one, then shared', async () => {
  await saveText('Gala timeline.csv', 'first', 'text/csv');
  await saveText('Gala timeline.csv', 'second', 'text/csv');
  const [uri, options] = shareAsync.mock.lastCall;
  expect([mockFiles.get(uri), options.mimeType]).toEqual(['second', 'text/csv']);
});
