import { describe, expect, it } from 'vitest';
import { createReview, createVisit } from '../../test/fixtures/reviews';
import { createShop } from '../../test/fixtures/shops';
import { executeSql } from '../../test/test-server';

const GROUP_COLUMNS = 'shop_id, rating, hidden, has_reply';

describe('review_counts', () => {
  it.each([
    [
      'an insert of several rows',
      `insert into reviews (shop_id, booking_id, rating, created_at)
       select shop_id, id, 5, now() from bookings on conflict do nothing`,
    ],
    ['an update of several rows', 'update reviews set hidden = not hidden'],
    ['an update within a group', `update reviews set text = 'Edited'`],
    ['a delete', 'delete from reviews where rating = 5'],
    [
      'a cascade from a booking',
      `delete from bookings where customer_name = 'Ben'`,
    ],
    ['a cascade from a shop', `delete from shops where slug = 'studio-mia'`],
    ['a truncate', 'truncate reviews'],
  ])('equals a grouping of the reviews after %s', async (_, statement) => {
    for (const shop of [await createShop(), await createShop()]) {
      await createReview(shop);
      await createReview(shop, { customerName: 'Ben' });
      await createReview(shop, { rating: 1, hidden: true, reply: 'Sorry' });
      await createVisit(shop);
    }

    await executeSql(statement);

    const expectedRows = await executeSql(
      `select ${GROUP_COLUMNS}, count(*)::integer from reviews
       group by ${GROUP_COLUMNS} order by ${GROUP_COLUMNS}`,
    );
    expect(
      await executeSql(`select * from review_counts order by ${GROUP_COLUMNS}`),
    ).toEqual(expectedRows);
  });
});

it("refuses a review of another shop's booking", async () => {
  await createReview(await createShop());
  const otherShop = await createShop();

  const update = executeSql('update reviews set shop_id = $1', [otherShop.id]);

  await expect(update).rejects.toThrow('booking_id_within_shop');
});
