import { data as iso4217Currencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** Decimals of the minor unit by ISO 4217, which differs from what `Intl` displays. */
  decimalCount: number;
}

export const CURRENCIES: Currency[] = iso4217Currencies.map((record) => ({
  code: record.code,
  name: record.currency,
  decimalCount: record.digits,
}));

const currencyByCode = new Map(
  CURRENCIES.map((currency) => [currency.code, currency]),
);

export function isValidCurrency(currencyCode: string): boolean {
  return currencyByCode.has(currencyCode);
}

export function getDecimalCount(currencyCode: string): number {
  const currency = currencyByCode.get(currencyCode);
  if (!currency) {
    throw new Error(`currencyCode "${currencyCode}" is not in ISO 4217`);
  }
  return currency.decimalCount;
}

export function toMajorUnits(priceMinor: number, currencyCode: string): number {
  return priceMinor / 10 ** getDecimalCount(currencyCode);
}

/** Returns the same amount in the minor unit of `toCurrencyCode`, rounded: 40.00 USD becomes 40 JPY. */
export function rescalePrice(
  priceMinor: number,
  fromCurrencyCode: string,
  toCurrencyCode: string,
): number {
  return Math.round(
    (priceMinor * 10 ** getDecimalCount(toCurrencyCode)) /
      10 ** getDecimalCount(fromCurrencyCode),
  );
}

/**
 * Converts a typed price such as "12.50" or "12,50" to minor units. Returns
 * null for anything else, including more decimals than the currency has, so
 * that "1,250" dollars is never read as 1.25.
 */
export function parsePrice(text: string, currencyCode: string): number | null {
  const [, whole = '', fraction = ''] =
    /^(\d*)[.,]?(\d*)$/.exec(text.trim()) ?? [];
  const decimalCount = getDecimalCount(currencyCode);
  if (whole + fraction === '' || fraction.length > decimalCount) return null;
  return Number(whole + fraction.padEnd(decimalCount, '0'));
}

/** Returns the text of a price field; `parsePrice` is its inverse. */
export function formatPriceInput(
  priceMinor: number,
  currencyCode: string,
): string {
  const amount = toMajorUnits(priceMinor, currencyCode);
  return Number.isInteger(amount)
    ? String(amount)
    : amount.toFixed(getDecimalCount(currencyCode));
}
