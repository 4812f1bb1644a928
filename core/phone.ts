import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

const PHONE_CHARACTERS = /^[\d\s+()./\u2010-\u2015-]+$/;

/** Tells whether `countryCode` is an ISO 3166-1 alpha-2 code with a calling code. */
export function isValidCountryCode(countryCode: string): boolean {
  return isSupportedCountry(countryCode);
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Tells whether a search is for a phone number: digits and their punctuation only. */
export function isPhoneSearch(searchText: string): boolean {
  return PHONE_CHARACTERS.test(searchText) && extractDigits(searchText) !== '';
}

/**
 * Returns the digits to look for in stored numbers. A complete number loses its
 * calling code or trunk prefix, since the stored one may have been typed without.
 */
export function getPhoneSearchDigits(
  searchText: string,
  countryCode: string | null,
): string {
  const digits = extractDigits(searchText);
  const nationalNumber = parsePhone(searchText, countryCode)?.nationalNumber;
  // Parsing can also add digits, such as an implied area code.
  return nationalNumber && digits.endsWith(nationalNumber)
    ? nationalNumber
    : digits;
}

/** Formats a number for a reader in `countryCode`; one that does not parse stays as typed. */
export function formatPhone(phone: string, countryCode: string | null): string {
  const phoneNumber = parsePhone(phone, countryCode);
  if (!phoneNumber) return phone;
  return phoneNumber.country === countryCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Returns the number for a `tel:` or `sms:` URL: E.164 where it parses. */
export function toDialString(
  phone: string,
  countryCode: string | null,
): string {
  return parsePhone(phone, countryCode)?.number ?? phone.replace(/[^\d+]/g, '');
}

function parsePhone(
  phone: string,
  countryCode: string | null,
): PhoneNumber | undefined {
  const defaultCountry =
    countryCode !== null && isSupportedCountry(countryCode)
      ? countryCode
      : undefined;
  const phoneNumber = parsePhoneNumberFromString(phone, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber : undefined;
}
