import type { Booking } from '@dayline/core';
import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import { openConversationId } from '../chat/booking-conversation';
import type { ProfileLink } from '../customers/links';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import {
  createPlaceholders,
  definePreparedQuery,
  hideFromPlanner,
} from '../prepared-query';
import { bookingEvents, bookings } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';
import { matchesFilter, type BookingFilter } from './filter';
import { getSortColumns, matchesPage, type BookingPage } from './page';

type NewBooking = typeof bookings.$inferInsert;

/** Identifies the request that created a booking. */
interface CreationKey {
  clientId: string;
  source: Booking['source'];
  creatorId: string;
}

export interface PendingCount {
  shopId: string;
  staffId: string;
  bookingCount: number;
}

export const bookingColumns = {
  id: bookings.id,
  shopId: bookings.shopId,
  serviceId: bookings.serviceId,
  serviceName: bookings.serviceName,
  staffId: bookings.staffId,
  staffName: staffMembers.displayName,
  customerId: bookings.customerId,
  customerProfileId: bookings.customerProfileId,
  customerName: bookings.customerName,
  isWalkIn: bookings.isWalkIn,
  customerPhone: bookings.customerPhone,
  customerEmail: bookings.customerEmail,
  startAt: bookings.startAt,
  endAt: bookings.endAt,
  durationMin: bookings.durationMin,
  bufferMin: bookings.bufferMin,
  partySize: bookings.partySize,
  priceMinor: bookings.priceMinor,
  currency: bookings.currency,
  note: bookings.note,
  status: bookings.status,
  statusReason: bookings.statusReason,
  source: bookings.source,
  overriddenConflicts: bookings.overriddenConflicts,
  conversationId: openConversationId,
  updatedAt: bookings.updatedAt,
};

const getInsertQuery = definePreparedQuery((database) => {
  const { id, shopId, staffId, customerId } = bookings;
  const bookingInsert = database
    .insert(bookings)
    .values(
      createPlaceholders([
        'shopId',
        'clientId',
        'serviceId',
        'serviceName',
        'staffId',
        'customerId',
        'customerProfileId',
        'suppliedProfileFields',
        'customerName',
        'isWalkIn',
        'customerPhone',
        'customerEmail',
        'startAt',
        'endAt',
        'durationMin',
        'bufferMin',
        'partySize',
        'priceMinor',
        'currency',
        'note',
        'status',
        'source',
        'overriddenConflicts',
        'updatedAt',
      ]),
    )
    .returning({ id, shopId, staffId, customerId });
  const newBooking = database.$with('new_booking').as(bookingInsert);
  const newConversation = database.$with('new_conversation', {}).as(sql`
    insert into conversations (booking_id, shop_id, staff_id, customer_id)
    select * from new_booking where customer_id is not null
  `);
  return database
    .with(newBooking, newConversation)
    .select({ id: newBooking.id })
    .from(newBooking)
    .prepare('insert_booking');
});

/** Returns the id of the new booking. One with a `customerId` gets its conversation in the same round trip. */
export async function insertBooking(
  database: Database,
  booking: Omit<NewBooking, 'id' | 'statusReason'> &
    Pick<Booking, 'customerProfileId'> &
    Pick<ProfileLink, 'suppliedProfileFields'>,
): Promise<string> {
  const { id } = await getInsertQuery(database)
    .execute({
      clientId: null,
      customerId: null,
      isWalkIn: false,
      customerPhone: null,
      customerEmail: null,
      note: '',
      overriddenConflicts: [],
      ...booking,
    })
    .then(getOnlyRow);
  return id;
}

export function selectBookings(
  database: Database,
  shopId: string,
  filter: BookingFilter,
  page: BookingPage,
): Promise<Booking[]> {
  return database
    .select(bookingColumns)
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(matchesPage(shopId, filter, page))
    .orderBy(...getSortColumns(page))
    .limit(page.limit);
}

export async function hasBookings(
  database: Database,
  shopId: string,
  filter: BookingFilter = {},
): Promise<boolean> {
  const rows = await database
    .select({ id: bookings.id })
    .from(bookings)
    .where(matchesFilter(shopId, filter))
    // With no order, the planner scans the whole table in the hope of an early match.
    .orderBy(bookings.startAt)
    .limit(1);
  return rows.length > 0;
}

export function selectPendingCounts(
  database: Database,
  shopIds: string[],
): Promise<PendingCount[]> {
  return database
    .select({
      shopId: bookings.shopId,
      staffId: bookings.staffId,
      bookingCount: count(),
    })
    .from(bookings)
    .where(
      and(inArray(bookings.shopId, shopIds), eq(bookings.status, 'pending')),
    )
    .groupBy(bookings.shopId, bookings.staffId);
}

export const isRequestedBooking = and(
  eq(bookings.shopId, sql.placeholder('shopId')),
  eq(bookings.id, sql.placeholder('bookingId')),
);

const getBookingQuery = definePreparedQuery((database) =>
  database
    .select(bookingColumns)
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(isRequestedBooking)
    .prepare('find_booking'),
);

export function findBooking(
  database: Database,
  shopId: string,
  bookingId: string,
): Promise<Booking | undefined> {
  return getBookingQuery(database)
    .execute({ shopId, bookingId })
    .then(getOptionalRow);
}

const getClientIdQuery = definePreparedQuery((database) =>
  database
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(bookingEvents, eq(bookingEvents.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.shopId, sql.placeholder('shopId')),
        eq(bookings.clientId, sql.placeholder('clientId')),
        eq(bookings.source, sql.placeholder('source')),
        isNull(bookingEvents.fromStatus),
        eq(bookingEvents.actorId, sql.placeholder('creatorId')),
      ),
    )
    .prepare('find_booking_id_by_client_id'),
);

export async function findBookingIdByClientId(
  database: Database,
  shopId: string,
  key: CreationKey,
): Promise<string | undefined> {
  const row = await getClientIdQuery(database)
    .execute({ shopId, ...key })
    .then(getOptionalRow);
  return row?.id;
}

export async function updateBooking(
  database: Database,
  bookingId: string,
  changes: Partial<NewBooking> & { updatedAt: string },
): Promise<void> {
  await database
    .update(bookings)
    .set(changes)
    .where(eq(bookings.id, bookingId));
}

export const isListedBooking = sql`${bookings.id} = any(${hideFromPlanner('bookingIds', 'uuid[]')})`;

const getStatusUpdateQuery = definePreparedQuery((database) =>
  database
    .update(bookings)
    .set({
      status: sql`${sql.placeholder('status')}`,
      statusReason: sql`${sql.placeholder('statusReason')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(isListedBooking)
    .prepare('update_booking_statuses'),
);

export async function updateBookingStatuses(
  database: Database,
  bookingIds: string[],
  changes: Pick<Booking, 'status' | 'statusReason' | 'updatedAt'>,
): Promise<void> {
  await getStatusUpdateQuery(database).execute({ bookingIds, ...changes });
}
