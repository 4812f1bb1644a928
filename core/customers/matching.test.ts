import { describe, expect, it } from 'vitest';
import { findMatchingContact } from './matching';

const ava = {
  name: 'Ava Chen',
  phone: '+12125550123',
  email: 'ava@example.com',
};
const avaWithoutEmail = { ...ava, email: null };

describe('findMatchingContact', () => {
  it('matches by email, whatever the name and phone', () => {
    const contact = { name: 'A. C.', phone: null, email: ava.email };

    expect(findMatchingContact([ava], contact)).toBe(ava);
  });

  it('prefers an email to an earlier phone and name', () => {
    expect(findMatchingContact([avaWithoutEmail, ava], ava)).toBe(ava);
  });

  it.each([
    ['the candidate', avaWithoutEmail, ava],
    ['the contact', ava, avaWithoutEmail],
  ])(
    'matches by phone and name if %s has no email',
    (_, candidate, contact) => {
      expect(findMatchingContact([candidate], contact)).toBe(candidate);
    },
  );

  it('ignores the case, accents, apostrophes and spacing of a name', () => {
    const candidate = { ...avaWithoutEmail, name: 'Zoë O’Brien' };
    const contact = { ...avaWithoutEmail, name: "zoe  o'brien" };

    expect(findMatchingContact([candidate], contact)).toBe(candidate);
  });

  it('ignores the punctuation of a number that is stored as typed', () => {
    const candidate = { ...avaWithoutEmail, phone: '55-01' };
    const contact = { ...avaWithoutEmail, phone: '(55) 01' };

    expect(findMatchingContact([candidate], contact)).toBe(candidate);
  });

  it.each([
    ['a different email', { ...ava, email: 'chen@example.com' }],
    ['a phone alone', { ...avaWithoutEmail, name: 'Mia Chen' }],
    ['a name alone', { ...avaWithoutEmail, phone: null }],
  ])('does not match with %s', (_, contact) => {
    const nameOnly = { name: ava.name, phone: null, email: null };

    expect(findMatchingContact([ava, nameOnly], contact)).toBeUndefined();
  });
});
