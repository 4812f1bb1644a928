import { findAliasField, NAME_FIELDS } from './aliases';
import {
  looksLikeDate,
  looksLikeEmail,
  looksLikePhone,
  readCellText,
} from './cells';
import { HEADER_SEARCH_ROW_COUNT, type SheetRow } from './files/sheet';

const SCORED_CELL_COUNT = 100;

/**
 * A header scores above 0: it names a name column or two other fields, since
 * one alias alone can be a surname, such as Day or Barber.
 */
export function scoreHeader(cells: string[]): number {
  const texts = cells.filter(Boolean).slice(0, SCORED_CELL_COUNT);
  const fields = new Set(texts.map(findAliasField).filter(Boolean));
  const hasName = NAME_FIELDS.some((field) => fields.has(field));
  const valueCount = texts.filter(isContactValue).length;
  return fields.size - valueCount - (hasName ? 0 : 1);
}

export function findHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = topRows.map(({ cells }) => scoreHeader(cells));
  const bestScore = Math.max(...scores);
  return bestScore > 0
    ? topRows[scores.indexOf(bestScore)]
    : findUnknownHeaderRow(topRows);
}

export function isContactValue(cell: string): boolean {
  return looksLikeEmail(cell) || looksLikePhone(cell);
}

/** Finds a header with no known alias: it has plain text above each phone number, email address and date. */
function findUnknownHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const wideRows = rows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const dataRow = wideRows.find(({ cells }) => cells.some(isDataValue));
  if (!dataRow) return undefined;
  return wideRows
    .slice(0, wideRows.indexOf(dataRow))
    .filter(({ cells }) => cells.length >= dataRow.cells.length)
    .find(({ cells }) =>
      dataRow.cells.every(
        (cell, index) => !isDataValue(cell) || isLabel(cells[index] ?? ''),
      ),
    );
}

function isDataValue(cell: string): boolean {
  return isContactValue(cell) || looksLikeDate(cell);
}

function isLabel(cell: string): boolean {
  return /\p{L}/u.test(readCellText(cell));
}
