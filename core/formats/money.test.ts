import { data as iso4217Currencies } from 'currency-codes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { INTEGER_BOUNDS } from '../limits';
import { formatPriceInput, getDecimalCount, parsePrice } from './money';

describe('getDecimalCount', () => {
  it.each([
    ['USD', 2],
    ['JPY', 0],
    ['KWD', 3],
    // Intl displays IQD without decimals.
    ['IQD', 3],
  ])('gives %s the %i decimals of ISO 4217', (currency, expected) => {
    expect(getDecimalCount(currency)).toBe(expected);
  });

  it('agrees with currency-codes on every currency', () => {
    const mismatches = iso4217Currencies.filter(
      ({ code, digits }) => getDecimalCount(code) !== digits,
    );

    expect(mismatches).toEqual([]);
  });
});

describe('parsePrice', () => {
  it.each([
    ['12.50', 'USD', 1250],
    ['12,50', 'EUR', 1250],
    ['12.5', 'USD', 1250],
    [' 12 ', 'USD', 1200],
    ['12.', 'USD', 1200],
    ['.5', 'USD', 50],
    ['0', 'USD', 0],
    // 19.99 * 100 is 1998.9999999999998 in floating point.
    ['19.99', 'USD', 1999],
    ['1250', 'JPY', 1250],
    ['1.25', 'KWD', 1250],
    ['1,250', 'KWD', 1250],
  ])('reads %j in %s as %i minor units', (text, currency, expected) => {
    expect(parsePrice(text, currency)).toBe(expected);
  });

  it.each([
    ['1,250', 'USD'],
    ['1.250', 'EUR'],
    ['1,250', 'JPY'],
    ['12.5', 'JPY'],
    ['1.2500', 'KWD'],
  ])('refuses %j, which has more decimals than %s', (text, currency) => {
    expect(parsePrice(text, currency)).toBeNull();
  });

  it.each(['', ' ', '.', '-5', '$12', '1e3', '1 250', '1,250.00', 'free'])(
    'refuses the malformed price %j',
    (text) => {
      expect(parsePrice(text, 'USD')).toBeNull();
    },
  );
});

describe('formatPriceInput', () => {
  it.each([
    [5500, 'USD', '55'],
    [1250, 'USD', '12.50'],
    [5, 'USD', '0.05'],
    [1250, 'JPY', '1250'],
    [1250, 'KWD', '1.250'],
  ])('writes %i minor units of %s as %j', (priceMinor, currency, expected) => {
    expect(formatPriceInput(priceMinor, currency)).toBe(expected);
  });

  it('is inverted by parsePrice for any price', () => {
    fc.assert(
      fc.property(
        fc.integer(INTEGER_BOUNDS.priceMinor),
        fc.constantFrom('JPY', 'USD', 'KWD', 'CLF'),
        (priceMinor, currency) => {
          const text = formatPriceInput(priceMinor, currency);

          expect(parsePrice(text, currency)).toBe(priceMinor);
        },
      ),
      { seed: 4217, numRuns: 1000 },
    );
  });
});
