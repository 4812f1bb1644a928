import {
  IMPORT_LIMITS,
  type ImportColumn,
  type ImportCustomersRequest,
  type ImportField,
  type ImportResult,
} from '@dayline/core';
import { findAliasField, NAME_FIELDS } from './aliases';
import {
  applyMapping,
  detectFields,
  findColumn,
  listColumns,
  sortByPreference,
} from './columns';
import { readCsvSheet } from './files/csv';
import { createFileError, type Sheet, type SheetRow } from './files/sheet';
import { isZipArchive, readXlsxSheets } from './files/xlsx';
import { findHeaderRow } from './header';
import type { ImportRow } from './rows';

const MAX_COLUMN_COUNT = 1024;
const SEARCHED_SHEET_COUNT = 20;

interface TableFields {
  fields: readonly ImportField[];
  /** A first or a last name stands in for `name`. */
  requiredFields: ImportField[];
}

export interface ImportTable {
  /** The part of an import's result that describes the file. */
  layout: Pick<
    ImportResult,
    'columns' | 'headerRowNumber' | 'missingFields' | 'ignoredSheetNames'
  >;
  /** One for each column; empty where the file has none. */
  headers: string[];
  /** Above the header's if most rows end with delimiters. */
  usualCellCount: number;
  /** The rows below the header; none while `layout` has `missingFields`. */
  rows: ImportRow[];
}

/** Reads a CSV or XLSX `file` and maps its columns. Call it outside the shop's lock. */
export async function readTable(
  file: Buffer,
  request: ImportCustomersRequest,
  { fields, requiredFields }: TableFields,
): Promise<ImportTable> {
  const sheets = await readSheets(file);
  const sheet = chooseSheet(sheets, fields);
  const headerRowNumber =
    request.headerRowNumber ?? findHeaderRow(sheet.rows)?.rowNumber ?? 0;
  const { headers, rows } = splitAtHeader(sheet, headerRowNumber);

  const columns = listColumns(headers, rows);
  if (request.columns) applyMapping(columns, request.columns);
  else detectFields(columns, fields);

  const missingFields = requiredFields.filter(
    (field) => !hasColumn(columns, field),
  );
  const isComplete = missingFields.length === 0;
  if (!isComplete && !request.dryRun) {
    throw createFileError(
      { code: 'missing_columns' },
      missingFields.join(', '),
    );
  }

  const ignoredSheetNames = sheets
    .filter((otherSheet) => otherSheet !== sheet)
    .map(({ name }) => name);
  const indexesByField = groupIndexesByField(columns);
  return {
    layout: { columns, headerRowNumber, missingFields, ignoredSheetNames },
    headers,
    usualCellCount: Math.max(headers.length, getMedianCellCount(rows)),
    rows: isComplete ? rows.map((row) => ({ indexesByField, ...row })) : [],
  };
}

/** Returns the sheets that are not empty. */
async function readSheets(file: Buffer): Promise<Sheet[]> {
  const sheets = isZipArchive(file)
    ? await readXlsxSheets(file)
    : [await readCsvSheet(file)];
  if (sheets.some(({ rows }) => countColumns(rows) > MAX_COLUMN_COUNT)) {
    throw createFileError({ code: 'too_many_cells' });
  }
  return sheets.filter(({ rows }) => rows.length > 0);
}

/** Chooses the first of the sheets whose header names the most of `fields`. */
function chooseSheet(sheets: Sheet[], fields: readonly ImportField[]): Sheet {
  const fieldCounts = sheets.slice(0, SEARCHED_SHEET_COUNT).map(({ rows }) => {
    const headerFields = findHeaderRow(rows)?.cells.map(findAliasField) ?? [];
    return fields.filter((field) => headerFields.includes(field)).length;
  });
  const sheet = sheets[fieldCounts.indexOf(Math.max(...fieldCounts))];
  if (!sheet) throw createFileError({ code: 'empty' });
  return sheet;
}

function splitAtHeader(
  sheet: Sheet,
  headerRowNumber: number,
): { headers: string[]; rows: SheetRow[] } {
  const rows = sheet.rows.filter((row) => row.rowNumber > headerRowNumber);
  if (rows.length > IMPORT_LIMITS.maxRowCount) {
    throw createFileError({ code: 'too_many_rows' });
  }
  const headers =
    sheet.rows.find((row) => row.rowNumber === headerRowNumber)?.cells ??
    new Array<string>(countColumns(rows)).fill('');
  return { headers, rows };
}

function countColumns(rows: SheetRow[]): number {
  return rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
}

function getMedianCellCount(rows: SheetRow[]): number {
  const cellCounts = Uint16Array.from(rows, ({ cells }) => cells.length).sort();
  return cellCounts[Math.floor(rows.length / 2)] ?? 0;
}

function hasColumn(columns: ImportColumn[], field: ImportField): boolean {
  const sourceFields = field === 'name' ? NAME_FIELDS : [field];
  return sourceFields.some((sourceField) => findColumn(columns, sourceField));
}

function groupIndexesByField(
  columns: ImportColumn[],
): Map<ImportField, number[]> {
  const indexesByField = new Map<ImportField, number[]>();
  for (const { field, index } of sortByPreference(columns)) {
    if (!field) continue;
    indexesByField.set(field, [...(indexesByField.get(field) ?? []), index]);
  }
  return indexesByField;
}
