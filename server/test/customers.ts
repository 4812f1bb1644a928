import { readBody, readItems } from './client';
import { executeSql } from './test-server';

export function postProfile(shop, fields = {}) {
  return shop.owner.post('/customers', { name: 'Ava Chen', ...fields });
}

export function createProfile(shop, fields) {
  return readBody(postProfile(shop, fields));
}

export function getProfile(shop, profileId) {
  return readBody(shop.owner.get(`/customers/${profileId}`));
}

export function patchProfile(shop, profileId, changes) {
  return shop.owner.patch(`/customers/${profileId}`, changes);
}

export function editProfile(shop, profileId, changes) {
  return readBody(patchProfile(shop, profileId, changes));
}

export function listProfiles(shop, query) {
  return readItems(shop.owner.get('/customers', query));
}

export async function listProfileNames(shop, query) {
  const profiles = await listProfiles(shop, query);
  return profiles.map((profile) => profile.name);
}

/**
 * Inserts bookings of `profile` in one statement, without the slot rule. Each has
 * a `startAt`, and is a completed one of the shop's first service unless it says otherwise.
 */
export async function insertProfileBookings(shop, profile, bookings) {
  const { serviceId, staffId } = shop;
  const rows = bookings.map((booking) => ({
    serviceId,
    staffId,
    status: 'completed',
    priceMinor: 4000,
    ...booking,
  }));
  await executeSql(
    `insert into bookings (
       shop_id, customer_profile_id, customer_name, service_id, service_name,
       staff_id, start_at, end_at, duration_min, buffer_min, party_size,
       price_minor, currency, status, source, updated_at
     )
     select
       $1, $2, $3, "serviceId", 'Haircut', "staffId", "startAt",
       "startAt" + interval '1 hour', 60, 0, 1, "priceMinor", 'USD', status,
       'shop', "startAt"
     from json_to_recordset($4) as input (
       "serviceId" uuid, "staffId" uuid, "startAt" timestamptz,
       "priceMinor" bigint, status booking_status
     )`,
    [shop.id, profile.id, profile.name, JSON.stringify(rows)],
  );
}
