import { formatPhone, type Contact } from '@dayline/core';

/** The phone number, or else the email address. */
export function getContactLine(
  { phone, email }: Contact,
  countryCode: string | null,
): string {
  return phone
    ? formatPhone(phone, countryCode)
    : (email ?? 'No phone or email');
}
