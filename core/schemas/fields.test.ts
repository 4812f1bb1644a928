import { describe, expect, it } from 'vitest';
import { listIssues, STAFF_ID } from '../test/schema-fixtures';
import {
  dateSchema,
  emailSchema,
  idListSchema,
  idSchema,
  nameSchema,
  nullableEmailSchema,
  nullablePhoneSchema,
  paragraphSchema,
  timestampSchema,
} from './fields';

describe('text', () => {
  it('trims the ends and keeps inner line breaks', () => {
    expect(paragraphSchema.parse('  Cut\nand dry\n')).toBe('Cut\nand dry');
  });

  it('measures the length after trimming', () => {
    expect(listIssues(nameSchema, ' \t\n')).toEqual(['too_small']);
  });

  it.each([
    [80, []],
    [81, ['too_big']],
  ])('counts each of %i emoji as one character', (count, expected) => {
    expect(listIssues(nameSchema, '💇'.repeat(count))).toEqual(expected);
  });

  it.each([
    ['NUL', 'Ma\0ya'],
    ['a lone high surrogate', 'Maya\ud83d'],
    ['a lone low surrogate', '\udc87Maya'],
    ['a reversed surrogate pair', '\udc87\ud83d'],
  ])('refuses %s', (_name, text) => {
    expect(listIssues(paragraphSchema, text)).toEqual(['storable_text']);
  });
});

describe('nameSchema', () => {
  it.each([
    ['a line break', 'Maya\nLin'],
    ['an escape character', 'Maya\u001b[31m'],
    ['only zero-width spaces', '\u200b \u200b'],
    ['only a Hangul filler', '\u3164'],
    ['only the variation selector of a deleted emoji', '\ufe0f'],
  ])('refuses %s', (_name, text) => {
    expect(listIssues(nameSchema, text)).toEqual(['printable_text']);
  });

  it('keeps the zero-width non-joiner of a Persian name', () => {
    const name = 'علی\u200cرضا';

    expect(nameSchema.parse(name)).toBe(name);
  });
});

describe('ids', () => {
  it('lower-cases an id', () => {
    expect(idSchema.parse(STAFF_ID.toUpperCase())).toBe(STAFF_ID);
  });

  it.each(['', '42', `${STAFF_ID}0`])('refuses %j', (id) => {
    expect(listIssues(idSchema, id)).toEqual(['invalid_format']);
  });

  it('refuses a list that repeats an id in another case', () => {
    const ids = [STAFF_ID, STAFF_ID.toUpperCase()];

    expect(listIssues(idListSchema, ids)).toEqual(['unique_ids']);
  });
});

describe('dateSchema', () => {
  it.each(['2000-01-01', '2028-02-29', '2099-12-31'])('accepts %s', (date) => {
    expect(dateSchema.parse(date)).toBe(date);
  });

  it.each([
    ['2027-02-29', 'invalid_format'],
    ['2028-02-30', 'invalid_format'],
    ['2027-04-31', 'invalid_format'],
    ['2027-6-7', 'invalid_format'],
    ['tomorrow', 'invalid_format'],
    ['1999-12-31', 'supported_date'],
    ['2100-01-01', 'supported_date'],
  ])('refuses %s as %s', (date, expected) => {
    expect(listIssues(dateSchema, date)).toEqual([expected]);
  });
});

describe('timestampSchema', () => {
  it.each([
    '2027-06-07T09:00:00.000Z',
    '2027-06-07T09:00:00Z',
    '2027-06-07T11:00:00+02:00',
    '2027-06-08T08:59:00.0000001+23:59',
  ])('converts %s to UTC with milliseconds', (timestamp) => {
    expect(timestampSchema.parse(timestamp)).toBe('2027-06-07T09:00:00.000Z');
  });

  it.each([
    ['2027-06-07T09:00:00', 'invalid_format'],
    ['2027-06-07', 'invalid_format'],
    ['2027-02-30T09:00:00.000Z', 'invalid_format'],
    ['2027-06-07T24:00:00.000Z', 'invalid_format'],
    ['1999-12-30T23:59:59.999Z', 'supported_date'],
    ['2100-01-02T00:00:00.000Z', 'supported_date'],
    ['2100-01-01T23:00:00-05:00', 'supported_date'],
  ])('refuses %s as %s', (timestamp, expected) => {
    expect(listIssues(timestampSchema, timestamp)).toEqual([expected]);
  });
});

describe.each([
  ['emailSchema', emailSchema],
  ['nullableEmailSchema', nullableEmailSchema],
])('%s', (_name, schema) => {
  it('trims and lower-cases an address', () => {
    expect(schema.parse(" O'Neil+Spa@Example.COM ")).toBe(
      "o'neil+spa@example.com",
    );
  });

  it.each(['cut&dry@example.com', 'maya@example.xn--p1ai'])(
    'accepts %s',
    (email) => {
      expect(schema.parse(email)).toBe(email);
    },
  );

  it.each([
    'maya',
    'maya@example',
    '.maya@example.com',
    'maya@example.com, ben@example.com',
    'maya@example.com\nben@example.com',
  ])('refuses %j', (email) => {
    expect(listIssues(schema, email)).toEqual(['email']);
  });

  it.each([
    [254, []],
    [255, ['too_big']],
  ])('reports an address of %i characters as %j', (length, expected) => {
    const email = '@example.com'.padStart(length, 'a');

    expect(listIssues(schema, email)).toEqual(expected);
  });
});

describe('an empty email address', () => {
  it('is refused where the address is required', () => {
    expect(listIssues(emailSchema, '')).toEqual(['email']);
  });

  it.each(['', ' ', null])('becomes null where it is optional: %j', (email) => {
    expect(nullableEmailSchema.parse(email)).toBeNull();
  });
});

describe('nullablePhoneSchema', () => {
  it.each(['112', '+1 (212) 555-0123 ext. 4'])('keeps %j as typed', (phone) => {
    expect(nullablePhoneSchema.parse(phone)).toBe(phone);
  });

  it.each([
    ['Arabic-Indic digits', '٢١٢ ٥٥٥-٠١٢٣'],
    ['full-width digits', '２１２ ５５５-０１２３'],
    ['direction marks', '\u202d212 555-0123\u202c'],
  ])('normalizes %s', (_name, phone) => {
    expect(nullablePhoneSchema.parse(phone)).toBe('212 555-0123');
  });

  it.each(['', ' ', null])('converts %j to null', (phone) => {
    expect(nullablePhoneSchema.parse(phone)).toBeNull();
  });

  it('refuses a line break', () => {
    expect(listIssues(nullablePhoneSchema, '555\n0123')).toEqual([
      'printable_text',
    ]);
  });

  it.each(['1-2', 'none'])('refuses %j, with fewer than 3 digits', (phone) => {
    expect(listIssues(nullablePhoneSchema, phone)).toEqual(['phone']);
  });
});
