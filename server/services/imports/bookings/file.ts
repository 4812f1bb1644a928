import {
  BOOKING_IMPORT_FIELDS,
  type BookingImportResult,
  type DateOrder,
  type ImportBookingsRequest,
  type ImportColumn,
  type ImportField,
} from '@dayline/core';
import { findColumn } from '../columns';
import { createFileError } from '../files/sheet';
import { readTable, type ImportTable } from '../table';
import { resolveDateOrder } from './dates/date-order';
import { parseStarts, type ParsedStarts } from './dates/start-reader';
import { getStartText } from './dates/start-text';

const START_FIELDS: ImportField[] = ['date', 'time'];

export interface BookingFile extends Pick<
  BookingImportResult,
  'ambiguousDate'
> {
  /** It has no rows while a column or the date order is missing. */
  table: ImportTable;
  starts: ParsedStarts;
  dateOrder: DateOrder;
}

/** Reads `file` as far as its columns and its date order. Call it outside the shop's lock. */
export async function readBookingFile(
  file: Buffer,
  request: ImportBookingsRequest,
): Promise<BookingFile> {
  const table = await readBookingTable(file, request);
  const starts = await parseStarts(table.rows);
  const { dateOrder, ambiguousDate } = request.dateOrder
    ? { dateOrder: request.dateOrder, ambiguousDate: null }
    : resolveDateOrder([...starts.dateByText.values()]);
  if (ambiguousDate && !request.dryRun) {
    const { rowNumber, text } = ambiguousDate;
    throw createFileError({ code: 'ambiguous_dates', rowNumber }, text);
  }
  const rows = ambiguousDate ? [] : table.rows;
  return { table: { ...table, rows }, starts, dateOrder, ambiguousDate };
}

async function readBookingTable(
  file: Buffer,
  request: ImportBookingsRequest,
): Promise<ImportTable> {
  const table = await readTable(file, request, {
    fields: BOOKING_IMPORT_FIELDS,
    requiredFields: ['name', 'service'],
  });
  const { layout } = table;
  const missingStartFields = listMissingStartFields(layout.columns);
  if (missingStartFields.length === 0) return table;

  const missingFields = [...missingStartFields, ...layout.missingFields];
  if (!request.dryRun) {
    throw createFileError(
      { code: 'missing_columns' },
      missingFields.join(', '),
    );
  }
  return { ...table, layout: { ...layout, missingFields }, rows: [] };
}

/** The column of either field can hold both. */
function listMissingStartFields(columns: ImportColumn[]): ImportField[] {
  const hasJoinedColumn = START_FIELDS.some((field) =>
    findColumn(columns, field)?.examples.some(hasDateAndTime),
  );
  if (hasJoinedColumn) return [];
  return START_FIELDS.filter((field) => !findColumn(columns, field));
}

function hasDateAndTime(cell: string): boolean {
  return getStartText(cell, '').timeText !== '';
}
