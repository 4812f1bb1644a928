import { ApiError, IMPORT_LIMITS, type FileProblem } from '@dayline/core';

/** How many rows at the top of a sheet are searched for its header. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** A sheet with more rows is over the limit wherever its header is, so reading stops there. */
export const MAX_SHEET_ROW_COUNT =
  HEADER_SEARCH_ROW_COUNT + IMPORT_LIMITS.maxRowCount;

export interface SheetRow {
  /** As a spreadsheet program numbers it, from 1. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** The rows that are not empty. */
  rows: SheetRow[];
}

const SAVE_ADVICE = 'save it as CSV UTF-8 or XLSX';

const MESSAGE_BY_CODE: Record<FileProblem['code'], string> = {
  empty: 'is empty',
  unsupported_format: `is neither CSV nor XLSX without a password; ${SAVE_ADVICE}`,
  damaged: 'is a damaged or incomplete XLSX workbook; save it again',
  unknown_encoding: `has bytes that are not valid in its encoding, UTF-8 or UTF-16 with a byte-order mark; ${SAVE_ADVICE}`,
  unclosed_quote:
    'has a quoted cell that does not end with a quote; close it, and double each quote inside it',
  missing_columns: 'has no column for a required field; map it in columns',
  ambiguous_dates: 'does not settle the order of day and month; send dateOrder',
  too_many_rows: `exceeds the limit of ${IMPORT_LIMITS.maxRowCount} rows`,
  too_many_cells:
    'has too many cells to read; delete the sheets, columns and rows that are not needed',
};

/** Creates the refusal of a whole file. `detail` is appended to its message. */
export function createFileError(
  fileProblem: FileProblem,
  detail?: string,
): ApiError {
  const { code, rowNumber } = fileProblem;
  const isTooLarge = code === 'too_many_rows' || code === 'too_many_cells';
  const subject = rowNumber ? `Row ${rowNumber} of file` : 'file';
  const message = `${subject} ${MESSAGE_BY_CODE[code]}`;
  return new ApiError(
    isTooLarge ? 'payload_too_large' : 'invalid_file',
    detail ? `${message}: ${detail}` : message,
    { fileProblem },
  );
}
