import { getBookingTerms, MS_PER_MINUTE, toTimestamp } from '@dayline/core';
import type { users } from '@dayline/server/models/tables/accounts';
import type {
  bookingEvents,
  bookings,
} from '@dayline/server/models/tables/bookings';
import { faker } from '@faker-js/faker/locale/base';
import { getByName } from '../get-by-name';
import type { Salon } from '../salon';
import type { BookingPlan } from './booking-plan';
import { createCustomers, type Customer } from './customers';
import { generatePlans } from './generated-plans';
import { generateHistory } from './history';
import { listScriptedPlans } from './scripted-plans';

const RANDOM_SEED = 18;
const PARTY_SIZE = 1;

export type BookingRow = typeof bookings.$inferInsert & { id: string };
type EventRow = typeof bookingEvents.$inferInsert;

export interface BookingRows {
  userRows: (typeof users.$inferInsert)[];
  bookingRows: BookingRow[];
  eventRows: EventRow[];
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
      getByName(customers, plan.customerName),
      createBookingId(index),
    ),
  );
  return {
    userRows: customers.map(({ userId, email, name }) => ({
      id: userId,
      email,
      displayName: name,
      createdAt: salon.shop.createdAt,
    })),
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
  customer: Customer,
  bookingId: string,
): { booking: BookingRow; events: EventRow[] } {
  const { service, startMs } = plan;
  const history = generateHistory(salon, plan, customer.userId);
  const lastEvent = history.at(-1);
  if (!lastEvent) throw new Error(`Booking ${bookingId} has no past event`);
  return {
    booking: {
      ...getBookingTerms(service, PARTY_SIZE),
      id: bookingId,
      shopId: salon.shop.id,
      staffId: plan.teamMember.staffId,
      customerId: customer.userId,
      customerName: customer.name,
      customerPhone: customer.phone,
      customerEmail: customer.email,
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
