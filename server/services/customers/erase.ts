import { toTimestamp } from '@dayline/core';
import {
  deleteUser,
  lockUnusedUsers,
  selectShopIdsByUser,
} from '../../models/accounts/users';
import {
  anonymizeBookings,
  clearCustomerActors,
  clearReviewTexts,
  deleteConversations,
} from '../../models/customers/erasure';
import { selectLinkedBookings } from '../../models/customers/links';
import { deleteProfile } from '../../models/customers/profiles';
import { selectRelatedProfiles } from '../../models/customers/related';
import type { Database } from '../../models/database';
import { publishLiveEvents } from '../../models/live-events';
import { deleteJobsAbout } from '../../models/notifications/jobs';
import { createUpdateEvent } from '../bookings/changes';
import { requireNoUpcomingBookings } from '../bookings/upcoming';
import type { ShopContext } from '../context';
import { createNotFoundError } from '../lookups';
import { deletePhotoFiles } from '../photos/files';
import { withShopLock } from '../shop-lock';

export async function eraseCustomerProfile(
  context: ShopContext,
  profileId: string,
): Promise<void> {
  const objectKeys = await withShopLock(context, async (context) => {
    const { database, shop, clock } = context;
    const [profile] = await selectRelatedProfiles(database, shop.id, {
      profileIds: [profileId],
    });
    if (!profile) throw createNotFoundError('Customer profile', profileId);
    await requireNoUpcomingBookings(context, `erase customer ${profileId}`, {
      customerProfileId: profileId,
    });
    const bookings = await selectLinkedBookings(database, shop.id, profileId);
    const bookingIds = bookings.map(({ id }) => id);
    const emails = [
      ...[profile, ...profile.aliases].flatMap(({ email }) => email ?? []),
      ...bookings.flatMap(({ customerEmail }) => customerEmail ?? []),
    ];

    await clearCustomerActors(database, bookingIds);
    await anonymizeBookings(
      database,
      bookingIds,
      toTimestamp(clock.getNowMs()),
    );
    await clearReviewTexts(database, bookingIds);
    // It waits for a message that is being sent, so the jobs of that one are deleted too.
    const conversations = await deleteConversations(
      database,
      shop.id,
      bookingIds,
      emails,
    );
    await deleteJobsAbout(database, [
      ...bookingIds,
      ...conversations.map(({ id }) => id),
    ]);
    await deleteProfile(database, shop.id, profileId);
    await removeUnusedUsers(database, emails);
    await publishLiveEvents(
      database,
      bookings.map((before) =>
        createUpdateEvent({ before, after: { ...before, customerId: null } }),
      ),
    );
    return conversations.flatMap(({ photoObjectKeys }) => photoObjectKeys);
  });
  await deletePhotoFiles(
    context,
    objectKeys.map((objectKey) => ({ objectKey })),
  );
}

/** Typing an address on a booking creates a user, which would otherwise keep that address. */
async function removeUnusedUsers(
  database: Database,
  emails: string[],
): Promise<void> {
  for (const { id } of await lockUnusedUsers(database, emails)) {
    const shopIds = await selectShopIdsByUser(database, id);
    if (shopIds.length === 0) await deleteUser(database, id);
  }
}
