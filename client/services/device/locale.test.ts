import { getLocales } from 'expo-localization';
import { readDeviceLocale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'Europe/Berlin', firstWeekday: 2 }],
  Weekday: { SUNDAY: 1, MONDAY: 2 },
}));

function readLocale(languageTag) {
  getLocales.mockReturnValue([{ languageTag }]);
  return readDeviceLocale();
}

it.each(['en-US', 'ja-JP', 'ar-EG', 'en-US-u-fw-mon-mu-celsius'])(
  'keeps %s, whose calendar is Gregorian',
  (languageTag) => {
    expect(readLocale(languageTag).languageTag).toBe(languageTag);
  },
);

it.each(['fa-IR', 'th-TH'])(
  'replaces %s, which has its own calendar',
  (languageTag) => {
    expect(readLocale(languageTag).languageTag).toBe('en-GB');
  },
);

it('counts weekdays from Sunday as 0', () => {
  expect(readLocale('de-DE').firstWeekday).toBe(1);
});
