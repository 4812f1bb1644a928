import { extractDigits, SIGN_IN_CODE } from '@dayline/core';

const { digitCount } = SIGN_IN_CODE;

export function isCodeComplete(code: string): boolean {
  return code.length === digitCount;
}

/**
 * Returns the code after the input's text changed to `text`. Digits typed or
 * pasted after a complete code start a new one, so a wrong code needs no erasing.
 */
export function getNextCode(currentCode: string, text: string): string {
  const digits = extractDigits(text);
  const isAppended =
    isCodeComplete(currentCode) &&
    digits.length > digitCount &&
    digits.startsWith(currentCode);
  const enteredDigits = isAppended ? digits.slice(digitCount) : digits;
  return enteredDigits.slice(0, digitCount);
}
