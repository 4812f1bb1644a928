import { CURRENCIES, isValidCountryCode } from '@dayline/core';
import { rawTimeZones } from '@vvo/tzdb';
import { getCountryDataList, type ICountryData } from 'countries-list';
import type { Option } from '@/components/sheets/option-sheet';
import { findTimezoneRecord } from '@/services/timezones';

/** Lists the countries that a shop can be in. */
export function listCountries(): ICountryData[] {
  return getCountryDataList().filter(({ iso2 }) => isValidCountryCode(iso2));
}

export function listCountryOptions(): Option<string>[] {
  const { compare } = new Intl.Collator('en');
  return listCountries()
    .sort((first, second) => compare(first.name, second.name))
    .map((country) => ({
      value: country.iso2,
      label: country.name,
      keywords: `${country.native} ${country.iso3}`,
    }));
}

/** Lists `currentCurrency` and each country's main currency, which leaves out ISO 4217's funds and metals. */
export function listCurrencyOptions(currentCurrency: string): Option<string>[] {
  const { compare } = new Intl.Collator('en');
  const countries = listCountries();
  return CURRENCIES.flatMap(({ code, name }) => {
    const countryNames = countries
      .filter(({ currency }) => currency[0] === code)
      .map((country) => country.name);
    if (countryNames.length === 0 && code !== currentCurrency) return [];
    return {
      value: code,
      label: `${name} (${code})`,
      keywords: countryNames.join(' '),
    };
  }).sort((first, second) => compare(first.label, second.label));
}

/**
 * Lists the timezones by country. One option has exactly the value
 * `currentTimezone`, also when that is an alias or belongs to no country.
 */
export function listTimezoneOptions(currentTimezone: string): Option<string>[] {
  const { compare } = new Intl.Collator('en');
  const currentRecord = findTimezoneRecord(currentTimezone);
  const options = [...rawTimeZones]
    .sort((first, second) => compare(first.countryName, second.countryName))
    .map((record) => ({
      value: record === currentRecord ? currentTimezone : record.name,
      label: `${record.mainCities[0]} (${record.alternativeName})`,
      detail: record.countryName,
      keywords: [
        ...record.mainCities,
        ...record.group,
        record.abbreviation,
      ].join(' '),
    }));
  if (currentRecord) return options;
  return [{ value: currentTimezone, label: currentTimezone }, ...options];
}
