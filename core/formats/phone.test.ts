import { describe, expect, it } from 'vitest';
import {
  extractDigits,
  formatPhone,
  getPhoneSearchDigits,
  isPhoneSearch,
  toDialString,
  toStoredPhone,
} from './phone';

describe('extractDigits', () => {
  it('drops the punctuation of a number', () => {
    expect(extractDigits('+1 (212) 555-0123')).toBe('12125550123');
  });
});

describe('isPhoneSearch', () => {
  it.each(['0123', '+1 (212) 555-0123', '030/123.456', '555\u20110123'])(
    'takes %j for a phone number',
    (searchText) => {
      expect(isPhoneSearch(searchText)).toBe(true);
    },
  );

  it.each(['', '(+)', 'Maya', 'Studio 54'])(
    'takes %j for a name',
    (searchText) => {
      expect(isPhoneSearch(searchText)).toBe(false);
    },
  );
});

describe('getPhoneSearchDigits', () => {
  it.each([
    ['calling code', '+44 20 7946 0958'],
    ['trunk prefix', '020 7946 0958'],
  ])('drops the %s of a complete number', (_name, searchText) => {
    expect(getPhoneSearchDigits(searchText, 'GB')).toBe('2079460958');
  });

  it.each([
    ['calling code', '+44 20 794'],
    ['trunk prefix', '020 794'],
  ])('drops the %s of a number that is being typed', (_name, searchText) => {
    expect(getPhoneSearchDigits(searchText, 'GB')).toBe('20794');
  });

  it('keeps all of the last four digits', () => {
    expect(getPhoneSearchDigits('09-58', 'GB')).toBe('0958');
  });

  it('does not add an implied area code', () => {
    expect(getPhoneSearchDigits('464-1234', 'AG')).toBe('4641234');
  });
});

describe('formatPhone', () => {
  it.each([
    ['2125550123', 'US', '(212) 555-0123'],
    ['+442079460958', 'GB', '020 7946 0958'],
  ])('writes %s in national format for %s', (phone, countryCode, expected) => {
    expect(formatPhone(phone, countryCode)).toBe(expected);
  });

  it.each(['US', 'ZZ', null])(
    'writes a London number in international format for %s',
    (countryCode) => {
      expect(formatPhone('+442079460958', countryCode)).toBe(
        '+44 20 7946 0958',
      );
    },
  );

  it.each([
    ['is too short', '555-01', 'US'],
    ['has no country', '212.555.0123', null],
  ])('keeps a number that %s as typed', (_name, phone, countryCode) => {
    expect(formatPhone(phone, countryCode)).toBe(phone);
  });
});

describe('toDialString', () => {
  it.each([
    ['(212) 555-0123', 'US', '+12125550123'],
    ['(212) 555-0123 ext. 4', 'US', '+12125550123'],
    ['020 7946 0958', 'GB', '+442079460958'],
    ['+44 20 7946 0958', null, '+442079460958'],
  ])('converts %j in %s to E.164', (phone, countryCode, expected) => {
    expect(toDialString(phone, countryCode)).toBe(expected);
  });

  it('keeps the digits and the plus of a number that does not parse', () => {
    expect(toDialString('+1 (555) 01', 'US')).toBe('+155501');
  });
});

describe('toStoredPhone', () => {
  it("writes a national number in E.164, by the shop's country", () => {
    expect(toStoredPhone('020 7946 0958', 'GB')).toBe('+442079460958');
  });

  it.each(['55-01', '212 555 0123 ext. 4'])('keeps %s as typed', (phone) => {
    expect(toStoredPhone(phone, 'US')).toBe(phone);
  });
});
