import { describe, expect, it, onTestFinished } from 'vitest';
import { readBody } from '../../../test/client';
import { listProfiles } from '../../../test/fixtures/customers';
import { postImport } from '../../../test/imports/files';
import { createEmptyShop } from '../../../test/fixtures/shops';
import { executeSql } from '../../../test/test-server';
import { CHUNK_ROW_COUNT } from './import';

/** Sends a file whose `firstRow` and `lastRow` have a chunk of Ben's rows between them. */
function postTwoChunks(shop, firstRow, lastRow) {
  const otherRows = Array(CHUNK_ROW_COUNT).fill('Ben,,');
  const lines = ['Name,Phone,Email', firstRow, ...otherRows, lastRow];
  return postImport(shop.owner, 'customers', lines.join('\n'));
}

describe('a customer import of several chunks', () => {
  it.each(['Ava,2025550101,', 'Ava,,ava@mail.example'])(
    'completes %s from a row of a later chunk',
    async (firstRow) => {
      const shop = await createEmptyShop();

      const result = await readBody(
        postTwoChunks(shop, firstRow, 'Ava,2025550101,ava@mail.example'),
      );

      expect(result.createdCount).toBe(2);
      expect(await listProfiles(shop)).toMatchObject([
        { name: 'Ava', phone: '+12025550101', email: 'ava@mail.example' },
        { name: 'Ben' },
      ]);
    },
  );

  it('stores nothing if its last write fails', async () => {
    const shop = await createEmptyShop();
    await executeSql(
      `alter table customer_profiles add constraint failure check (name <> 'Zoe')`,
    );
    onTestFinished(() =>
      executeSql('alter table customer_profiles drop constraint failure'),
    );

    const response = await postTwoChunks(shop, 'Ava,,a@mail.example', 'Zoe,,');

    expect(response.status).toBe(500);
    expect(await listProfiles(shop)).toEqual([]);
  });
});
