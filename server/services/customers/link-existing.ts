/** The data migration that follows the SQL ones. It is TypeScript because it parses phone numbers. */
import type { ServerDependencies } from '../../dependencies';
import {
  applyStagedLinks,
  createStagingTable,
  insertStagedLinks,
  selectUnlinkedBookings,
  selectUnlinkedShops,
  updateLinkStatistics,
  type StagedLink,
  type UnlinkedBooking,
  type UnlinkedShop,
} from '../../models/customers/unlinked';
import { withTransaction, type Database } from '../../models/database';
import { withAdvisoryLocks } from '../../models/database/locks';
import { getShopLockName } from '../../models/shops';
import {
  findVerifiedMatch,
  linkContact,
  toContact,
} from '../customer-links/link-contact';
import { loadProfileIndex, type ProfileIndex } from './profile-index';

/** Gives a profile to each booking that has a customer name and none, in one transaction for each shop. */
export async function linkExistingBookings(
  pool: ServerDependencies['pool'],
): Promise<void> {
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
  const index = await loadProfileIndex(database, shop.id);
  await createStagingTable(database);
  for await (const bookings of selectUnlinkedBookings(database, shop.id)) {
    const links = bookings.map((booking) => linkBooking(index, shop, booking));
    await insertStagedLinks(database, links);
  }
  await index.saveChanges(database, shop.id);
  await applyStagedLinks(database);
}

/** A booking's address stands for its account. With none, its customer has deleted the account. */
function linkBooking(
  index: ProfileIndex,
  { countryCode }: UnlinkedShop,
  booking: UnlinkedBooking,
): StagedLink {
  const contact = toContact(booking, countryCode);
  const match =
    booking.source === 'customer' && contact.email
      ? findVerifiedMatch(index, contact)
      : index.findMatch(contact);
  const { link } = linkContact(index, match, contact, booking.createdAt);
  return { ...link, bookingId: booking.id };
}
