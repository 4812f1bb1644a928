import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { postStatus } from '../../test/fixtures/bookings';
import { readItems } from '../../test/client';
import {
  createProfile,
  getProfile,
  insertProfileBookings,
} from '../../test/fixtures/customers';
import { queueAtLock } from '../../test/shop-lock';
import { createShop } from '../../test/fixtures/shops';
import { executeSql } from '../../test/test-server';
import { toInstant, YESTERDAY } from '../../test/time';

const BOOKINGS = [
  { startAt: toInstant('09:00', YESTERDAY), status: 'completed' },
  { startAt: toInstant('10:00', YESTERDAY), status: 'no_show' },
  { startAt: toInstant('11:00', YESTERDAY), status: 'confirmed' },
];

describe('customer_stats', () => {
  it.each([
    ['a change to completed', `update bookings set status = 'completed'`],
    ['a change from completed', `update bookings set status = 'declined'`],
    ['a change of price', 'update bookings set price_minor = 1'],
    [
      'a move to another profile',
      `update bookings set customer_profile_id = profiles.id
       from customer_profiles as profiles
       where profiles.shop_id = bookings.shop_id and name = 'Ben'`,
    ],
    [
      'the removal of a link',
      `update bookings set customer_profile_id = null where customer_name = 'Ben'`,
    ],
    ['a delete', `delete from bookings where status = 'completed'`],
    ['a cascade from a shop', `delete from shops where slug = 'studio-mia'`],
    ['a truncate', 'truncate bookings cascade'],
  ])('equals a grouping of the bookings after %s', async (_, statement) => {
    for (const shop of [await createShop(), await createShop()]) {
      for (const name of ['Ava', 'Ben']) {
        const profile = await createProfile(shop, { name });
        await insertProfileBookings(shop, profile, BOOKINGS);
      }
    }

    await executeSql(statement);

    const expectedRows = await executeSql(
      `select
         customer_profile_id as profile_id,
         count(*) filter (where status = 'completed')::integer as visit_count,
         count(*) filter (where status = 'no_show')::integer as no_show_count,
         sum(case status when 'completed' then price_minor else 0 end) as spent_minor,
         min(start_at) filter (where status = 'completed') as first_visit_at,
         max(start_at) filter (where status = 'completed') as last_visit_at
       from bookings
       where status in ('completed', 'no_show') and customer_profile_id is not null
       group by profile_id order by profile_id`,
    );
    expect(
      await executeSql('select * from customer_stats order by profile_id'),
    ).toMatchObject(expectedRows);
  });

  it('counts the visits of two concurrent transactions', async () => {
    const shop = await createShop();
    const profile = await createProfile(shop);
    await insertProfileBookings(shop, profile, BOOKINGS);
    const [booking] = await readItems(
      shop.owner.get('/bookings', { status: 'confirmed' }),
    );

    await queueAtLock(
      (transaction) =>
        transaction.execute(
          sql`update bookings set status = 'completed' where status = 'no_show'`,
        ),
      [postStatus(shop, booking, { status: 'completed' })],
    );

    expect((await getProfile(shop, profile.id)).visitCount).toBe(3);
  });
});

it("empties a search index's pending list after a bulk insert", async () => {
  const shop = await createShop();
  const profile = await createProfile(shop);

  await insertProfileBookings(shop, profile, Array(20).fill(BOOKINGS[0]));

  const rows = await executeSql(
    `select gin_clean_pending_list('bookings_search_index')::integer as page_count`,
  );
  expect(rows).toEqual([{ page_count: 0 }]);
});
