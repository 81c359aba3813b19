import { strToU8, zipSync } from 'fflate';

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
