import { ApiError, IMPORT_LIMITS, type FileProblem } from '@dayline/core';
import { describeError } from '@/services/error-messages';

/** `title` names the cause, and `message` the fix. */
export interface ImportProblem {
  title: string;
  message: string;
  /** Whether the same file may succeed on another attempt. */
  canRetry?: boolean;
}

export const MAX_SIZE_TEXT = `${IMPORT_LIMITS.maxBytes / 2 ** 20} MB`;
export const MAX_ROW_COUNT_TEXT = `${IMPORT_LIMITS.maxRowCount.toLocaleString('en-US')} rows`;

export const TOO_LARGE_PROBLEM: ImportProblem = {
  title: `This file is larger than ${MAX_SIZE_TEXT}`,
  message:
    "Delete the columns you don't need, or split it into smaller files and import them one by one.",
};

export const PICKER_PROBLEM: ImportProblem = {
  title: "Couldn't open that file",
  message:
    'If it is in cloud storage, download it to your phone as CSV or Excel, then choose it again.',
};

export function describeImportError(error: unknown): ImportProblem {
  if (error instanceof ApiError) {
    if (error.fileProblem) return describeFileProblem(error.fileProblem);
    if (error.code === 'payload_too_large') return TOO_LARGE_PROBLEM;
  }
  return {
    title: "Couldn't check your file",
    message: describeError(error),
    canRetry: true,
  };
}

function describeFileProblem({ code, rowNumber }: FileProblem): ImportProblem {
  const subject = rowNumber ? `Row ${rowNumber}` : 'This file';
  const problemByCode: Record<FileProblem['code'], ImportProblem> = {
    empty: {
      title: 'This file is empty',
      message: 'Export your list again, and check that it has rows in it.',
    },
    unsupported_format: {
      title: "This isn't a CSV or Excel (.xlsx) file",
      message:
        'Open it in your spreadsheet app and save a copy as CSV UTF-8 or .xlsx, without a password.',
    },
    damaged: {
      title: 'This file is damaged',
      message:
        'It may not have downloaded completely. Export or download it again.',
    },
    unknown_encoding: {
      title: `${subject} has letters we can't read`,
      message:
        'Names would come out garbled. Open the file in your spreadsheet app and save a copy as CSV UTF-8 or .xlsx.',
    },
    unclosed_quote: {
      title: `${subject} has a stray quotation mark`,
      message:
        "We can't tell where that cell ends. Remove the mark, or save the file as .xlsx.",
    },
    missing_columns: {
      title: 'A column we need is missing',
      message: 'Go back to the columns and choose what each one holds.',
    },
    ambiguous_dates: {
      title: 'The dates can be read in two ways',
      message: 'Go back and choose whether the day or the month comes first.',
    },
    too_many_rows: {
      title: `This file has more than ${MAX_ROW_COUNT_TEXT}`,
      message: 'Split it into smaller files and import them one by one.',
    },
    too_many_cells: {
      title: 'This file has too many cells',
      message:
        "Delete the sheets and columns you don't need, or save your list as CSV UTF-8.",
    },
  };
  return problemByCode[code];
}
