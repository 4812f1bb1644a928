import { describe, expect, it } from 'vitest';
import { readBody } from '../../test/client';
import {
  createProfile,
  insertProfileBookings,
  listProfiles,
} from '../../test/fixtures/customers';
import { postImport } from '../../test/imports/files';
import { createEmptyShop, createShop } from '../../test/fixtures/shops';
import { expectNoChange } from '../../test/stored-state';
import { toInstant, YESTERDAY } from '../../test/time';

/** Each has something that a reader of other products' files would alter. */
const UNUSUAL_PROFILES = [
  { name: 'Zoë 王', email: 'zoe@mail.example', notes: 'One\nTwo\r\n"3", 4; 5' },
  { name: '=1+1', phone: '+44 20 7946 0000', notes: '- oily\n- dry' },
  { name: "'=1+1", email: '+tag@mail.example', notes: '@home', blocked: true },
  { name: 'Name', notes: 'N/A' },
  { name: 'Total', notes: '---' },
  { name: 'Chen,  Ava', phone: '030 1234', notes: 'a ::: b' },
  { name: 'Sam', notes: 'Tall' },
  { name: 'Sam', notes: 'Short' },
  { name: 'Kim', phone: '2025550101' },
  { name: 'Kim', phone: '2025550101' },
  { name: 'Lee', phone: '202 555 0102 ext. 7' },
  { name: 'Max', phone: '0123' },
];

async function readExport(shop, query) {
  const { text } = await shop.owner.get('/exports/customers.csv', query);
  return text;
}

async function createSourceShop() {
  const shop = await createEmptyShop();
  for (const fields of UNUSUAL_PROFILES) await createProfile(shop, fields);
  return shop;
}

async function listDetails(shop) {
  const profiles = await listProfiles(shop);
  return profiles
    .map(({ name, phone, email, notes, blocked }) => [
      name,
      phone,
      email,
      notes,
      blocked,
    ])
    .sort();
}

function importCustomers(shop, csv) {
  return readBody(postImport(shop.owner, 'customers', csv));
}

describe('GET /exports/customers.csv', () => {
  it("dates the last visit in the shop's timezone", async () => {
    const shop = await createShop();
    const profile = await createProfile(shop, { phone: '(202) 555-0101' });
    await insertProfileBookings(shop, profile, [
      { startAt: toInstant('23:00', YESTERDAY) },
    ]);

    expect((await readExport(shop)).split('\r\n')).toEqual([
      '\uFEFFName,Phone,Email,Notes,Blocked,Visits,Last visit,Dayline ID',
      `Ava Chen,'+12025550101,,,No,1,${YESTERDAY},${profile.id}`,
      '',
    ]);
  });

  it.each([false, true])(
    'imports unchanged into a shop in another country, with decimalComma %s',
    async (decimalComma) => {
      const source = await createSourceShop();
      const target = await createEmptyShop();
      await readBody(target.owner.patch('', { countryCode: 'DE' }));

      await importCustomers(target, await readExport(source, { decimalComma }));

      expect(await listDetails(target)).toEqual(await listDetails(source));
    },
  );

  it('imports the notes of a merge in full', async () => {
    const source = await createEmptyShop();
    const { id } = await createProfile(source, { notes: 'a'.repeat(2000) });
    const duplicate = await createProfile(source, { notes: 'b'.repeat(2000) });
    await readBody(
      source.owner.post(`/customers/${id}/merge`, {
        duplicateId: duplicate.id,
      }),
    );
    const target = await createEmptyShop();

    await importCustomers(target, await readExport(source));

    expect(await listDetails(target)).toEqual(await listDetails(source));
  });

  it('changes nothing when imported into its own shop', async () => {
    const shop = await createSourceShop();
    const csv = await readExport(shop);

    const result = await expectNoChange(() => importCustomers(shop, csv));

    expect(result.unchangedCount).toBe(UNUSUAL_PROFILES.length);
  });
});
