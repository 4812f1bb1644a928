import { SIGN_IN_CODE } from '../limits';
import { extractDigits } from '../formats/phone';

const { digitCount } = SIGN_IN_CODE;

export function isCodeComplete(code: string): boolean {
  return code.length === digitCount;
}

/**
 * Returns the code after the input's text changed to `text`. Digits that do not
 * fit after `currentCode` replace it, so a wrong code needs no erasing.
 */
export function getNextCode(currentCode: string, text: string): string {
  const digits = extractDigits(text);
  const isOverflowing =
    digits.length > digitCount && digits.startsWith(currentCode);
  const startIndex = isOverflowing ? currentCode.length : 0;
  return digits.slice(startIndex, startIndex + digitCount);
}
