import { isUtf8 } from 'node:buffer';
import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { REPLACEMENT_CHARACTER } from '../cells';
import { scoreHeader } from '../header';
import {
  createFileError,
  HEADER_SEARCH_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const BATCH_ROW_COUNT = 1000;

/** It bounds how long a batch blocks the event loop, and so the length of a row. */
const BATCH_LENGTH = 256 * 1024;

/** Millions of them in one cell would overflow the stack of a regular expression. */
const MAX_QUOTE_PAIR_COUNT = 10_000;

/** Excel's row count. It bounds the time that empty rows take. */
const MAX_ROW_NUMBER = 1_048_576;

/** Excel takes its delimiter from such a first line, and does not count it as a row. */
const DELIMITER_LINE = /^"?sep=([,;\t|])"?[,;\t| ]*(?:\r\n?|\n)/i;

/** The start of a binary file, a PDF, a vCard, RTF, JSON, HTML or XML. */
const OTHER_FORMAT =
  /^(?:.{0,15}\0|\s*(?:%PDF|BEGIN:V|\{\s*["\\]|\[\s*\{|<[a-z!?]))/is;

interface Dialect {
  delimiter: string;
  newline: '\n' | '\r';
}

export async function readCsvSheet(file: Buffer): Promise<Sheet> {
  const fileText = legacyHookDecode(file);
  if (OTHER_FORMAT.test(fileText)) {
    throw createFileError({ code: 'unsupported_format' });
  }
  // Joined files hold further byte-order marks, and Papa Parse leaves one out of its cursor.
  const text = fileText.replace(DELIMITER_LINE, '').replace(/\uFEFF+/g, '');
  const dialect = detectDialect(text, DELIMITER_LINE.exec(fileText)?.[1]);
  const rows = await parseRows(
    removeSpacesBeforeQuotes(text, dialect),
    dialect,
  );
  // In valid UTF-8, U+FFFD is a character that the file really holds.
  if (!isUtf8(file)) requireDecodedRows(rows);
  return { name: '', rows };
}

/** Papa Parse guesses the delimiter from the first rows' widths, which a title misleads; the header tells better. */
function detectDialect(text: string, declaredDelimiter?: string): Dialect {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const { meta } = Papa.parse(sample, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: true,
  });
  // Splitting CRLF at its LF also reads a file that mixes the two.
  const newline = meta.linebreak === '\r' ? '\r' : '\n';
  if (declaredDelimiter) return { delimiter: declaredDelimiter, newline };

  const scores = DELIMITERS.map((delimiter) =>
    scoreDialect(sample, { delimiter, newline }),
  );
  const bestScore = Math.max(...scores);
  const bestDelimiters = DELIMITERS.filter(
    (_, index) => scores[index] === bestScore,
  );
  if (bestScore > 0 && bestDelimiters.length === DELIMITERS.length) {
    // The header is one cell, so a comma below it is part of a name.
    return { delimiter: '\t', newline };
  }
  const [delimiter = meta.delimiter] = bestScore > 0 ? bestDelimiters : [];
  return { delimiter, newline };
}

function scoreDialect(sample: string, dialect: Dialect): number {
  const { data } = Papa.parse<string[]>(sample, {
    ...dialect,
    skipEmptyLines: 'greedy',
  });
  const scores = data
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells) => scoreHeader(cells.filter((cell) => !hasDelimiter(cell))));
  return Math.max(0, ...scores);
}

function hasDelimiter(cell: string): boolean {
  return DELIMITERS.some((delimiter) => cell.includes(delimiter));
}

/** Papa Parse takes a quote as text unless it directly follows the delimiter. */
function removeSpacesBeforeQuotes(
  text: string,
  { delimiter }: Dialect,
): string {
  if (!/ "|" /.test(text)) return text;
  const boundary = `[${delimiter}\r\n]`;
  const quotedCell = new RegExp(
    `(^|${boundary}) *((?:"[^"]*"){1,${MAX_QUOTE_PAIR_COUNT}}) *(?=${boundary}|$)`,
    'g',
  );
  return text.replace(quotedCell, '$1$2');
}

async function parseRows(text: string, dialect: Dialect): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let remainingText = text;
  let rowNumber = 0;
  while (remainingText) {
    await setImmediate();
    const batch = parseBatch(remainingText, dialect);
    for (const { data, errors } of batch) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw createFileError({ code: 'unclosed_quote', rowNumber });
      }
      const cells = data.map((value) => value.trim());
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    }
    const parsedLength = batch.at(-1)?.meta.cursor ?? remainingText.length;
    if (batch.length === 1 && parsedLength >= BATCH_LENGTH) {
      throw createFileError({ code: 'too_many_cells', rowNumber });
    }
    if (rows.length > MAX_SHEET_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) {
      throw createFileError({ code: 'too_many_rows' });
    }
    remainingText = remainingText.slice(parsedLength);
  }
  return rows;
}

/** Parses the first rows of `text`. A row that `BATCH_LENGTH` may have cut is left out, unless it is the only one. */
function parseBatch(
  text: string,
  dialect: Dialect,
): Papa.ParseStepResult<string[]>[] {
  const batch: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(text.slice(0, BATCH_LENGTH), {
    ...dialect,
    preview: BATCH_ROW_COUNT,
    // Fast mode would split the text past the last row of the preview.
    fastMode: false,
    step: (result) => batch.push(result),
  });
  if (text.length > BATCH_LENGTH && batch.length > 1) batch.pop();
  return batch;
}

function requireDecodedRows(rows: SheetRow[]): void {
  for (const { rowNumber, cells } of rows) {
    if (cells.some((cell) => cell.includes(REPLACEMENT_CHARACTER))) {
      throw createFileError({ code: 'unknown_encoding', rowNumber });
    }
  }
}
