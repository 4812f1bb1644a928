const DEFAULT_DECIMAL_COUNT = 2;

/** A test compares these with the currency-codes package, which would add 5 KB to the booking site's first download. */
const DECIMAL_COUNT_EXCEPTIONS = [
  {
    decimalCount: 0,
    currencyCodes:
      'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XAG XAU XBA XBB XBC XBD XDR XOF XPD XPF XPT XSU XTS XUA XXX'.split(
        ' ',
      ),
  },
  { decimalCount: 3, currencyCodes: 'BHD IQD JOD KWD LYD OMR TND'.split(' ') },
  { decimalCount: 4, currencyCodes: 'CLF UYW'.split(' ') },
];

/** Returns the decimals of the minor unit by ISO 4217, which differs from what `Intl` displays. */
export function getDecimalCount(currencyCode: string): number {
  const exception = DECIMAL_COUNT_EXCEPTIONS.find(({ currencyCodes }) =>
    currencyCodes.includes(currencyCode),
  );
  return exception?.decimalCount ?? DEFAULT_DECIMAL_COUNT;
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
