import { getNameKey, type Contact, type CustomerProfile } from '@dayline/core';

const MAX_SUGGESTION_COUNT = 10;

/** Strongest first. */
const REASONS = [
  'Same name and phone',
  'Same name',
  'Same phone',
  'Similar name',
] as const;
type Reason = (typeof REASONS)[number];

interface LikelyDuplicate {
  candidate: CustomerProfile;
  reason: Reason;
}

/** Returns the searches whose results include the likely duplicates of a customer. */
export function listDuplicateSearchTerms({ name, phone }: Contact): string[] {
  const words = name.split(/\s+/);
  const terms = [name, words[0], words.at(-1), phone];
  return [...new Set(terms.filter((term) => typeof term === 'string'))];
}

/** Returns those of `candidates` that may be the same person as `customer`, most likely first. */
export function listLikelyDuplicates(
  customer: CustomerProfile,
  candidates: CustomerProfile[],
): LikelyDuplicate[] {
  return candidates
    .filter(({ id }) => id !== customer.id)
    .flatMap((candidate) => {
      const reason = findReason(customer, candidate);
      return reason ? [{ candidate, reason }] : [];
    })
    .sort(
      (first, second) =>
        REASONS.indexOf(first.reason) - REASONS.indexOf(second.reason),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

function findReason(first: Contact, second: Contact): Reason | null {
  const hasSamePhone = first.phone !== null && first.phone === second.phone;
  if (getNameKey(first.name) === getNameKey(second.name)) {
    return hasSamePhone ? 'Same name and phone' : 'Same name';
  }
  if (hasSamePhone) return 'Same phone';
  return isShortForm(first.name, second.name) ||
    isShortForm(second.name, first.name)
    ? 'Similar name'
    : null;
}

/** Tells whether each word of `shortName` starts a word of `fullName`, as in "Jo M." and "Joanna Marsh". */
function isShortForm(shortName: string, fullName: string): boolean {
  const fullWords = listWords(fullName);
  const shortWords = listWords(shortName);
  return (
    shortWords.length > 0 &&
    shortWords.every((word) =>
      fullWords.some((fullWord) => fullWord.startsWith(word)),
    )
  );
}

function listWords(name: string): string[] {
  return getNameKey(name)
    .split(/[ .,-]+/)
    .filter(Boolean);
}
