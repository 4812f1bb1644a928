/**
 * The child process of xlsx.ts, in JavaScript so that Node runs it unbuilt.
 * Reads a workbook from stdin and writes JSON to stdout: a `FileProblem`, or
 * each `Sheet` with at most as many rows as the argument says.
 */
import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

const MAX_INFLATED_BYTES = 100 * 1024 * 1024;
const MINUTE_MS = 60_000;

/** A time with no date lies on day 0 of the workbook's date system, 1900 or 1904. */
const DAY_ZERO_DATES = ['1899-12-30', '1904-01-01'];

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

  const sheets = await readXlsxFile(file);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: convertRows(data, maxRowCount),
  }));
}

function listZipEntries(file) {
  const entries = [];
  unzipSync(file, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function convertRows(data, maxRowCount) {
  const rows = [];
  for (const [index, values] of data.entries()) {
    if (values.every((value) => value === null)) continue;
    rows.push({ rowNumber: index + 1, cells: values.map(formatValue) });
    if (rows.length === maxRowCount) break;
  }
  return rows;
}

function formatValue(value) {
  return value instanceof Date ? formatDate(value) : String(value ?? '');
}

/** A workbook stores a time as a fraction of a day, which can fall just short of its minute. */
function formatDate(value) {
  const roundedMs = Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS;
  const [date, clockTime] = new Date(roundedMs).toISOString().split('T');
  const time = clockTime.slice(0, 'HH:mm'.length);
  if (DAY_ZERO_DATES.includes(date)) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

const result = await parseWorkbook(
  await buffer(process.stdin),
  Number(process.argv[2]),
).catch(() => ({ code: 'damaged' }));
process.stdout.write(JSON.stringify(result));
