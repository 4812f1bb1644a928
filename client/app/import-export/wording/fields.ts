import type { ImportColumn, ImportField } from '@dayline/core';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const LABEL_BY_FIELD: Record<ImportField, string> = {
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'Email',
  notes: 'Notes',
  blocked: 'Blocked',
  profileId: 'Dayline ID',
  date: 'Date',
  time: 'Start time',
  endTime: 'End time',
  duration: 'Duration',
  service: 'Service',
  staff: 'Staff member',
  partySize: 'Number of people',
  price: 'Price',
  status: 'Status',
  cancelled: 'Cancelled',
};

const NOUN_BY_FIELD: Partial<Record<ImportField, string>> = {
  name: "customer's name",
  phone: 'phone number',
  email: 'email address',
  notes: 'note',
};

/** Names `field` inside a sentence, after "the". */
export function getFieldNoun(field: ImportField): string {
  return NOUN_BY_FIELD[field] ?? LABEL_BY_FIELD[field].toLowerCase();
}

/** The header, or "Column B" where the file has none. */
export function getColumnName({ header, index }: ImportColumn): string {
  return header || `Column ${getColumnLetters(index)}`;
}

/** As in a spreadsheet: A for `index` 0, AA for 26. */
function getColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}
