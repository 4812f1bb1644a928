import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { deleteShop } from '../../models/shops';
import {
  createBooking,
  createPendingBooking,
  postBooking,
} from '../../test/fixtures/bookings';
import { readBody } from '../../test/client';
import { postPhoto } from '../../test/fixtures/photos';
import { createSamples } from '../../test/route-samples';
import { queueAtLock, queueAtShopLock } from '../../test/shop-lock';
import { createShop } from '../../test/fixtures/shops';
import { dumpDatabase, listPhotoFiles, setClock } from '../../test/test-server';
import { toInstant, TODAY } from '../../test/time';

const SHARED_TABLES = [
  'users',
  'sessions',
  'sign_in_codes',
  'rate_limits',
  'retired_slugs',
];

async function dumpShopTables() {
  const tables = Object.entries(await dumpDatabase());
  return tables.filter(([name]) => !SHARED_TABLES.includes(name));
}

/** Creates a shop with a row in every table, and lets its bookings end. */
async function createShopWithHistory() {
  const { shop, member, idByCollection } = await createSamples();
  const photoId = idByCollection.photos;
  await readBody(member.patch(`/staff/${member.staffId}`, { photoId }));
  setClock(toInstant('12:00', TODAY));
  return shop;
}

describe('deleting a shop', () => {
  it('deletes all of its rows and none of another shop', async () => {
    await createSamples();
    const expected = await dumpShopTables();
    const shop = await createShopWithHistory();

    await shop.owner.delete('');

    expect(await dumpShopTables()).toEqual(expected);
  });

  it('deletes its photo files and none of another shop', async () => {
    await createSamples();
    const expected = await listPhotoFiles();
    const shop = await createShopWithHistory();

    await shop.owner.delete('');

    expect(await listPhotoFiles()).toEqual(expected);
  });

  it.each([
    ['confirmed', createBooking],
    ['pending', createPendingBooking],
  ])('is refused while a %s booking is upcoming', async (_, addBooking) => {
    const shop = await createShop();
    await addBooking(shop);

    const response = await shop.owner.delete('');

    expect(response.body.code).toBe('has_future_bookings');
  });

  it('lets its last owner delete their account', async () => {
    const { owner } = await createShop();

    await owner.delete('');

    expect((await owner.account.delete('/me')).status).toBe(204);
  });

  it('refuses a booking that waits for the lock', async () => {
    const shop = await createShop();

    const responses = await queueAtShopLock(shop, [
      shop.owner.delete(''),
      postBooking(shop),
    ]);

    expect(responses).toMatchObject([{ status: 204 }, { status: 403 }]);
  });

  it.each(['/booking-settings', '/booking-conflicts', '/preview'])(
    'makes a GET %s in progress answer 404',
    async (path) => {
      const shop = await createShop();

      const [response] = await queueAtLock(
        async (transaction) => {
          await transaction.execute(sql`lock table booking_settings`);
          await deleteShop(transaction, shop.id);
        },
        [shop.owner.get(path)],
      );

      expect(response.status).toBe(404);
    },
  );

  it('leaves no file of an upload that waits for the lock', async () => {
    const shop = await createShop();

    await queueAtShopLock(shop, [shop.owner.delete(''), postPhoto(shop.owner)]);

    expect(await listPhotoFiles()).toEqual([]);
  });
});
