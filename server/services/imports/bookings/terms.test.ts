import { describe, expect, it } from 'vitest';
import { readRow } from '../../../test/imports/bookings/entries';

describe("a row's duration", () => {
  it.each([
    { duration: '90' },
    { duration: '90.0' },
    { duration: '90 mins' },
    { duration: '1h 30min' },
    { duration: '1 hour 30 minutes' },
    { duration: '1,5 Std.' },
    { duration: '1:30' },
    { duration: '01:30:00' },
    { endTime: '11:30', duration: '60' },
    { endTime: 'June 4, 2030 11:30 am' },
    { time: '11:30', endTime: '1:00' },
    { time: '23:00', endTime: '00:30' },
    { time: '10-11:30am' },
  ])('is 90 minutes with %j', async (fields) => {
    expect(await readRow(fields)).toMatchObject({ durationMin: 90 });
  });

  it.each([
    ['duration', '1'],
    ['duration', '1.5'],
    ['duration', '45:00'],
    ['duration', 'long'],
    ['endTime', '10:00'],
    ['endTime', '09:00'],
    ['endTime', 'late'],
  ])('skips the row if its %s is %s', async (field, value) => {
    expect(await readRow({ [field]: value })).toMatchObject({
      code: 'invalid_value',
      field,
      value,
    });
  });
});

describe("a row's price", () => {
  it.each([
    ['0', 'USD', 0],
    ['$40', 'USD', 4000],
    ['USD 1,250.50', 'USD', 125_050],
    ['1.250,00 €', 'EUR', 125_000],
    ['1 250 kr', 'SEK', 125_000],
    ['￥４,０００', 'JPY', 4000],
    ['4000.00', 'JPY', 4000],
    ['1.250', 'KWD', 1250],
  ])('of %s in %s is %i minor units', async (price, currency, priceMinor) => {
    expect(await readRow({ price }, { currency })).toMatchObject({
      priceMinor,
    });
  });

  it.each(['1,250', '12.375', '€40', '-40', '45k', 'from $40', '99999999999'])(
    'of %s in USD skips the row',
    async (price) => {
      expect(await readRow({ price })).toMatchObject({
        code: 'invalid_value',
        field: 'price',
        value: price,
      });
    },
  );
});
