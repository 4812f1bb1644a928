import { LENGTH_BOUNDS } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { readBody } from '../../test/client';
import { mergeProfiles } from '../../test/fixtures/customer-links';
import {
  createProfile,
  editProfile,
  listProfileNames,
} from '../../test/fixtures/customers';
import { readPageIds } from '../../test/paging';
import { createEmptyShop } from '../../test/fixtures/shops';

/** Returns a new shop, and the ids of its profiles in the order of `names`. */
async function createShopWithProfiles(names) {
  const shop = await createEmptyShop();
  const profiles = await Promise.all(
    names.map((name) => createProfile(shop, { name })),
  );
  return { shop, ids: profiles.map(({ id }) => id) };
}

describe('listing', () => {
  it('sorts by name, whatever its case and accents', async () => {
    const { shop } = await createShopWithProfiles([
      'Zoe',
      'Élodie',
      'ben',
      'Eva',
    ]);

    expect(await listProfileNames(shop)).toEqual([
      'ben',
      'Élodie',
      'Eva',
      'Zoe',
    ]);
  });

  it('pages through profiles that share a name', async () => {
    const { shop, ids } = await createShopWithProfiles(
      Array(3).fill('Ava  Chen'),
    );

    const pages = await readPageIds(shop.owner, '/customers', { limit: 1 });

    expect(pages.flat()).toEqual(ids.toSorted());
  });

  it('pages past the longest name', async () => {
    const longestName = '𠮷'.repeat(LENGTH_BOUNDS.name.max);
    const { shop, ids } = await createShopWithProfiles([longestName, '𡈽']);

    const pages = await readPageIds(shop.owner, '/customers', { limit: 1 });

    expect(pages.flat()).toEqual(ids);
  });

  it('continues after a profile that was renamed between two pages', async () => {
    const { shop, ids } = await createShopWithProfiles(['Ava', 'Ben']);
    const { nextCursor } = await readBody(
      shop.owner.get('/customers', { limit: 1 }),
    );

    await editProfile(shop, ids[0], { name: 'Zoe' });

    expect(await listProfileNames(shop, { cursor: nextCursor })).toEqual([
      'Ben',
      'Zoe',
    ]);
  });
});

describe('searching', () => {
  const AVA = {
    name: 'Ava Chen',
    phone: '917 333 0177',
    email: 'ava@chen.test',
  };

  it.each([
    ['okaf', { name: 'Ben Okafor' }],
    ['OK', { name: 'Ben Okafor' }],
    ['b', { name: 'Ben Okafor' }],
    ['okafor, b', { name: 'Ben Okafor' }],
    ['nunez jose', { name: 'José Núñez' }],
    ['ÉLODIE', { name: 'elodie Roux' }],
    ['O’Br', { name: "Tess O'Brien" }],
    ['obrien', { name: 'Tess O’Brien' }],
    ["o'", { name: 'Tess OBrien' }],
    ['mary j', { name: 'Mary-Jane Ito' }],
    ['mary-j', { name: 'Mary-Jane Ito' }],
    ['B. Okafor', { name: 'Ben Okafor' }],
    ['ОЛЬГА', { name: 'Ольга Ким' }],
    ['小龙', { name: '李小龙' }],
    ['54', { name: 'Studio 54' }],
    ['c%n', { name: 'C%n' }],
    ['a_a', { email: 'a_a@example.com' }],
    ['ZOE.K@example.com', { email: 'zoe.k@example.com' }],
    ["o'brien@example.com", { email: "o'brien@example.com" }],
    ['@example', { email: 'zoe.k@example.com' }],
    ['zo', { email: 'zoe.k@example.com' }],
    ['(212) 555-0100', { phone: '+12125550100' }],
    ['+1 212 555 0100', { phone: '212.555.0100' }],
    ['1-212-555', { phone: '212.555.0100' }],
    ['0100', { phone: '212.555.0100' }],
    ['55', { phone: '212.555.0100' }],
    ['+1 212 555 0100', { phone: '212 555 0100 ext. 4' }],
    ['mo 0100', { phone: '212.555.0100' }],
  ])('for "%s" finds only %j', async (q, fields) => {
    const shop = await createEmptyShop();
    await createProfile(shop, AVA);
    const { name } = await createProfile(shop, { name: 'Mo', ...fields });

    expect(await listProfileNames(shop, { q })).toEqual([name]);
  });

  it.each(['ava okafor', 'he', 'avachen', 'ava 0100', '%', '.', '+'])(
    'finds nobody for "%s"',
    async (q) => {
      const shop = await createEmptyShop();
      await createProfile(shop, AVA);

      expect(await listProfileNames(shop, { q })).toEqual([]);
    },
  );

  it.each(['07700 900123', '+44 (0)7700 900123'])(
    'finds a number at each character of typing %s',
    async (phone) => {
      const shop = await createEmptyShop();
      await readBody(shop.owner.patch('', { countryCode: 'GB' }));
      await createProfile(shop, { phone: '+447700900123' });

      for (let length = 2; length <= phone.length; length++) {
        const q = phone.slice(0, length);
        expect(await listProfileNames(shop, { q }), q).toEqual(['Ava Chen']);
      }
    },
  );

  it.each(['park', 'old@example.com', '555-0100'])(
    'finds a profile by "%s" of a merged duplicate',
    async (q) => {
      const shop = await createEmptyShop();
      const profile = await createProfile(shop, AVA);
      const duplicate = await createProfile(shop, {
        name: 'Ava Park',
        phone: '212 555 0100',
        email: 'old@example.com',
      });
      await mergeProfiles(shop, profile.id, duplicate.id);

      expect(await listProfileNames(shop, { q })).toEqual([AVA.name]);
    },
  );

  it("gives no row of a page to another shop's profiles", async () => {
    await createShopWithProfiles(['Ava Adams', 'Ava Baker']);
    const { shop } = await createShopWithProfiles(['Ava Chen']);

    const names = await listProfileNames(shop, { q: 'ava', limit: 1 });

    expect(names).toEqual(['Ava Chen']);
  });

  it("leaves out another shop's profiles", async () => {
    await createProfile(await createEmptyShop(), AVA);

    expect(
      await listProfileNames(await createEmptyShop(), { q: 'ava' }),
    ).toEqual([]);
  });

  it.each([1, 2, 50])(
    'lists the starts of names, the starts of words and then the rest, in pages of %i',
    async (limit) => {
      const { shop, ids } = await createShopWithProfiles([
        'Maria Marsh',
        'Mark Li',
        'Ava Martin',
        'Zoe Marsh',
        'Amara Obi',
        'Omar Aziz',
      ]);

      const pages = await readPageIds(shop.owner, '/customers', {
        q: 'mar',
        limit,
      });

      expect(pages.flat()).toEqual(ids);
    },
  );
});
