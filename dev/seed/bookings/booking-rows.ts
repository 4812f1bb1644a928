import {
  getBookingTerms,
  MS_PER_MINUTE,
  toStoredPhone,
  toTimestamp,
} from '@dayline/core';
import type { users } from '@dayline/server/models/tables/accounts';
import type {
  bookingEvents,
  bookings,
} from '@dayline/server/models/tables/bookings';
import type { customerProfiles } from '@dayline/server/models/tables/customers';
import { faker } from '@faker-js/faker/locale/base';
import { getByName } from '../get-by-name';
import { PROFILES } from '../profile-data';
import type { Salon } from '../salon';
import { isWalkIn, type BookingPlan } from './booking-plan';
import { createCustomers, type Customer } from './customers';
import { generatePlans } from './generated-plans';
import { generateHistory } from './history';
import { listScriptedPlans } from './scripted-plans';

const RANDOM_SEED = 18;
const PARTY_SIZE = 1;

export type BookingRow = typeof bookings.$inferInsert & { id: string };
type EventRow = typeof bookingEvents.$inferInsert;
type ProfileRow = typeof customerProfiles.$inferInsert;

export interface BookingRows {
  userRows: (typeof users.$inferInsert)[];
  profileRows: ProfileRow[];
  bookingRows: BookingRow[];
  eventRows: EventRow[];
}

interface BookingRecord {
  booking: BookingRow;
  events: EventRow[];
}

/** Returns the salon's customers, bookings and events. The same clock gives the same rows. */
export function generateBookingRows(salon: Salon): BookingRows {
  faker.seed(RANDOM_SEED);
  const scriptedPlans = listScriptedPlans(salon);
  const plans = [...scriptedPlans, ...generatePlans(salon, scriptedPlans)];
  const customers = createCustomers(plans);
  const records = plans.map((plan, index) =>
    createRecord(
      salon,
      plan,
      isWalkIn(plan) ? undefined : getByName(customers, plan.customerName),
      createBookingId(index),
    ),
  );
  const firstEventAtByProfileId = getFirstEventTimes(records);
  return {
    userRows: customers.flatMap(({ account, name }) =>
      account
        ? { ...account, displayName: name, createdAt: salon.shop.createdAt }
        : [],
    ),
    profileRows: customers.map((customer) =>
      createProfileRow(
        salon,
        customer,
        firstEventAtByProfileId.get(customer.profileId),
      ),
    ),
    bookingRows: records.map((record) => record.booking),
    eventRows: records.flatMap((record) => record.events),
  };
}

/** Bookings that share a start are listed by id, so ascending ids keep the script's order. */
function createBookingId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function createRecord(
  salon: Salon,
  plan: BookingPlan,
  customer: Customer | undefined,
  bookingId: string,
): BookingRecord {
  const { service, startMs } = plan;
  const customerId = customer?.account?.id ?? null;
  const history = generateHistory(salon, plan, customerId);
  const lastEvent = history.at(-1);
  if (!lastEvent) throw new Error(`Booking ${bookingId} has no past event`);
  return {
    booking: {
      ...getBookingTerms(service, PARTY_SIZE),
      id: bookingId,
      shopId: salon.shop.id,
      staffId: plan.teamMember.staffId,
      customerId,
      customerProfileId: customer?.profileId,
      customerName: plan.customerName,
      isWalkIn: isWalkIn(plan),
      customerPhone: customer?.phone,
      customerEmail: customer?.account?.email,
      startAt: toTimestamp(startMs),
      endAt: toTimestamp(startMs + service.durationMin * MS_PER_MINUTE),
      partySize: PARTY_SIZE,
      currency: salon.shop.currency,
      note: plan.note ?? '',
      status: lastEvent.toStatus,
      statusReason: plan.reason,
      source: plan.source,
      updatedAt: lastEvent.at,
    },
    events: history.map((event) => ({ ...event, bookingId })),
  };
}

/** Returns the timestamp of each profile's earliest booking event. */
function getFirstEventTimes(records: BookingRecord[]): Map<string, string> {
  const timestampByProfileId = new Map<string, string>();
  for (const { booking, events } of records) {
    if (!booking.customerProfileId) continue;
    for (const { at } of events) {
      const earliestAt = timestampByProfileId.get(booking.customerProfileId);
      if (!earliestAt || at < earliestAt)
        timestampByProfileId.set(booking.customerProfileId, at);
    }
  }
  return timestampByProfileId;
}

function createProfileRow(
  { shop }: Salon,
  { profileId, name, phone, account }: Customer,
  createdAt = shop.createdAt,
): ProfileRow {
  return {
    id: profileId,
    shopId: shop.id,
    name,
    phone: phone && toStoredPhone(phone, shop.countryCode),
    email: account?.email,
    notes: '',
    blocked: false,
    createdAt,
    ...PROFILES.find((profile) => profile.name === name),
  };
}
