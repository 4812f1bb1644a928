import {
  convertEmptyToNull,
  createPrintableTextSchema,
  createTextSchema,
  IMPORT_LIMITS,
  LENGTH_BOUNDS,
  nameSchema,
  normalizePhone,
  nullableEmailSchema,
  paragraphSchema,
  toStoredPhone,
  type Contact,
  type ImportField,
} from '@dayline/core';
import { unescapeCell } from '../exports/cells';
import { looksLikeEmail, toSingleLine } from './cells';
import {
  getNameText,
  listCells,
  listTexts,
  parseText,
  RowError,
  type ImportRow,
} from './rows';

/** Google Contacts puts `:::` between the values of one cell. */
const LATER_VALUES = /:::.*/s;

/** What people type where a form demands a phone number or an email address, or under "WhatsApp?". */
const CONTACT_PLACEHOLDER =
  /^(?:n\.?a\.?|nan|no?|y(?:es)?|true|false|none|null|unknown|x+|no (?:phone|number|e-?mail)|[0\s().+-]+|(?:none|no-?e?mail|no-?reply|walk-?in|unknown)@.*|no@e?mail\..*|na@na\..*)$/i;

/** What an earlier, wrong conversion leaves of a letter: U+FFFD, `JosÃ©`, `çŽ‹`, `Oâ€™Neil`, `Jos√©` or `?ukasz`. */
const GARBLED_LETTER =
  /\uFFFD|(?:[Â-ÅÎ-Ñ×-Ù]|[à-í][^ -~À-ÿ])[¡-³µ-¿€‚ƒ„…†‡ˆ‰‹Œ•˜™›œŸ]|Ã[‘’“”–—]\p{Ll}{2}|â€|√\S|\?\p{L}/u;

const PUNCTUATION_ONLY = /^[\p{P}\p{Sk}\p{Sm} ]+$/u;

/** What a spreadsheet shows for a number in a date's format, or for +1-202-555-0101 as a sum. */
const LOST_PHONE = /^(?:#{3,}|-\d{1,6})$/;
const SCIENTIFIC_NOTATION = /^(\d)(?:[.,](\d+))?E\+?(\d+)$/i;

/** Unlike a form, an import keeps a phone number that has no digits. */
const phoneSchema = createPrintableTextSchema(LENGTH_BOUNDS.phone).transform(
  convertEmptyToNull,
);

/** A merge joins the notes of two profiles, so they can be longer than a paragraph. */
const exportedNotesSchema = createTextSchema({
  min: 0,
  max: IMPORT_LIMITS.maxBytes,
});

export interface ImportedContact extends Contact {
  rowNumber: number;
  typedPhone: string | null;
  notes: string;
}

/** Reads the customer of `row`, or skips the row. */
export function readContact(
  row: ImportRow,
  countryCode: string | null,
): ImportedContact {
  const name = readName(row);
  const typedPhone = readTypedPhone(row);
  return {
    rowNumber: row.rowNumber,
    name,
    phone: typedPhone && toStoredPhone(typedPhone, countryCode),
    typedPhone,
    email: readEmail(row),
    notes: readNotes(row),
  };
}

/** Reads a row of Dayline's own export, whose values are already as a profile stores them. */
export function readExportedContact(row: ImportRow): ImportedContact {
  function getValue(field: ImportField): string {
    return unescapeCell(listCells(row, field)[0] ?? '');
  }
  const phone = parseText(phoneSchema, 'phone', getValue('phone'));
  return {
    rowNumber: row.rowNumber,
    name: parseText(nameSchema, 'name', getValue('name') || readName(row)),
    phone,
    typedPhone: phone,
    email: parseText(nullableEmailSchema, 'email', getValue('email')),
    notes: parseText(exportedNotesSchema, 'notes', getValue('notes')),
  };
}

function readName(row: ImportRow): string {
  const name = getNameText(row);
  if (GARBLED_LETTER.test(name) || PUNCTUATION_ONLY.test(name)) {
    throw new RowError('invalid_value', 'name', name);
  }
  return parseText(nameSchema, 'name', name);
}

function readTypedPhone(row: ImportRow): string | null {
  const text = normalizePhone(getContactText(row, 'phone'));
  return parseText(phoneSchema, 'phone', restoreDigits(text));
}

/** Undoes the number format that a spreadsheet gave `phone`, or skips the row if that dropped digits. */
function restoreDigits(phone: string): string {
  if (LOST_PHONE.test(phone))
    throw new RowError('invalid_value', 'phone', phone);
  const match = SCIENTIFIC_NOTATION.exec(phone);
  if (!match) return phone.replace(/^(\d{7,})[.,]00?$/, '$1');

  const [, firstDigit, fraction = '', exponent] = match;
  if (fraction.length !== Number(exponent)) {
    throw new RowError('invalid_value', 'phone', phone);
  }
  return `${firstDigit}${fraction}`;
}

function readEmail(row: ImportRow): string | null {
  const text = getContactText(row, 'email');
  const addresses = text.split(/[,; ]+/).filter(Boolean);
  const [address = text] = addresses.every(looksLikeEmail) ? addresses : [];
  const bareAddress = address
    .replace(/^mailto:/i, '')
    .replace(/^[^<]*<(.*)>$/, '$1');
  return parseText(nullableEmailSchema, 'email', bareAddress);
}

function readNotes(row: ImportRow): string {
  const notes = [...new Set(listTexts(row, 'notes'))].join('\n');
  return parseText(paragraphSchema, 'notes', notes.replace(/\r\n?/g, '\n'));
}

/** Returns the first value of `field`, since a profile holds one. */
function getContactText(row: ImportRow, field: 'phone' | 'email'): string {
  for (const text of listTexts(row, field)) {
    const value = toSingleLine(text.replace(LATER_VALUES, ''));
    if (value && !CONTACT_PLACEHOLDER.test(value)) return value;
  }
  return '';
}
