import { toTimestamp, type Contact } from '@dayline/core';
import {
  deleteUser,
  lockUnusedUsers,
  selectShopIdsByUser,
} from '../../models/accounts/users';
import { selectAliases } from '../../models/customers/aliases';
import {
  anonymizeBookings,
  clearCustomerActors,
  clearReviewField,
  deleteConversations,
  selectReviewTexts,
} from '../../models/customers/erasure';
import { selectLinkedBookings } from '../../models/customers/links';
import { deleteProfile } from '../../models/customers/related';
import type { Database } from '../../models/database';
import { publishLiveEvents } from '../../models/live-events';
import { deleteJobsAbout } from '../../models/notifications/jobs';
import { createUpdateEvent } from '../bookings/changes';
import { requireNoUpcomingBookings } from '../bookings/upcoming';
import type { ShopContext } from '../context';
import { toContact } from '../customer-links/link-contact';
import { mentionsContact } from '../customer-links/mentions';
import { requireCustomerProfile } from '../lookups';
import { deletePhotoFiles } from '../photos/files';
import { withShopLock } from '../shop-lock';

export async function eraseCustomerProfile(
  context: ShopContext,
  profileId: string,
): Promise<void> {
  const objectKeys = await withShopLock(context, async (context) => {
    const { database, shop, clock } = context;
    const profile = await requireCustomerProfile(context, profileId);
    await requireNoUpcomingBookings(context, `erase customer ${profileId}`, {
      customerProfileId: profileId,
    });
    const bookings = await selectLinkedBookings(database, shop.id, profileId);
    const bookingIds = bookings.map(({ id }) => id);
    const contacts = [
      profile,
      ...(await selectAliases(database, shop.id, profileId)),
      ...bookings.map((booking) => toContact(booking, shop.countryCode)),
    ];

    await clearCustomerActors(database, bookingIds);
    await anonymizeBookings(
      database,
      bookingIds,
      toTimestamp(clock.getNowMs()),
    );
    await clearReviewMentions(database, bookingIds, contacts);
    // It waits for a message that is being sent, so the jobs of that one are deleted too.
    const conversations = await deleteConversations(database, bookingIds);
    await deleteJobsAbout(database, [
      ...bookingIds,
      ...conversations.map(({ id }) => id),
    ]);
    await deleteProfile(database, shop.id, profileId);
    await removeUnusedUsers(database, contacts);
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

/** The rating always stays. */
async function clearReviewMentions(
  database: Database,
  bookingIds: string[],
  contacts: Contact[],
): Promise<void> {
  const reviews = await selectReviewTexts(database, bookingIds);
  const distinctContacts = [
    ...new Map(
      contacts.map((contact) => [JSON.stringify(contact), contact]),
    ).values(),
  ];
  for (const field of ['text', 'reply'] as const) {
    const reviewIds = reviews
      .filter((review) =>
        distinctContacts.some((contact) =>
          mentionsContact(review[field] ?? '', contact),
        ),
      )
      .map(({ id }) => id);
    await clearReviewField(database, reviewIds, field);
  }
}

/** Typing an address on a booking creates a user, which would otherwise keep that address. */
async function removeUnusedUsers(
  database: Database,
  contacts: Contact[],
): Promise<void> {
  const emails = new Set(contacts.flatMap(({ email }) => email ?? []));
  for (const { id } of await lockUnusedUsers(database, [...emails])) {
    const shopIds = await selectShopIdsByUser(database, id);
    if (shopIds.length === 0) await deleteUser(database, id);
  }
}
