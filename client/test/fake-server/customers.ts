/** How the server ties bookings to customers. */
import { findMatchingContact } from '@dayline/core';
import { getRow } from './rows';

/** Earliest first; of any status if `status` is omitted. */
export function listCustomerBookings(shop, profileId, status?) {
  return shop.bookings
    .filter((booking) => booking.customerProfileId === profileId)
    .filter((booking) => !status || booking.status === status)
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
}

export function getCustomerSummary(
  shop,
  { customerProfileId: profileId, startAt },
) {
  if (!profileId) return null;
  const { notes, blocked } = getRow(shop.customers, profileId);
  const noShows = listCustomerBookings(shop, profileId, 'no_show');
  return {
    notes,
    blocked,
    visitCount: listCustomerBookings(shop, profileId, 'completed').length,
    earlierNoShowCount: noShows.filter((noShow) => noShow.startAt < startAt)
      .length,
  };
}

/** Links `booking` to the customer that its details match, or to a new one. Without a name it has none. */
export function linkCustomer(shop, booking) {
  booking.customerProfileId = null;
  if (!booking.customerName) return;

  const contact = {
    name: booking.customerName,
    phone: shop.toStoredPhone(booking.customerPhone),
    email: booking.customerEmail,
  };
  const customer =
    findMatchingContact(shop.customers, contact) ?? shop.addCustomer(contact);
  booking.customerProfileId = customer.id;
}
