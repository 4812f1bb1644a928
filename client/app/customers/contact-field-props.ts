/** What the contact fields of a booking and of a profile have in common. */
import type { TextInputProps } from '@/components/controls/text-input';

/** Autofill is off, since it would offer the user's own details rather than the customer's. */
const INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
} satisfies TextInputProps;

export const NAME_FIELD_PROPS = {
  ...INPUT_PROPS,
  autoCapitalize: 'words',
} as const;

export const PHONE_FIELD_PROPS = {
  ...INPUT_PROPS,
  label: 'Phone',
  isOptional: true,
  inputMode: 'tel',
} as const;

export const EMAIL_FIELD_PROPS = {
  ...INPUT_PROPS,
  label: 'Email',
  isOptional: true,
  inputMode: 'email',
  autoCapitalize: 'none',
} as const;
