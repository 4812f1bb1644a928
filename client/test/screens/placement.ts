import { Formatter, getBookingTerms } from '@dayline/core';
import { listServiceAvailability } from '@/app/booking-form/walk-in/availability';
import { createOpenShop } from '../create-shop';

export const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: false,
  timezone: 'America/New_York',
});

/** Converts a time on the fake server's today, such as "10:00", to a timestamp. */
export function toTodayInstant(time) {
  return new Date(`2027-06-07T${time}:00-04:00`).toISOString();
}

/** `Intl` puts a narrow space before AM and PM. */
export function normalizeSpaces(text) {
  return text?.replace(/\s/g, ' ');
}

/** Like `createOpenShop`, and Theo performs the service too. */
export function createTwoPersonShop(serviceFields = {}) {
  const shop = createOpenShop(serviceFields);
  const theo = shop.addStaffMember({ displayName: 'Theo' });
  shop.services[0].staffIds.push(theo.id);
  return { shop, maya: shop.staff[0], theo };
}

/** Places the shop's first service with its first staff member. */
export function createPlacement(shop, time, partySize = 1) {
  const [service] = shop.services;
  return {
    service,
    terms: { ...getBookingTerms(service, partySize), partySize },
    staffMember: shop.staff[0],
    startAt: toTodayInstant(time),
  };
}

export function getPlacementRules(shop) {
  const { settings, bookings } = shop;
  return { schedule: shop.getSchedule(), settings, bookings };
}

/** Tells who of the whole staff can take the shop's first service at `time`. */
export function getWalkInAvailability(shop, time) {
  const service = { ...shop.services[0], staff: shop.staff };
  const [availability] = listServiceAvailability(
    [service],
    toTodayInstant(time),
    getPlacementRules(shop),
  );
  return availability;
}
