import { describe, expect, it } from 'vitest';
import { readBody, readItems } from '../../../test/client';
import {
  CSV_SAMPLE_NAMES,
  EXPECTED_CUSTOMERS,
  postImport,
  readSample,
} from '../../../test/imports/files';
import { listJobs } from '../../../test/fixtures/notifications';
import { queueAtShopLock } from '../../../test/shop-lock';
import { createEmptyShop } from '../../../test/fixtures/shops';
import { expectNoChange } from '../../../test/stored-state';
import { executeSql, sentEmails } from '../../../test/test-server';

const SAMPLE = readSample('acuity.csv');

function postCustomers(shop, content, fields) {
  return postImport(shop.owner, 'customers', content, fields);
}

function importCustomers(shop, content, fields) {
  return readBody(postCustomers(shop, content, fields));
}

function listCustomers(shop) {
  return readItems(shop.owner.get('/customers'));
}

describe('POST /imports/customers', () => {
  it.each([...CSV_SAMPLE_NAMES, 'vagaro.xlsx'])(
    'stores the customers of %s with no mapping',
    async (fileName) => {
      const shop = await createEmptyShop();

      const result = await importCustomers(shop, readSample(fileName));

      expect(result).toMatchObject({ createdCount: 5, skippedRows: [] });
      expect(await listCustomers(shop)).toMatchObject(EXPECTED_CUSTOMERS);
    },
  );

  it('changes nothing the second time', async () => {
    const shop = await createEmptyShop();
    await importCustomers(shop, SAMPLE);

    const result = await expectNoChange(() => importCustomers(shop, SAMPLE));

    expect(result).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 5,
      skippedRows: [],
    });
  });

  it('stores a file once when it is sent twice at the same time', async () => {
    const shop = await createEmptyShop();

    const responses = await queueAtShopLock(shop, [
      postCustomers(shop, SAMPLE),
      postCustomers(shop, SAMPLE),
    ]);

    expect(responses.map(({ body }) => body.createdCount)).toEqual([5, 0]);
  });

  it('matches no profile of another shop', async () => {
    await importCustomers(await createEmptyShop(), SAMPLE);

    const { createdCount } = await importCustomers(
      await createEmptyShop(),
      SAMPLE,
    );

    expect(createdCount).toBe(5);
  });

  it('creates no account and sends no email', async () => {
    const shop = await createEmptyShop();
    const emailCount = sentEmails.length;

    await importCustomers(shop, SAMPLE);

    expect(await executeSql('select from users')).toHaveLength(1);
    expect(await listJobs()).toEqual([]);
    expect(sentEmails).toHaveLength(emailCount);
  });

  it('fills empty fields and overwrites none', async () => {
    const shop = await createEmptyShop();
    await importCustomers(shop, 'Name,Email,Notes\nAva,ava@mail.example,Tea');

    const { updatedCount } = await importCustomers(
      shop,
      'Name,Email,Notes,Phone\nAva Chen,ava@mail.example,Coffee,202 555 0101',
    );

    expect(updatedCount).toBe(1);
    expect(await listCustomers(shop)).toMatchObject([
      { name: 'Ava', notes: 'Tea', phone: '+12025550101' },
    ]);
  });

  it('blocks, and never unblocks', async () => {
    const shop = await createEmptyShop();
    await importCustomers(shop, 'Name,Blocked\nAva,Yes\nLeo,No\nMia,No');

    await importCustomers(shop, 'Name,Blocked\nAva,No\nLeo,Yes\nMia,No');

    const customers = await listCustomers(shop);
    expect(customers.map(({ blocked }) => blocked)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it("reads a phone number with no prefix in the shop's country", async () => {
    const shop = await createEmptyShop();
    await readBody(shop.owner.patch('', { countryCode: 'GB' }));

    await importCustomers(shop, 'Name,Phone\nAva,020 7946 0958');

    expect(await listCustomers(shop)).toMatchObject([
      { phone: '+442079460958' },
    ]);
  });

  it('lists a skipped row and stores the others', async () => {
    const shop = await createEmptyShop();

    const { skippedRows } = await importCustomers(
      shop,
      'Name,Email\nAva,ava@\nLeo,',
    );

    expect(skippedRows).toEqual([
      {
        rowNumber: 2,
        name: 'Ava',
        code: 'invalid_value',
        field: 'email',
        value: 'ava@',
      },
    ]);
    expect(await listCustomers(shop)).toMatchObject([{ name: 'Leo' }]);
  });

  it('refuses a file in a legacy code page, naming the row and the fix', async () => {
    const shop = await createEmptyShop();
    const file = Buffer.from('Name\nAva\nJosé', 'latin1');

    const { body } = await expectNoChange(() => postCustomers(shop, file));

    expect(body).toEqual({
      code: 'invalid_file',
      message: expect.stringMatching(/^Row 3 .* CSV UTF-8 or XLSX$/),
      fileProblem: { code: 'unknown_encoding', rowNumber: 3 },
    });
  });

  it('refuses a file with no name column', async () => {
    const shop = await createEmptyShop();

    const { body } = await postCustomers(shop, 'Phone,Email\n202 555 0101,');

    expect(body).toMatchObject({
      code: 'invalid_file',
      fileProblem: { code: 'missing_columns' },
    });
  });
});

describe('dryRun', () => {
  it('reports the columns, the counts and the first rows, and stores nothing', async () => {
    const shop = await createEmptyShop();
    const file = readSample('spreadsheet.csv');

    const result = await expectNoChange(() =>
      importCustomers(shop, file, { dryRun: true }),
    );

    expect(result).toMatchObject({
      headerRowNumber: 3,
      createdCount: 5,
      previewRows: EXPECTED_CUSTOMERS,
    });
    expect(result.columns[0]).toEqual({
      index: 0,
      header: 'NAME',
      field: 'name',
      examples: ['Ava Chen', 'José Núñez', "Mira O'Neil"],
    });
  });
});

describe('columns', () => {
  it('replaces the detected mapping', async () => {
    const shop = await createEmptyShop();
    const columns = JSON.stringify([
      { index: 0, field: 'notes' },
      { index: 1, field: 'name' },
      { index: 2, field: 'notes' },
    ]);

    await importCustomers(
      shop,
      'Name,Owner,Breed,Phone\nRex,Ava,Poodle,202 555 0101',
      { columns },
    );

    expect(await listCustomers(shop)).toMatchObject([
      { name: 'Ava', notes: 'Rex\nPoodle', phone: null },
    ]);
  });

  it('is refused if it names a column that the file lacks', async () => {
    const shop = await createEmptyShop();
    const columns = JSON.stringify([{ index: 1, field: 'name' }]);

    const { body } = await postCustomers(shop, 'Name\nAva', { columns });

    expect(body.fieldErrors).toHaveProperty('columns');
  });
});

describe.each([
  [
    'bytes',
    10_485_760,
    (count) => 'Name\nAva\n'.padEnd(count, '\n'.padEnd(10_000)),
  ],
  ['rows', 50_000, (count) => `Regulars\nName\n\n${'Ava\n'.repeat(count)}`],
  ['columns', 1024, (count) => `Name${',Other'.repeat(count - 1)}\nAva`],
])('the limit on %s', (_, limit, createFile) => {
  it(`admits ${limit}`, async () => {
    const shop = await createEmptyShop();

    const { createdCount } = await importCustomers(shop, createFile(limit));

    expect(createdCount).toBe(1);
  });

  it('refuses one more', async () => {
    const shop = await createEmptyShop();

    const { status } = await expectNoChange(() =>
      postCustomers(shop, createFile(limit + 1)),
    );

    expect(status).toBe(413);
  });
});
