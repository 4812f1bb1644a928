import { extractDigits, getNameKey, type Contact } from '@dayline/core';

/** Every way to write a number ends with these, whatever its prefix. */
const LOCAL_DIGIT_COUNT = 7;

const UNSPACED_SCRIPT =
  /[\p{Script=Han}\p{Script=Hangul}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]/u;

/** Tells whether `text` holds a word of the name of `contact`, their phone number or their email address. */
export function mentionsContact(
  text: string,
  { name, phone, email }: Contact,
): boolean {
  const foldedText = getNameKey(text);
  const textWords = listWords(text);
  return (
    listWords(name).some((word) =>
      UNSPACED_SCRIPT.test(word)
        ? foldedText.includes(word)
        : word.length > 1 && textWords.includes(word),
    ) ||
    (email !== null && foldedText.includes(getNameKey(email))) ||
    (phone !== null &&
      extractDigits(text).includes(
        extractDigits(phone).slice(-LOCAL_DIGIT_COUNT),
      ))
  );
}

function listWords(text: string): string[] {
  return text.split(/[^\p{L}\p{M}]+/u).map(getNameKey);
}
