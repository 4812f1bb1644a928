import { extractDigits } from '../formats/phone';

/** What identifies a person. `phone` is the result of `toStoredPhone`, and `email` is lower-cased. */
export interface Contact {
  name: string;
  phone: string | null;
  email: string | null;
}

export const CONTACT_FIELDS = ['name', 'phone', 'email'] as const;

/** Returns `name` without the differences that its spellings have: case, accents, apostrophes and spacing. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'\u2019]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns what two contacts with the same phone number and name share. It ignores the punctuation of a number that is stored as typed. */
export function getPhoneKey({ name, phone }: Contact): string {
  return `${extractDigits(phone ?? '')} ${getNameKey(name)}`;
}

/**
 * Finds the first of `candidates` that is the same person as `contact`.
 * A phone number alone never matches, since a family can share one.
 */
export function findMatchingContact<Candidate extends Contact>(
  candidates: Candidate[],
  contact: Contact,
): Candidate | undefined {
  const { phone, email } = contact;
  const emailMatch =
    email === null
      ? undefined
      : candidates.find((candidate) => candidate.email === email);
  if (emailMatch || phone === null) return emailMatch;

  const phoneKey = getPhoneKey(contact);
  return candidates.find(
    (candidate) =>
      (email === null || candidate.email === null) &&
      getPhoneKey(candidate) === phoneKey,
  );
}
