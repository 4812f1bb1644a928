import { describeIssue } from '@dayline/core';
import {
  createServiceFormSchema,
  getNewServiceValues,
} from './service-form-schema';

function parseForm(price, currency) {
  const values = { ...getNewServiceValues([]), name: 'Balayage', price };
  return createServiceFormSchema(currency).safeParse(values, {
    error: describeIssue,
  });
}

it.each([
  ['12.50', 'USD', 1250],
  ['12,50', 'EUR', 1250],
  ['0', 'USD', 0],
  ['4500', 'JPY', 4500],
])('converts %j in %s to priceMinor %i', (price, currency, expected) => {
  expect(parseForm(price, currency).data.priceMinor).toBe(expected);
});

it.each([
  [' ', 'USD', "Enter a price, or 0 if it's free."],
  ['1,250', 'USD', 'Enter a price with up to 2 decimals, like 12.50.'],
  ['12.5', 'JPY', 'Enter a price with no decimals, like 1250.'],
  ['1.2500', 'KWD', 'Enter a price with up to 3 decimals, like 1.250.'],
  ['99999999', 'USD', 'Enter a smaller number.'],
])('refuses %j in %s', (price, currency, message) => {
  expect(parseForm(price, currency).error.issues).toMatchObject([
    { path: ['price'], message },
  ]);
});

it('refuses a changed timetable whose teacher does not perform the service', () => {
  const staffId = '3f2b8c1e-5d4a-4b6f-9a7c-2e1d0f9b8a7c';
  const values = {
    ...getNewServiceValues([]),
    name: 'Braiding class',
    price: '40',
    hasTimetable: true,
    startTimes: [{ staffId, weekday: 1, startMin: 600 }],
  };

  const { error } = createServiceFormSchema('USD').safeParse(values);

  expect(error.issues).toMatchObject([{ path: ['startTimes'] }]);
});
