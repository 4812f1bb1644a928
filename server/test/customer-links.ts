import { createBooking, postStatus } from './bookings';
import { readBody } from './client';
import { editService } from './customer-bookings';
import { createPublishedShop } from './public-page';
import { toInstant, YESTERDAY } from './time';

export const AVA = {
  name: 'Ava Chen',
  phone: '+12125550123',
  email: 'ava@example.com',
};
export const BEN = {
  name: 'Ben Ito',
  phone: '+12125550188',
  email: 'ben@example.com',
};

export function toBookingFields({ name, phone = null, email = null }) {
  return { customerName: name, customerPhone: phone, customerEmail: email };
}

/** Publishes a shop in which all bookings of a test fit at one start. */
export async function createHighCapacityShop(fields) {
  const shop = await createPublishedShop(fields);
  await editService(shop, { capacity: 10 });
  return shop;
}

export function bookContact(shop, contact, fields = {}) {
  return createBooking(shop, { ...toBookingFields(contact), ...fields });
}

/** Books yesterday, and moves the booking to `status`. */
export async function createPastBooking(
  shop,
  { status = 'completed', reason, ...fields },
) {
  const booking = await createBooking(shop, {
    startAt: toInstant('10:00', YESTERDAY),
    overrideWindow: true,
    ...fields,
  });
  return readBody(postStatus(shop, booking, { status, reason }));
}

export function postMerge(shop, profileId, duplicateId) {
  return shop.owner.post(`/customers/${profileId}/merge`, { duplicateId });
}

export function mergeProfiles(shop, profileId, duplicateId) {
  return readBody(postMerge(shop, profileId, duplicateId));
}
