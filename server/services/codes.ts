/** What invite codes and access codes share. */
import { randomInt } from 'node:crypto';
import { GENERATED_CODE_LENGTH } from '@dayline/core';

/** Without the look-alikes 0 and O; 1, I and L; 2 and Z; 5 and S; 8 and B; U and V. */
const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

export function generateCode(): string {
  return Array.from({ length: GENERATED_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}
