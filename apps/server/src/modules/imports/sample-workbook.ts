import { strToU8, zipSync } from 'fflate';

/** `{ serial }` is a date, time or duration, as a spreadsheet stores it. */
type Value = string | number | { serial: number } | null;

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cell(value: Value, column: number, row: number): string {
  const at = `r="${String.fromCharCode(65 + column)}${row}"`;
  if (value === null) return '';
  if (typeof value === 'string') return `<c ${at} t="inlineStr"><is><t>${value}</t></is></c>`;
  return typeof value === 'number'
    ? `<c ${at}><v>${value}</v></c>`
    : `<c ${at} s="1"><v>${value.serial}</v></c>`;
}

function sheet(rows: Value[][]): string {
  const written = rows.map(
    (values, index) =>
      `<row r="${index + 1}">${values.map((value, column) => cell(value, column, index + 1)).join('')}</row>`,
  );
  return `<worksheet><sheetData>${written.join('')}</sheetData></worksheet>`;
}

/** The smallest XLSX file that holds these sheets, for tests and benchmarks. */
export function sampleWorkbook(sheets: Record<string, Value[][]>, settings = ''): Uint8Array {
  const each = (write: (name: string, at: number) => string) =>
    Object.keys(sheets).map(write).join('');
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><workbookPr ${settings}/><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="s${at}" Type="${RELATIONS}/worksheet" Target="${at}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(Object.values(sheets).map((rows, at) => [`xl/${at}.xml`, sheet(rows)])),
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
