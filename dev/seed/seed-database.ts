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
import { insertSalon, type Salon } from './salon';

const DEFAULT_TIMEZONE = 'America/Los_Angeles';

/** Stores the sample shops in one transaction, with the bookings relative to `clock`. */
export async function seedDatabase(
  { pool, photoStorage, clock }: ServerDependencies,
  timezone = DEFAULT_TIMEZONE,
): Promise<void> {
  await withTransaction(pool, async (transaction) => {
    const { salon, artworks } = await insertShops(
      transaction,
      clock.getNowMs(),
      timezone,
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
    const { artworks } = await insertShops(
      transaction,
      clock.getNowMs(),
      DEFAULT_TIMEZONE,
    );
    await insertPhotos(transaction, photoStorage, artworks);
  });
}

/** Inserts both shops, and renders their photos for `insertPhotos`. */
async function insertShops(
  transaction: Database,
  nowMs: number,
  timezone: string,
): Promise<{ salon: Salon; artworks: RenderedArtwork[] }> {
  // The transaction is idle while images are encoded, which a busy machine does slowly.
  await transaction.execute(
    'set local idle_in_transaction_session_timeout = 0',
  );
  const salon = await insertSalon(transaction, { nowMs, timezone });
  await insertOpenInvite(transaction, salon);
  const privateShop = await insertPrivateShop(transaction, salon);
  return { salon, artworks: await renderArtworks(salon, privateShop) };
}
