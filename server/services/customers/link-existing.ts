/** The data migration that follows the SQL ones. It is TypeScript because it parses phone numbers. */
import type { Pool } from 'pg';
import type { BookingPage } from '../../models/bookings/page';
import {
  selectUnlinkedBookings,
  selectUnlinkedShops,
  updateLinkStatistics,
  updateProfileLinks,
  type BookingLink,
  type UnlinkedBooking,
  type UnlinkedShop,
} from '../../models/customers/links';
import { withTransaction, type Database } from '../../models/database';
import { withAdvisoryLocks } from '../../models/database/locks';
import { getShopLockName } from '../../models/shops';
import {
  findVerifiedMatch,
  linkContact,
  toContact,
} from '../customer-links/link-contact';
import { loadProfileIndex, type ProfileIndex } from './profile-index';

/** Matching this many takes a small part of a transaction's idle timeout. */
export const LINK_BATCH_SIZE = 1000;

/** Gives a profile to each booking that has a customer name and none, in one transaction for each shop. */
export async function linkExistingBookings(pool: Pool): Promise<void> {
  const shops = await withTransaction(pool, selectUnlinkedShops);
  if (shops.length === 0) return;
  for (const shop of shops) {
    await withAdvisoryLocks(pool, [getShopLockName(shop.id)], (database) =>
      linkShopBookings(database, shop),
    );
  }
  await withTransaction(pool, updateLinkStatistics);
}

async function linkShopBookings(
  database: Database,
  shop: UnlinkedShop,
): Promise<void> {
  const links = await createProfiles(database, shop);
  // Each update recounts all bookings of the profiles in it, so a profile should be in one.
  links.sort((left, right) =>
    left.customerProfileId.localeCompare(right.customerProfileId),
  );
  for (let index = 0; index < links.length; index += LINK_BATCH_SIZE) {
    await updateProfileLinks(
      database,
      links.slice(index, index + LINK_BATCH_SIZE),
    );
  }
}

/** Writes the profiles that the unlinked bookings need, and returns the link of each. */
async function createProfiles(
  database: Database,
  shop: UnlinkedShop,
): Promise<BookingLink[]> {
  const index = await loadProfileIndex(database, shop.id);
  const links: BookingLink[] = [];
  const page: BookingPage = { order: 'asc', limit: LINK_BATCH_SIZE };
  let bookings: UnlinkedBooking[];
  do {
    bookings = await selectUnlinkedBookings(database, shop.id, page);
    for (const booking of bookings) {
      links.push(linkBooking(index, shop, booking));
      page.after = [booking.startAt, booking.id];
    }
    await index.saveChanges(database, shop.id);
  } while (bookings.length === page.limit);
  return links;
}

/** A booking's address stands for its account. With none, its customer has deleted the account. */
function linkBooking(
  index: ProfileIndex,
  { countryCode }: UnlinkedShop,
  booking: UnlinkedBooking,
): BookingLink {
  const contact = toContact(booking, countryCode);
  const match =
    booking.source === 'customer' && contact.email
      ? findVerifiedMatch(index, contact)
      : index.findMatch(contact);
  const { link } = linkContact(index, match, contact, booking.createdAt);
  return { ...link, bookingId: booking.id };
}
