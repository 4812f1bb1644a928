import { getNameKey, type Contact } from '@dayline/core';

/** Tells whether `after` corrects the details of `before`, and does not replace them with another person's. */
export function isSamePerson(before: Contact, after: Contact): boolean {
  const isReplaced = (field: 'phone' | 'email'): boolean =>
    before[field] !== null &&
    after[field] !== null &&
    before[field] !== after[field];
  return (
    isSimilarName(before.name, after.name) &&
    !(isReplaced('phone') && isReplaced('email'))
  );
}

/** Allows one typo in each word, and a first name that gains or loses the rest. */
function isSimilarName(leftName: string, rightName: string): boolean {
  const leftWords = getNameKey(leftName).split(' ');
  const rightWords = getNameKey(rightName).split(' ');
  const wordCount = Math.min(leftWords.length, rightWords.length);
  if (wordCount > 1 && leftWords.length !== rightWords.length) return false;
  return leftWords
    .slice(0, wordCount)
    .every((word, index) => isWithinOneTypo(word, rightWords[index] ?? ''));
}

/** A typo is a wrong, added or missing character, or two swapped ones. */
function isWithinOneTypo(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  const hasSameRest = (leftOffset: number, rightOffset: number): boolean =>
    left.slice(index + leftOffset) === right.slice(index + rightOffset);
  const isSwap =
    left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    hasSameRest(1, 1) ||
    hasSameRest(0, 1) ||
    hasSameRest(1, 0) ||
    (isSwap && hasSameRest(2, 2))
  );
}
