import type { ExportQuery } from '@dayline/core';
import Papa from 'papaparse';
import { escapeCell } from './cells';

const BATCH_SIZE = 1000;

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

export type CsvColumns<Row> = Record<
  string,
  (row: Row) => string | number | null
>;

interface CsvSource<Row> {
  columns: CsvColumns<Row>;
  /** Selected up front, so that a row that changes during a slow download is neither repeated nor missed. */
  ids: string[];
  /** In the order of `ids`. */
  selectRows(ids: string[]): Promise<Row[]>;
}

/** Holds one batch in memory, and no database connection between batches. */
export async function* generateCsv<Row>(
  { columns, ids, selectRows }: CsvSource<Row>,
  { decimalComma }: ExportQuery,
): AsyncGenerator<string> {
  const delimiter = decimalComma ? ';' : ',';
  const formatLines = (lines: string[][]): string =>
    `${Papa.unparse(lines, { delimiter })}\r\n`;
  const cellReaders = Object.values(columns);
  const readCells = (row: Row): string[] =>
    cellReaders.map((readCell) => escapeCell(String(readCell(row) ?? '')));

  yield BYTE_ORDER_MARK + formatLines([Object.keys(columns)]);
  for (let index = 0; index < ids.length; index += BATCH_SIZE) {
    const rows = await selectRows(ids.slice(index, index + BATCH_SIZE));
    if (rows.length > 0) yield formatLines(rows.map(readCells));
  }
}
