import { matchesShopName } from './name-confirmation';

it.each([
  ['case and spaces', ' juniper  STUDIO ', 'Juniper Studio'],
  ['curly quotes', 'Maya’s “Cuts”', `Maya's "Cuts"`],
  ['accents', 'Salon Eclat', 'Salón Éclat'],
  ['emoji', 'Nails', 'Nails 💅'],
])('ignores %s', (_difference, text, shopName) => {
  expect(matchesShopName(text, shopName)).toBe(true);
});

it('refuses a part of the name', () => {
  expect(matchesShopName('Juniper', 'Juniper Studio')).toBe(false);
});

it('compares a name with no letters or digits exactly', () => {
  expect(matchesShopName('', '💅💅')).toBe(false);
  expect(matchesShopName('💅💅', '💅💅')).toBe(true);
});
