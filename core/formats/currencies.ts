import { data as iso4217Currencies } from 'currency-codes';

interface Currency {
  code: string;
  name: string;
}

export const CURRENCIES: Currency[] = iso4217Currencies.map((record) => ({
  code: record.code,
  name: record.currency,
}));

export function isValidCurrency(currencyCode: string): boolean {
  return CURRENCIES.some(({ code }) => code === currencyCode);
}
