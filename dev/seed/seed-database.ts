import type { ServerDependencies } from '@dayline/server/dependencies';
import { withTransaction } from '@dayline/server/models/database';
import { insertBookings } from './bookings/insert-bookings';
import { insertPhotos, renderArtworks } from './photos';
import { insertSalon } from './salon';

/** Stores the sample salon in one transaction, with its bookings relative to `clock`. */
export async function seedDatabase(
  { pool, photoStorage, clock }: ServerDependencies,
  timezone: string = 'America/Los_Angeles',
): Promise<void> {
  const nowMs = clock.getNowMs();
  await withTransaction(pool, async (transaction) => {
    const salon = await insertSalon(transaction, { nowMs, timezone });
    const [artworks] = await Promise.all([
      renderArtworks(),
      insertBookings(transaction, salon),
    ]);
    // Last, because a rollback does not remove files.
    await insertPhotos(transaction, photoStorage, salon, artworks);
  });
}
