import { getNameKey, idSchema } from '@dayline/core';
import {
  readContact,
  readExportedContact,
  type ImportedContact,
} from '../contact';
import { getText, RowError, type ImportRow } from '../rows';

const YES_WORD =
  /^(?:y|yes|true|1|x|✓|blocked|banned|ja|wahr|oui|vrai|si|verdadero|vero|sim|waar|tak)$/;
const NO_WORD =
  /^(?:n|no|false|0|not blocked|nein|falsch|non|faux|falso|nao|nee|onwaar|nie|nej|nei)$/;

export interface CustomerEntry extends ImportedContact {
  blocked: boolean;
  /** The profile's id in the shop that exported it; null for a row from anywhere else. */
  exportedId: string | null;
}

/** Reads a row of a customer list, or skips it. */
export function readCustomerEntry(
  row: ImportRow,
  countryCode: string | null,
): CustomerEntry {
  const exportedId = readExportedId(row);
  const contact = exportedId
    ? readExportedContact(row)
    : readContact(row, countryCode);
  return { blocked: readBlocked(row), exportedId, ...contact };
}

function readExportedId(row: ImportRow): string | null {
  const text = getText(row, 'profileId');
  return text ? (idSchema.safeParse(text).data ?? null) : null;
}

function readBlocked(row: ImportRow): boolean {
  const text = getText(row, 'blocked');
  const word = getNameKey(text);
  if (word === '' || NO_WORD.test(word)) return false;
  if (YES_WORD.test(word)) return true;
  throw new RowError('invalid_value', 'blocked', text);
}
