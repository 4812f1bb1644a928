import type { ServerDependencies } from '@dayline/server/dependencies';
import {
  withTransaction,
  type Database,
} from '@dayline/server/models/database/index';
import { insertBookings } from './bookings/insert-bookings';
import { insertMessages } from './conversations';
import { insertOpenInvite } from './invite';
import { insertPhotos, renderArtworks, type RenderedArtwork } from './photos';
import { insertPrivateShop } from './private-shop';
import { insertReviews } from './reviews';
import { insertSalon, type Salon, type SeedOptions } from './salon';

/** Stores the sample shops in one transaction, with the bookings relative to `clock`. */
export async function seedDatabase(
  { pool, photoStorage, clock }: ServerDependencies,
  options: SeedOptions = {},
): Promise<void> {
  await withTransaction(pool, async (transaction) => {
    const { salon, artworks } = await insertShops(
      transaction,
      clock.getNowMs(),
      options,
    );
    const bookingRows = await insertBookings(transaction, salon);
    await insertReviews(transaction, salon, bookingRows);
    // Last, because a rollback does not remove files.
    await insertPhotos(transaction, photoStorage, artworks);
    await insertMessages(transaction, photoStorage, salon, bookingRows);
  });
}

/** Stores the sample shops with no booking, review or message. */
export async function seedShops({
  pool,
  photoStorage,
  clock,
}: ServerDependencies): Promise<void> {
  await withTransaction(pool, async (transaction) => {
    const { artworks } = await insertShops(transaction, clock.getNowMs());
    await insertPhotos(transaction, photoStorage, artworks);
  });
}

/** Inserts both shops, and renders their photos for `insertPhotos`. */
async function insertShops(
  transaction: Database,
  nowMs: number,
  options: SeedOptions = {},
): Promise<{ salon: Salon; artworks: RenderedArtwork[] }> {
  // The transaction is idle while images are encoded, which a busy machine does slowly.
  await transaction.execute(
    'set local idle_in_transaction_session_timeout = 0',
  );
  const salon = await insertSalon(transaction, nowMs, options);
  await insertOpenInvite(transaction, salon);
  const privateShop = await insertPrivateShop(transaction, salon);
  return { salon, artworks: await renderArtworks(salon, privateShop) };
}
