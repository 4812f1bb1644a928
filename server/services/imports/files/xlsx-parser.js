/**
 * The child process of xlsx.ts. Reads a workbook from stdin and writes JSON to
 * stdout: each `Sheet`, or a `FileProblem`. Its argument is the number of rows
 * that a sheet may have.
 *
 * It is JavaScript because tests and `npm run dev` start it unbuilt, and Node 20
 * runs no TypeScript without a loader, which production does not install.
 * `tsc` checks its JSDoc types as strictly as the other files' (`checkJs`).
 */
import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

/** @import { FileProblem } from '@dayline/core' */
/** @import { UnzipFileInfo } from 'fflate' */
/** @import { Sheet, SheetRow } from './sheet' */

const MAX_INFLATED_BYTES = 100 * 1024 * 1024;
const MAX_PADDED_CELL_COUNT = 20_000_000;

/** What a spreadsheet shows, so that 45 * 1.1 is 49.5. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const MINUTE_MS = 60_000;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** The start of a cell that has a value, with the column and row of its address. */
const FILLED_CELL = / r="([A-Z]+)(\d+)"[^>/]*><(?:v|is)>/g;

/** A time with no date lies on day 0 of the workbook's date system, 1900 or 1904. */
const DAY_ZERO_DATES = ['1899-12-30', '1904-01-01'];

/**
 * @param {Buffer} file
 * @param {number} maxRowCount
 * @returns {Promise<Sheet[] | FileProblem>}
 */
async function parseWorkbook(file, maxRowCount) {
  const entries = listZipEntries(file);
  if (!entries.some(({ name }) => name === 'xl/workbook.xml')) {
    return { code: 'unsupported_format' };
  }
  // The universal build inflates no entry past the size that it declares.
  const inflatedBytes = entries.reduce(
    (total, { size, originalSize }) => total + Math.max(size, originalSize),
    0,
  );
  if (inflatedBytes > MAX_INFLATED_BYTES) return { code: 'too_many_cells' };

  const sheetFiles = unzipSync(file, {
    filter: ({ name }) => name.startsWith('xl/worksheets/'),
  });
  for (const bytes of Object.values(sheetFiles)) {
    const problem = findSizeProblem(strFromU8(bytes), maxRowCount);
    if (problem) return problem;
  }

  const sheets = await readXlsxFile(file);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: convertRows(data),
  }));
}

/**
 * @param {Buffer} file
 * @returns {UnzipFileInfo[]}
 */
function listZipEntries(file) {
  /** @type {UnzipFileInfo[]} */
  const entries = [];
  unzipSync(file, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/**
 * Finds the usual oversized sheets long before a limit of this process would.
 * @param {string} sheetXml
 * @param {number} maxRowCount
 * @returns {FileProblem | undefined}
 */
function findSizeProblem(sheetXml, maxRowCount) {
  /** @type {Set<number>} */
  const rowNumbers = new Set();
  let columnCount = 0;
  for (const [, columnName = '', rowNumber] of sheetXml.matchAll(FILLED_CELL)) {
    rowNumbers.add(Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(columnName));
    if (rowNumbers.size > maxRowCount) return { code: 'too_many_rows' };
    if (Number(rowNumber) * columnCount > MAX_PADDED_CELL_COUNT) {
      return { code: 'too_many_cells' };
    }
  }
  return undefined;
}

/**
 * A is 1, Z is 26 and AA is 27.
 * @param {string} columnName
 * @returns {number}
 */
function getColumnNumber(columnName) {
  return [...columnName].reduce(
    (number, letter) => number * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
}

/**
 * @param {unknown[][]} data
 * @returns {SheetRow[]}
 */
function convertRows(data) {
  /** @type {SheetRow[]} */
  const rows = [];
  for (const [index, values] of data.entries()) {
    if (values.every((value) => value === null)) continue;
    rows.push({ rowNumber: index + 1, cells: values.map(formatValue) });
  }
  return rows;
}

/**
 * @param {unknown} value
 * @returns {string}
 */
function formatValue(value) {
  if (value instanceof Date) return formatDate(value);
  if (typeof value !== 'number') return String(value ?? '');
  return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/**
 * A workbook stores a time as a fraction of a day, which can fall just short of its minute.
 * @param {Date} value
 * @returns {string}
 */
function formatDate(value) {
  // A spreadsheet shows the same for a number that is too large for its date format.
  if (Number.isNaN(value.getTime())) return '#####';
  const roundedMs = Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS;
  const [date = '', clockTime = ''] = new Date(roundedMs)
    .toISOString()
    .split('T');
  // A leading zero would claim the morning for a time that was typed as 2:30.
  const time = clockTime.slice(0, 'HH:mm'.length).replace(/^0/, '');
  if (DAY_ZERO_DATES.includes(date)) return time;
  return time === '0:00' ? date : `${date} ${time}`;
}

const result = await parseWorkbook(
  await buffer(process.stdin),
  Number(process.argv[2]),
).catch(() => ({ code: 'damaged' }));
process.stdout.write(JSON.stringify(result));
