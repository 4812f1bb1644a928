import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { readBody } from '../../test/client';
import { postImport } from '../../test/imports/files';
import { createShop } from '../../test/fixtures/shops';
import { dependencies } from '../../test/test-server';

it("adds a shop to the planner's statistics after a large import", async () => {
  const shop = await createShop();
  const names = Array.from({ length: 1000 }, (_, index) => `Ava ${index}`);

  await readBody(
    postImport(shop.owner, 'customers', ['Name', ...names].join('\n')),
  );

  const { rows } = await dependencies.database.execute(sql`
    select most_common_vals::text as "shopIds" from pg_stats
    where tablename = 'customer_profiles' and attname = 'shop_id'
  `);
  expect(rows[0].shopIds).toContain(shop.id);
});
