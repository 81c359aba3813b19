import { strToU8, zipSync } from 'fflate';
import { openFile, openText } from '../../../utils/import/openSource';
import { readSource } from '../../../utils/import/readSource';
import { eventSpan } from '../../../utils/time/eventDays';
import { clockIn, dayIn } from '../../../utils/time/zone';

export const noPause = () => undefined;

export const spanOf = (firstDay, lastDay = firstDay, zone = 'Europe/Paris') =>
  eventSpan({ firstDay, lastDay }, zone);

/** Friday to Sunday. */
export const WEEKEND = spanOf('2027-06-11', '2027-06-13');

export async function read(content, event = WEEKEND, choices = {}) {
  const source = await (typeof content === 'string'
    ? openText(content, noPause)
    : openFile(content, noPause));
  return readSource(source, event, choices, noPause);
}

/** Each row as "06-12 19:00 06-12 21:00 Dinner", then each error as "4 invalid time". */
export async function outline(content, event = WEEKEND, choices = {}) {
  const { rows, errors } = await read(content, event, choices);
  const at = (instant) =>
    instant && `${dayIn(instant, event.timeZone).slice(5)} ${clockIn(instant, event.timeZone)}`;
  return [
    ...rows.map((row) => [at(row.startsAt), at(row.endsAt), row.title].filter(Boolean).join(' ')),
    ...errors.map(({ line, reason }) => `${line} ${reason}`),
  ];
}

/** Each entry is its lines joined by "|". */
export const calendarOf = (...entries) =>
  [
    'BEGIN:VCALENDAR',
    ...entries.flatMap((entry) => ['BEGIN:VEVENT', ...entry.split('|'), 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');

export const sheetXml = (rows) =>
  rows
    .map((cells, index) => {
      const cell = (value, column) => {
        const at = `r="${String.fromCharCode(65 + column)}${index + 1}"`;
        if (typeof value === 'string') return `<c ${at} t="inlineStr"><is><t>${value}</t></is></c>`;
        return typeof value === 'number'
          ? `<c ${at}><v>${value}</v></c>`
          : `<c ${at} s="1"><v>${value.serial}</v></c>`;
      };
      return `<row r="${index + 1}">${cells.map(cell).join('')}</row>`;
    })
    .join('');

/** Each worksheet is `{name, xml, hidden}`. A cell `{serial}` in `sheetXml` is formatted as a date. */
export function workbookOf(sheets, properties = '') {
  const relation = (id, type, target) =>
    `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  const tabs = sheets.map(
    ({ name, hidden }, n) =>
      `<sheet name="${name}" sheetId="${n + 1}" ${hidden ? 'state="hidden" ' : ''}r:id="s${n}"/>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${sheets.map((_, n) => relation(`s${n}`, 'worksheet', `worksheets/sheet${n}.xml`)).join('')}${relation('y', 'styles', 'styles.xml')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      sheets.map(({ xml }, n) => [
        `xl/worksheets/sheet${n}.xml`,
        `<worksheet><sheetData>${xml}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
