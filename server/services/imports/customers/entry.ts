import { getNameKey, idSchema } from '@dayline/core';
import { isEmptyOrNo } from '../cells';
import {
  readContact,
  readExportedContact,
  type ImportedContact,
} from '../contact';
import { getText, RowError, type ImportRow } from '../rows';

const YES_WORD =
  /^(?:y|yes|true|1|x|✓|blocked|banned|ja|wahr|oui|vrai|si|verdadero|vero|sim|waar|tak)$/;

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
  contact.notes = addPhoneRemark(contact);
  return { blocked: readBlocked(row), exportedId, ...contact };
}

/** Returns the notes, with a phone cell whose words the stored number drops, as in "202 555 0101 (her mum)". */
function addPhoneRemark({ notes, phone, typedPhone }: ImportedContact): string {
  const dropsWords = phone !== typedPhone && /\p{L}/u.test(typedPhone ?? '');
  return dropsWords ? `${notes}\n${typedPhone}`.trim() : notes;
}

function readExportedId(row: ImportRow): string | null {
  const text = getText(row, 'profileId');
  return text ? (idSchema.safeParse(text).data ?? null) : null;
}

function readBlocked(row: ImportRow): boolean {
  const text = getText(row, 'blocked');
  if (isEmptyOrNo(text)) return false;
  if (YES_WORD.test(getNameKey(text))) return true;
  throw new RowError('invalid_value', 'blocked', text);
}
