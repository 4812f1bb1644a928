import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

export const CSV_SAMPLE_NAMES = [
  'acuity.csv',
  'fresha.csv',
  'google-contacts.csv',
  'spreadsheet.csv',
  'square.csv',
];

export const EXPECTED_CUSTOMERS = JSON.parse(readSample('expected.json'));

export function readSample(fileName) {
  return readFileSync(new URL(fileName, import.meta.url));
}

/** Sends `content`, CSV text or any bytes, to the import of `kind`. */
export function postImport(member, kind, content, fields = {}) {
  return member
    .post(`/imports/${kind}`)
    .field(fields)
    .attach('file', Buffer.from(content), 'import.csv');
}

export function createXlsx(rows) {
  return createWorkbook({ Sheet1: rows });
}

export function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy hh:mm',
  }));
  return writeXlsxFile(sheets).toBuffer();
}

/** Returns the XLSX sample with `rowsXml` after its last row, which is row 8. */
export function extendXlsxSample(rowsXml) {
  const entries = unzipSync(readSample('vagaro.xlsx'));
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(entries[path]).replace('</sheetData>', `${rowsXml}$&`);
  return Buffer.from(
    zipSync({ ...entries, [path]: strToU8(xml) }, { level: 1 }),
  );
}
