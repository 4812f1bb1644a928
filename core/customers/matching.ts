/** What identifies a person. `phone` is the result of `toStoredPhone`, and `email` is lower-cased. */
export interface Contact {
  name: string;
  phone: string | null;
  email: string | null;
}

/** Returns `name` without the differences that its spellings have: case, accents, apostrophes and spacing. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'\u2019]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/**
 * Finds the first of `candidates` that is the same person as `contact`.
 * A phone number alone never matches, since a family can share one.
 */
export function findMatchingContact<Candidate extends Contact>(
  candidates: Candidate[],
  { name, phone, email }: Contact,
): Candidate | undefined {
  const emailMatch = candidates.find(
    (candidate) => email !== null && candidate.email === email,
  );
  if (emailMatch || phone === null) return emailMatch;

  const nameKey = getNameKey(name);
  return candidates.find(
    (candidate) =>
      candidate.phone === phone &&
      getNameKey(candidate.name) === nameKey &&
      (email === null || candidate.email === null),
  );
}
