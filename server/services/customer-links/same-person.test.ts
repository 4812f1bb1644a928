import { describe, expect, it } from 'vitest';
import { AVA, BEN } from '../../test/customer-links';
import { isSamePerson } from './same-person';

describe('isSamePerson', () => {
  it.each([
    ['a missing and an added letter', { name: 'Av Chenn' }],
    ['a wrong letter and two swapped ones', { name: 'Aca Cehn' }],
    ['the first name alone', { name: 'ava' }],
    ['another phone', { phone: BEN.phone }],
  ])('is true for %s', (_, changes) => {
    expect(isSamePerson({ ...AVA, ...changes }, AVA)).toBe(true);
  });

  it.each([
    ['another first name', { name: 'Mia Chen' }],
    ['a suffix', { name: 'Ava Chen Jr' }],
    ['another phone and email', { phone: BEN.phone, email: BEN.email }],
  ])('is false for %s', (_, changes) => {
    expect(isSamePerson({ ...AVA, ...changes }, AVA)).toBe(false);
  });
});
