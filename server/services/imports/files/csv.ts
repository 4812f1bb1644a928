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
  const text = fileText.replace(DELIMITER_LINE, '');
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
    const { data, errors, meta } = Papa.parse<string[]>(remainingText, {
      ...dialect,
      preview: BATCH_ROW_COUNT,
      // Fast mode would split all of `remainingText` for each batch.
      fastMode: false,
    });
    const [quoteError] = errors;
    if (quoteError) {
      rowNumber += (quoteError.row ?? 0) + 1;
      throw createFileError({ code: 'unclosed_quote', rowNumber });
    }
    for (const values of data) {
      rowNumber += 1;
      const cells = values.map((value) => value.trim());
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_SHEET_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) {
      throw createFileError({ code: 'too_many_rows' });
    }
    remainingText = meta.truncated ? remainingText.slice(meta.cursor) : '';
  }
  return rows;
}

function requireDecodedRows(rows: SheetRow[]): void {
  for (const { rowNumber, cells } of rows) {
    if (cells.some((cell) => cell.includes(REPLACEMENT_CHARACTER))) {
      throw createFileError({ code: 'unknown_encoding', rowNumber });
    }
  }
}
