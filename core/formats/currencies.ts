import { data as iso4217Currencies } from 'currency-codes';

interface Currency {
  code: string;
  name: string;
}

/** The codes that ISO 4217 gained after 2024-06-25, the edition in the currency-codes package. */
const NEWER_CURRENCIES: Currency[] = [
  { code: 'XAD', name: 'Arab Accounting Dinar' },
  { code: 'XCG', name: 'Caribbean Guilder' },
];

export const CURRENCIES: Currency[] = [
  ...iso4217Currencies.map(({ code, currency }) => ({ code, name: currency })),
  ...NEWER_CURRENCIES,
];

export function isValidCurrency(currencyCode: string): boolean {
  return CURRENCIES.some(({ code }) => code === currencyCode);
}
