import {
  extractDigits,
  getNameKey,
  isPhoneSearch,
  LENGTH_BOUNDS,
} from '@dayline/core';
import { unescapeCell } from '../exports/cells';

export const REPLACEMENT_CHARACTER = '\uFFFD';

const MIN_PHONE_DIGITS = 7;
const MAX_EXCERPT_LENGTH = 80;

/** Some programs write `="0123"`, so that Excel keeps the digits as text. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Not "Na", "Nan", "None" or "Null", which are also names. */
const PLACEHOLDER = /^(?:[\p{Pd}_.?\s]{1,80}|[Nn]\/[Aa]|NaN|NULL)$/u;
const FORMULA_ERROR = /^#(?:N\/A|NAME\?|(?:DIV\/0|ERROR|NUM|REF|VALUE)!)$/;

const NO_WORD =
  /^(?:n|no|false|0|not \w+|nein|falsch|non|faux|falso|nao|nee|onwaar|nie|nej|nei)$/;

const NUMERIC_DATE =
  /\b(?:\d{4}|\d\d?)([./-])\d\d?\1(?:\d{4}|\d\d?)(?![\d./-])/;

const ZERO_WIDTH_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** Returns the text that `cell` stands for: unescaped, and empty for a placeholder. */
export function readCellText(cell: string): string {
  const unpaddedCell = cell.replaceAll('\0', '');
  const text = unescapeCell(unpaddedCell.replace(TEXT_FORMULA, '$1'));
  return PLACEHOLDER.test(text) || FORMULA_ERROR.test(text) ? '' : text;
}

export function toSingleLine(text: string): string {
  return text
    .normalize()
    .replace(ZERO_WIDTH_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isEmptyOrNo(text: string): boolean {
  return text === '' || NO_WORD.test(getNameKey(text));
}

export function looksLikeEmail(cell: string): boolean {
  return /[^\s@]@[^\s@.]+\./.test(cell);
}

export function looksLikePhone(cell: string): boolean {
  const text = readCellText(cell);
  return (
    text.length <= LENGTH_BOUNDS.phone.max &&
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
