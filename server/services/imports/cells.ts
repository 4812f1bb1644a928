import { extractDigits, isPhoneSearch } from '@dayline/core';
import { unescapeCell } from '../exports/cells';

export const REPLACEMENT_CHARACTER = '\uFFFD';

const MIN_PHONE_DIGITS = 7;
const MAX_EXCERPT_LENGTH = 80;

/** Some programs write `="0123"`, so that Excel keeps the digits as text. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Not "Na", "None" or "Null", which are also names. */
const PLACEHOLDER = /^(?:[\p{Pd}_.?\s]+|#?[Nn]\/[Aa]|NULL)$/u;

const NUMERIC_DATE =
  /\b(?:\d{4}|\d\d?)([./-])\d\d?\1(?:\d{4}|\d\d?)(?![\d./-])/;

/** Returns the text that `cell` stands for: unescaped, and empty for a placeholder. */
export function readCellText(cell: string): string {
  const text = unescapeCell(cell.replace(TEXT_FORMULA, '$1'));
  return PLACEHOLDER.test(text) ? '' : text;
}

export function looksLikeEmail(cell: string): boolean {
  return /[^\s@]@[^\s@.]+\./.test(cell);
}

export function looksLikePhone(cell: string): boolean {
  const text = readCellText(cell);
  return (
    isPhoneSearch(text) &&
    extractDigits(text).length >= MIN_PHONE_DIGITS &&
    NUMERIC_DATE.exec(text)?.[0] !== text
  );
}

export function looksLikeDate(cell: string): boolean {
  return NUMERIC_DATE.test(cell) || /\b20\d\d\b/.test(cell);
}

/** Returns the start of `text`, for a response. */
export function getExcerpt(text: string): string {
  // A cut between the halves of a surrogate pair would leave the first one.
  return text.slice(0, MAX_EXCERPT_LENGTH).replace(/\p{Cs}$/u, '');
}
