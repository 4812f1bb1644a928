import {
  createFieldError,
  getNameKey,
  type ColumnMapping,
  type ImportColumn,
  type ImportField,
} from '@dayline/core';
import {
  compareHeaders,
  findAliasField,
  isNameWord,
  isPossiblePhoneAlias,
} from './aliases';
import {
  getExcerpt,
  looksLikeDate,
  looksLikeEmail,
  looksLikePhone,
  readCellText,
} from './cells';
import type { SheetRow } from './files/sheet';

const EXAMPLE_COUNT = 3;

/** The fields that take every column with one of their aliases. The others take the preferred one. */
const MULTI_COLUMN_FIELDS: ImportField[] = ['phone', 'email'];

const FULL_NAME = /^[\p{L}\p{M}'’.-]+(?: [\p{L}\p{M}'’.-]+)+$/u;

/** Lists a column for each of `headers`, with no field yet. */
export function listColumns(
  headers: string[],
  rows: SheetRow[],
): ImportColumn[] {
  const columns = headers.map((header, index): ImportColumn => ({
    index,
    header: getExcerpt(header),
    field: null,
    examples: [],
  }));
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      const examples = columns[index]?.examples;
      if (!cell || !examples || examples.length === EXAMPLE_COUNT) return;
      const text = readCellText(cell);
      if (text) examples.push(getExcerpt(text));
    });
  }
  return columns;
}

export function applyMapping(
  columns: ImportColumn[],
  mapping: ColumnMapping,
): void {
  for (const { index, field } of mapping) {
    const column = columns[index];
    if (!column) {
      throw createFieldError(
        'columns',
        `columns has index ${index}, but file has ${columns.length} columns`,
      );
    }
    column.field = field;
  }
}

/** Gives each of `columns` the one of `fields` that its header or its values show. */
export function detectFields(
  columns: ImportColumn[],
  fields: readonly ImportField[],
): void {
  const sortedColumns = sortByPreference(columns.filter(findHeaderField));
  for (const field of fields) {
    const matches = sortedColumns.filter(
      (column) => findHeaderField(column) === field,
    );
    for (const column of chooseColumns(matches, field)) column.field = field;
  }
  unmapSharedHeaders(columns);
  detectNamePart(columns);
  detectDateInTimeColumn(columns);
  detectUnlabelledContact(columns);
}

export function sortByPreference(columns: ImportColumn[]): ImportColumn[] {
  return [...columns].sort((left, right) =>
    compareHeaders(left.header, right.header),
  );
}

export function findColumn(
  columns: ImportColumn[],
  field: ImportField,
): ImportColumn | undefined {
  return columns.find((column) => column.field === field);
}

function chooseColumns(
  matches: ImportColumn[],
  field: ImportField,
): ImportColumn[] {
  if (MULTI_COLUMN_FIELDS.includes(field)) return matches;
  const filledColumn = matches.find(({ examples }) => examples.length > 0);
  return filledColumn ? [filledColumn] : matches.slice(0, 1);
}

function findHeaderField(column: ImportColumn): ImportField | undefined {
  const isPhone =
    isPossiblePhoneAlias(column.header) && holdsOnly(column, looksLikePhone);
  return isPhone ? 'phone' : findAliasField(column.header);
}

/** Of two columns called "Email", one can be the staff member's, whose account would get the booking. The user chooses. */
function unmapSharedHeaders(columns: ImportColumn[]): void {
  if (!findColumn(columns, 'staff')) return;
  const headers = columns.map(({ header }) => getNameKey(header));
  for (const column of columns) {
    if (!column.field || !MULTI_COLUMN_FIELDS.includes(column.field)) continue;
    const header = getNameKey(column.header);
    if (headers.indexOf(header) !== headers.lastIndexOf(header)) {
      column.field = null;
    }
  }
}

/** "Name" is the first name beside "Surname", and the last name beside "Vorname". */
function detectNamePart(columns: ImportColumn[]): void {
  const name = columns.find(({ header }) => isNameWord(header));
  const firstName = findColumn(columns, 'firstName');
  const lastName = findColumn(columns, 'lastName');
  const part = firstName ?? lastName;
  if (!name || !part || (firstName && lastName)) return;

  const includesPart = name.examples.some((fullName) =>
    part.examples.some((partName) => includesWords(fullName, partName)),
  );
  if (!includesPart) name.field = firstName ? 'lastName' : 'firstName';
}

function includesWords(fullName: string, partName: string): boolean {
  const words = getNameKey(fullName).split(/[ ,]+/);
  const partWords = getNameKey(partName).split(' ');
  return (
    words.length > partWords.length &&
    partWords.every((word) => words.includes(word))
  );
}

function detectDateInTimeColumn(columns: ImportColumn[]): void {
  const time = findColumn(columns, 'time');
  if (time && !findColumn(columns, 'date') && holdsOnly(time, looksLikeDate)) {
    time.field = 'date';
  }
}

/** With no header, names look like any other text, so only those in the first column count, beside contact details. */
function detectUnlabelledContact(columns: ImportColumn[]): void {
  if (columns.some(({ header }) => header)) return;
  const email = columns.find((column) => holdsOnly(column, looksLikeEmail));
  const phone = columns.find((column) => holdsOnly(column, looksLikePhone));
  if (email) email.field = 'email';
  if (phone) phone.field = 'phone';

  const [name] = columns;
  if (name && (email || phone) && holdsOnly(name, isFullName)) {
    name.field = 'name';
  }
}

function isFullName(text: string): boolean {
  return FULL_NAME.test(text);
}

function holdsOnly(
  { examples }: ImportColumn,
  isExpected: (text: string) => boolean,
): boolean {
  return examples.length > 0 && examples.every(isExpected);
}
