import { setImmediate } from 'node:timers/promises';
import type { ImportField, SkippedRow } from '@dayline/core';
import type { z } from 'zod';
import { getExcerpt, readCellText, toSingleLine } from './cells';
import type { SheetRow } from './files/sheet';
import { isContactValue } from './header';
import type { ImportTable } from './table';

export const PREVIEW_ROW_COUNT = 5;

const BATCH_SIZE = 250;

/** A cell that is cut to it is still too long for any field but notes, and quick to normalize. */
const MAX_LINE_LENGTH = 1000;

const SUMMARY_PATTERNS = [
  /^(?:grand |sub)?(?:totals?|totale|totaal|summe|gesamt|razem)(?: (?:clients|customers|bookings|appointments|records|rows))?[\s\d:.,()]*$/i,
  /^\d[\d.,]* (?:clients|customers|bookings|appointments|records|rows)\b/i,
  /^(?:report )?(?:generated|exported|printed)(?: on\b| at\b| by\b|:| \d)/i,
  /^page \d+/i,
];

export interface ImportRow extends SheetRow {
  /** The indexes of each field's columns, the preferred one first. */
  indexesByField: Map<ImportField, number[]>;
}

export interface MappedRows<Entry> {
  entries: Entry[];
  skippedRows: SkippedRow[];
}

/** Thrown by the callback of `readRows` or `mapRows` to skip its row. */
export class RowError extends Error {
  readonly reason: Pick<SkippedRow, 'code' | 'field' | 'value'>;

  constructor(code: SkippedRow['code'], field?: ImportField, value?: string) {
    super(`Row skipped: ${code}`);
    this.reason = {
      code,
      field: field ?? null,
      value: value ? getExcerpt(value) : null,
    };
  }
}

/** Reads each row of `table` that holds a record, and lists the others. */
export function readRows<Entry>(
  table: ImportTable,
  readRow: (row: ImportRow) => Entry,
): Promise<MappedRows<Entry>> {
  return mapRows(table.rows, getNameText, (row) => {
    requireRecord(row, table);
    return readRow(row);
  });
}

/** Maps each of `rows` to an entry, and lists those for which `mapRow` throws a `RowError`. */
export async function mapRows<Row extends { rowNumber: number }, Entry>(
  rows: Row[],
  getName: (row: Row) => string,
  mapRow: (row: Row) => Entry,
): Promise<MappedRows<Entry>> {
  const entries: Entry[] = [];
  const skippedRows: SkippedRow[] = [];
  await visitInBatches(rows, (row) => {
    try {
      entries.push(mapRow(row));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const name = getExcerpt(getName(row)) || null;
      skippedRows.push({ rowNumber: row.rowNumber, name, ...error.reason });
    }
  });
  return { entries, skippedRows };
}

/** Yields to the event loop between batches, so that other requests are served meanwhile. */
export async function visitInBatches<Item>(
  items: Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % BATCH_SIZE === 0) await setImmediate();
    visitItem(item);
  }
}

/** Returns the cells of `field` as the file has them. */
export function listCells(row: ImportRow, field: ImportField): string[] {
  const indexes = row.indexesByField.get(field) ?? [];
  return indexes.map((index) => row.cells[index] ?? '').filter(Boolean);
}

/** Returns the texts of `field` that are neither empty nor placeholders. */
export function listTexts(row: ImportRow, field: ImportField): string[] {
  return listCells(row, field)
    .map((cell) => (field === 'notes' ? cell : cell.slice(0, MAX_LINE_LENGTH)))
    .map(readCellText)
    .filter(Boolean);
}

/** Returns the preferred text of `field`; empty if it has none. */
export function getText(row: ImportRow, field: ImportField): string {
  return listTexts(row, field)[0] ?? '';
}

/** Returns the unchecked name of `row`. A first and a last name take precedence over a full one. */
export function getNameText(row: ImportRow): string {
  const firstName = getText(row, 'firstName');
  const lastName = getText(row, 'lastName');
  const joinedName = `${firstName} ${getText(row, 'middleName')} ${lastName}`;
  return toSingleLine(
    firstName && lastName ? joinedName : getText(row, 'name') || joinedName,
  );
}

/** Parses the `text` of `field`, or skips the row. */
export function parseText<Value>(
  schema: z.ZodType<Value>,
  field: ImportField,
  text: string,
): Value {
  const { success, data, error } = schema.safeParse(text);
  if (success) return data;
  if (text === '') throw new RowError('missing_value', field);
  const isTooLong = error.issues.some(
    (issue) => issue.code === 'too_big' && issue.origin === 'string',
  );
  throw new RowError(
    isTooLong ? 'value_too_long' : 'invalid_value',
    field,
    text,
  );
}

function requireRecord(
  row: ImportRow,
  { headers, usualCellCount }: ImportTable,
): void {
  const { cells } = row;
  // An unquoted delimiter has moved every later cell into the wrong column.
  if (
    cells.length > usualCellCount ||
    cells.slice(headers.length).some(Boolean)
  ) {
    throw new RowError('extra_cells');
  }
  if (isRepeatedHeader(row, headers) || isSummary(row)) {
    throw new RowError('header_or_total');
  }
}

function isRepeatedHeader({ cells }: ImportRow, headers: string[]): boolean {
  return headers.every(
    (header, index) =>
      header.toLowerCase() === (cells[index] ?? '').toLowerCase(),
  );
}

function isSummary(row: ImportRow): boolean {
  const firstCell = row.cells.find(Boolean) ?? '';
  return (
    SUMMARY_PATTERNS.some((pattern) => pattern.test(firstCell)) &&
    !row.cells.some(isContactValue) &&
    getText(row, 'profileId') === ''
  );
}
