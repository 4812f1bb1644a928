import type { ServerDependencies } from '@dayline/server/dependencies';
import { withTransaction } from '@dayline/server/models/database';
import { insertBookings } from './bookings/insert-bookings';
import { insertMessages } from './conversations';
import { insertOpenInvite } from './invite';
import { insertPhotos, renderArtworks } from './photos';
import { insertPrivateShop } from './private-shop';
import { insertReviews } from './reviews';
import { insertSalon } from './salon';

/** Stores the sample shops in one transaction, with the bookings relative to `clock`. */
export async function seedDatabase(
  { pool, photoStorage, clock }: ServerDependencies,
  timezone: string = 'America/Los_Angeles',
): Promise<void> {
  const nowMs = clock.getNowMs();
  await withTransaction(pool, async (transaction) => {
    const salon = await insertSalon(transaction, { nowMs, timezone });
    await insertOpenInvite(transaction, salon);
    const privateShop = await insertPrivateShop(transaction, salon);
    const [artworks, bookingRows] = await Promise.all([
      renderArtworks(salon, privateShop),
      insertBookings(transaction, salon),
    ]);
    await insertReviews(transaction, salon, bookingRows);
    // Last, because a rollback does not remove files.
    await insertPhotos(transaction, photoStorage, artworks);
    await insertMessages(transaction, photoStorage, salon, bookingRows);
  });
}
