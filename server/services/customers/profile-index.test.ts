import { findMatchingContact } from '@dayline/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AVA, BEN } from '../../test/fixtures/customer-links';
import { listProfiles } from '../../test/fixtures/customers';
import { createEmptyShop } from '../../test/fixtures/shops';
import { dependencies } from '../../test/test-server';
import { NOW } from '../../test/time';
import { ProfileIndex } from './profile-index';

const contactArbitrary = fc.record({
  name: fc.constantFrom(AVA.name, 'AVA CHEN', BEN.name),
  phone: fc.constantFrom(null, AVA.phone, BEN.phone),
  email: fc.constantFrom(null, AVA.email, BEN.email, 'mia@example.com'),
});

describe('ProfileIndex', () => {
  it('finds what findMatchingContact finds among all profiles', () => {
    const property = fc.property(fc.array(contactArbitrary), (contacts) => {
      const index = new ProfileIndex([], []);
      for (const contact of [...contacts, ...contacts]) {
        const match = index.findMatch(contact);

        expect(match).toBe(findMatchingContact(index.listProfiles(), contact));

        if (match) index.fillEmptyFields(match, contact);
        else index.addProfile({ ...contact, createdAt: NOW });
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it("does not match an alias by phone and name with an email other than its profile's", () => {
    const index = new ProfileIndex(
      [{ ...AVA, id: 'ava' }],
      [{ ...BEN, email: null, profileId: 'ava' }],
    );

    expect(index.findMatch(BEN)).toBeUndefined();
  });

  it('leaves the changes during a save for the next one', async () => {
    const shop = await createEmptyShop();
    const index = new ProfileIndex([], []);
    const ava = index.addProfile({ ...AVA, phone: null, createdAt: NOW });

    const firstSave = index.saveChanges(dependencies.database, shop.id);
    index.fillEmptyFields(ava, AVA);
    index.addProfile({ ...BEN, createdAt: NOW });
    await firstSave;
    await index.saveChanges(dependencies.database, shop.id);

    expect(await listProfiles(shop)).toMatchObject([AVA, BEN]);
  });
});
