import { listCurrencyOptions, listTimezoneOptions } from './region-options';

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

it.each(['XAU', 'USN'])(
  "leaves out %s, which is no country's main currency",
  (currency) => {
    expect(listValues(listCurrencyOptions('USD'))).not.toContain(currency);
  },
);

it("lists a shop's currency that is no country's main one", () => {
  expect(listValues(listCurrencyOptions('SVC'))).toContain('SVC');
});
