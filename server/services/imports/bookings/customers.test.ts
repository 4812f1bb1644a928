import { describe, expect, it } from 'vitest';
import { NOW } from '../../../test/time';
import { ProfileIndex } from '../../customers/profile-index';
import { linkProfiles } from './customers';

const PHONE = '+12025550101';
const EMAIL = 'ava@mail.example';
const CONTACT = { name: 'Ava Chen', phone: null, email: null, notes: '' };

/** Returns the profile of each of `rows`. The id of a stored profile is its index in `profiles`. */
async function linkRows(profiles, rows) {
  const index = new ProfileIndex(
    profiles.map((profile, id) => ({ ...CONTACT, id, ...profile })),
    [],
  );
  const entries = rows.map((row) => ({ ...CONTACT, ...row }));
  const linkByEntry = await linkProfiles(index, entries, NOW);
  return entries.map((entry) => linkByEntry.get(entry).profile);
}

describe('linkProfiles', () => {
  it('fills the empty contact details of a match, but not its notes', async () => {
    const rows = [
      { name: 'Ava', email: EMAIL, phone: PHONE, notes: 'Running late' },
    ];

    expect(await linkRows([{ email: EMAIL }], rows)).toMatchObject([
      { id: 0, name: 'Ava Chen', phone: PHONE, notes: '' },
    ]);
  });

  it('does not match by phone number alone', async () => {
    const [profile] = await linkRows(
      [{ phone: PHONE }],
      [{ name: 'Tom Chen', phone: PHONE }],
    );

    expect(profile.name).toBe('Tom Chen');
  });

  it('matches a name alone to the profile that has only that name', async () => {
    expect(await linkRows([{ phone: PHONE }, {}], [{}])).toMatchObject([
      { id: 1 },
    ]);
  });

  it('matches a name alone to the sole profile with that name', async () => {
    expect(
      await linkRows([{ phone: PHONE }], [{ name: 'ava chen' }]),
    ).toMatchObject([{ id: 0 }]);
  });

  it('matches a name alone to the profile that a later row creates', async () => {
    const [first, second] = await linkRows([], [{}, { email: EMAIL }]);

    expect(first).toBe(second);
  });

  it('creates one profile for a name alone that several profiles have', async () => {
    const [first, second] = await linkRows(
      [{ phone: PHONE }, { email: EMAIL }],
      [{}, {}],
    );

    expect(first).toMatchObject({ id: second.id, phone: null, email: null });
  });
});
