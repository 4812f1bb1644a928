import { describe, expect, it } from 'vitest';
import { indexCatalog, resolveNames } from './catalog';

const catalog = indexCatalog(
  [
    { name: 'Haircut', active: false },
    { name: 'Haircut', active: true },
    { name: 'Crème blow-dry', active: true },
    { name: 'Massage', active: true },
    { name: 'massage', active: true },
  ],
  ['Zoë Martin', 'Mia Rossi', 'Mia Lopez', 'Sam', 'Sam Okafor'].map(
    (displayName) => ({ displayName, active: true }),
  ),
);

/** Returns the entry with its service and staff member, or the reason why it is skipped. */
function resolveEntry(names) {
  try {
    return resolveNames(catalog, {
      serviceName: 'Haircut',
      staffName: '',
      ...names,
    });
  } catch (error) {
    return error.reason;
  }
}

describe('resolveNames', () => {
  it.each(['CREME  BLOW DRY', 'creme blowdry.'])(
    'finds the service %s',
    (serviceName) => {
      expect(resolveEntry({ serviceName }).service.name).toBe('Crème blow-dry');
    },
  );

  it('prefers the active one of two services with the same name', () => {
    expect(resolveEntry({ serviceName: 'Haircut' }).service.active).toBe(true);
  });

  it.each([
    ['mia  ROSSI', 'Mia Rossi'],
    ['Zoe', 'Zoë Martin'],
    ['Sam', 'Sam'],
  ])('takes %s for %s', (staffName, expected) => {
    expect(resolveEntry({ staffName }).staffMember.displayName).toBe(expected);
  });

  it.each(['', 'Anyone', 'no preference'])(
    'takes "%s" for Anyone',
    (staffName) => {
      expect(resolveEntry({ staffName }).staffMember).toBeNull();
    },
  );

  it.each([
    ['service', 'Hair', 'unknown_name'],
    ['service', 'Massage', 'ambiguous_name'],
    ['staff', 'Zoë Smith', 'unknown_name'],
    ['staff', 'Mia', 'ambiguous_name'],
  ])('skips the %s %s as %s', (field, value, code) => {
    expect(resolveEntry({ [`${field}Name`]: value })).toEqual({
      code,
      field,
      value,
    });
  });
});
