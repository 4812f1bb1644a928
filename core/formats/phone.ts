import {
  AsYouType,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';

const PHONE_CHARACTERS = /^[\d\s+()./\u2010-\u2015-]+$/;

/** A search this short may be the end of a number, where a leading 0 or 1 is no prefix. */
const MAX_SUFFIX_DIGITS = 4;

/** Tells whether `countryCode` is an ISO 3166-1 alpha-2 code with a calling code. */
export function isValidCountryCode(countryCode: string): boolean {
  return isSupportedCountry(countryCode);
}

/** Returns the digits of `text` in ASCII, also those typed as Arabic-Indic or full-width ones. */
export function extractDigits(text: string): string {
  return parseDigits(text);
}

/** Writes digits in ASCII and drops the direction marks of a number copied from a phone's contacts. */
export function normalizePhone(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/(?![0-9])\p{Nd}/gu, (digit) => extractDigits(digit) || digit);
}

/** Tells whether a search is for a phone number: digits and their punctuation only. */
export function isPhoneSearch(searchText: string): boolean {
  return (
    PHONE_CHARACTERS.test(normalizePhone(searchText)) &&
    extractDigits(searchText) !== ''
  );
}

/**
 * Returns the digits to look for in stored numbers. The start of a number loses
 * its calling code or trunk prefix, since the stored one may have been typed without.
 */
export function getPhoneSearchDigits(
  searchText: string,
  countryCode: string | null,
): string {
  const digits = extractDigits(searchText);
  if (digits.length <= MAX_SUFFIX_DIGITS) return digits;

  const parser = parsePartialPhone(searchText, countryCode);
  const nationalNumber = parser.getNumber()?.nationalNumber;
  // Parsing can also add digits, such as an implied area code.
  return nationalNumber && digits.endsWith(nationalNumber)
    ? nationalNumber
    : digits;
}

/** Returns how a number that starts with `searchText` starts in E.164, such as "+4477" for "077" in GB. */
export function getPhoneSearchPrefix(
  searchText: string,
  countryCode: string | null,
): string | undefined {
  return parsePartialPhone(searchText, countryCode).getNumberValue();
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

/** Returns the form that a profile stores: E.164, or as typed where that does not parse or would drop an extension. */
export function toStoredPhone(
  phone: string,
  countryCode: string | null,
): string {
  const phoneNumber = parsePhone(phone, countryCode);
  return phoneNumber && !phoneNumber.ext ? phoneNumber.number : phone;
}

function parsePhone(
  phone: string,
  countryCode: string | null,
): PhoneNumber | undefined {
  const defaultCountry = toDefaultCountry(countryCode);
  const phoneNumber = parsePhoneNumberFromString(phone, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber : undefined;
}

function parsePartialPhone(
  text: string,
  countryCode: string | null,
): AsYouType {
  const parser = new AsYouType(toDefaultCountry(countryCode));
  parser.input(normalizePhone(text));
  return parser;
}

function toDefaultCountry(countryCode: string | null): CountryCode | undefined {
  return countryCode !== null && isSupportedCountry(countryCode)
    ? countryCode
    : undefined;
}
