import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkProperty } from '../../../test/bad-input/property';
import { NOW } from '../../../test/time';
import { ProfileIndex } from '../../customers/profile-index';
import { applyEntries } from './apply';

const PHONE = '+12025550101';
const EMAIL = 'ava@mail.example';
const AVA = {
  name: 'Ava',
  phone: null,
  email: null,
  notes: '',
  blocked: false,
};

/** Imports `rows` into a shop with `profiles`, whose ids are their indexes unless they have one. */
async function importRows(rows, profiles = [], aliases = []) {
  const index = new ProfileIndex(
    profiles.map((fields, index) => ({ id: String(index), ...AVA, ...fields })),
    aliases,
  );
  const entries = rows.map((fields, index) => ({
    ...AVA,
    rowNumber: index + 2,
    exportedId: null,
    ...fields,
  }));
  const outcome = await applyEntries(index, entries, {
    shopId: 'shop',
    createdAt: NOW,
  });
  return { ...outcome, profiles: index.listProfiles() };
}

describe('a name alone', () => {
  it('matches a profile that has only that name', async () => {
    const { profiles } = await importRows(
      [{ name: 'ÁVA', notes: 'Tea' }],
      [AVA],
    );

    expect(profiles).toMatchObject([{ name: 'Ava', notes: 'Tea' }]);
  });

  it('matches no profile that has a phone number or an email address', async () => {
    const { createdCount } = await importRows(
      [AVA],
      [{ phone: PHONE }, { email: EMAIL }],
    );

    expect(createdCount).toBe(1);
  });
});

describe('the rows of one file', () => {
  it('fill one profile if they match each other', async () => {
    const result = await importRows([
      { phone: PHONE, notes: 'Tea' },
      { phone: PHONE, email: EMAIL },
      { email: EMAIL },
    ]);

    expect(result).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      profiles: [{ phone: PHONE, email: EMAIL, notes: 'Tea' }],
    });
  });

  it('are reported where an email address matches another name', async () => {
    const { nameMismatches } = await importRows([
      { email: EMAIL },
      { name: 'Leo', email: EMAIL },
    ]);

    expect(nameMismatches).toEqual([
      { rowNumber: 3, name: 'Leo', profileName: 'Ava' },
    ]);
  });
});

it("does not fill a cleared phone number from a match with the profile's alias", async () => {
  const alias = { ...AVA, profileId: '0', phone: PHONE };

  const { profiles } = await importRows([{ phone: PHONE }], [AVA], [alias]);

  expect(profiles).toMatchObject([{ phone: null }]);
});

describe('an exported row', () => {
  it('stays distinct from one with the same name and phone number', async () => {
    const { createdCount } = await importRows([
      { exportedId: 'a', phone: PHONE },
      { exportedId: 'b', phone: PHONE },
      { exportedId: 'c', phone: PHONE, email: EMAIL },
    ]);

    expect(createdCount).toBe(3);
  });

  it('matches its own profile in the shop that exported it', async () => {
    const { profiles } = await importRows(
      [{ exportedId: '1', notes: 'Tea' }],
      [AVA, AVA],
    );

    expect(profiles).toMatchObject([{ notes: '' }, { notes: 'Tea' }]);
  });

  it('matches a profile that another shop already has', async () => {
    const { unchangedCount } = await importRows(
      [{ exportedId: 'a', phone: PHONE }],
      [{ phone: PHONE }],
    );

    expect(unchangedCount).toBe(1);
  });

  it('that was copied for another customer makes a new profile', async () => {
    const { profiles } = await importRows(
      [{ exportedId: '0' }, { exportedId: '0', name: 'Leo' }],
      [AVA],
    );

    expect(profiles).toMatchObject([{ name: 'Ava' }, { name: 'Leo' }]);
  });
});

describe('any file in any shop', () => {
  const contactFields = {
    name: fc.constantFrom('Ava', 'Leo'),
    phone: fc.constantFrom(null, '101', '102'),
    email: fc.constantFrom(
      null,
      null,
      'a@mail.example',
      'b@mail.example',
      'c@mail.example',
    ),
  };
  const profileFields = {
    ...contactFields,
    notes: fc.constantFrom('', 'Tea'),
    blocked: fc.boolean(),
  };
  const rowArbitrary = fc.record({
    ...profileFields,
    exportedId: fc.constantFrom(null, null, null, '0', '1', 'a', 'b'),
  });
  /** One with a `profileId` is an alias of that profile. */
  const storedContactArbitrary = fc.record({
    ...profileFields,
    profileId: fc.constantFrom(null, null, '0', '1'),
  });
  const arbitrary = fc.record({
    rows: fc.array(rowArbitrary, { maxLength: 8 }),
    contacts: fc.uniqueArray(storedContactArbitrary, {
      maxLength: 5,
      comparator: (left, right) =>
        left.email !== null && left.email === right.email,
    }),
  });

  it('changes nothing when it is imported again', () =>
    checkProperty(
      { label: 'second import', arbitrary, runCount: 1000 },
      async ({ rows, contacts }) => {
        const aliases = contacts.filter(({ profileId }) => profileId);
        const { profiles } = await importRows(
          rows,
          contacts.filter(({ profileId }) => !profileId),
          aliases,
        );

        const { unchangedCount } = await importRows(rows, profiles, aliases);

        expect(unchangedCount).toBe(rows.length);
      },
    ));
});
