import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../dependencies';

const GREGORIAN_LANGUAGE_TAG = 'en-GB';
const SAMPLE_YEAR = 2023;

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: hasGregorianYears(locale.languageTag)
      ? locale.languageTag
      : GREGORIAN_LANGUAGE_TAG,
    timezone: calendar.timeZone ?? 'UTC',
    countryCode: locale.regionCode,
    currency: locale.currencyCode,
    uses24HourClock: calendar.uses24hourClock,
    usesDecimalComma: locale.decimalSeparator === ',',
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}

/**
 * Hermes ignores `calendar: 'gregory'` on both platforms, so a locale such as
 * fa-IR would title a Gregorian month grid with the months of its own calendar.
 */
function hasGregorianYears(languageTag: string): boolean {
  const yearFormat = new Intl.DateTimeFormat(languageTag, { year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(languageTag, {
    useGrouping: false,
  });
  return yearFormat
    .format(Date.UTC(SAMPLE_YEAR, 5))
    .includes(numberFormat.format(SAMPLE_YEAR));
}
