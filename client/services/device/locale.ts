import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../dependencies';

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    timezone: calendar.timeZone ?? 'UTC',
    countryCode: locale.regionCode,
    currency: locale.currencyCode,
    uses24HourClock: calendar.uses24hourClock,
    usesDecimalComma: locale.decimalSeparator === ',',
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
