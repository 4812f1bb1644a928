import {
  listCountries,
  listCurrencyOptions,
  listTimezoneOptions,
} from './region-options';

function listValues(options) {
  return options.map(({ value }) => value);
}

it("lists a shop's timezone alias instead of the current name", () => {
  const timezones = listValues(listTimezoneOptions('Asia/Calcutta'));

  expect(timezones).toContain('Asia/Calcutta');
  expect(timezones).not.toContain('Asia/Kolkata');
});

it("lists a shop's timezone that belongs to no country", () => {
  expect(listValues(listTimezoneOptions('UTC'))).toContain('UTC');
});

it('lists the main currency of every country, and each currency once', () => {
  const mainCurrencies = listCountries().flatMap(({ currency }) =>
    currency.slice(0, 1),
  );

  expect(listValues(listCurrencyOptions('USD')).sort()).toEqual(
    [...new Set(mainCurrencies)].sort(),
  );
});

it.each(['XAU', 'USN'])(
  "leaves out %s, which is no country's main currency",
  (currency) => {
    expect(listValues(listCurrencyOptions('USD'))).not.toContain(currency);
  },
);

it("lists a shop's currency that is no country's main one", () => {
  expect(listValues(listCurrencyOptions('SVC'))).toContain('SVC');
});
