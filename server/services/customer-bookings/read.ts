import {
  customerBookingSchema,
  type CustomerBooking,
  type CustomerBookingQuery,
  type List,
} from '@dayline/core';
import {
  selectCustomerBookingPage,
  type StoredCustomerBooking,
} from '../../models/bookings/customer';
import type { UserContext } from '../context';
import { renderCalendarEvent } from '../notifications/calendar-event';
import { loadPage, timeSortKeySchema } from '../paging';
import { CALENDAR_CONTENT_TYPE, FileContent } from '../results';
import { requireOwnBooking } from './ownership';

export async function getCustomerBooking(
  context: UserContext,
  bookingId: string,
): Promise<CustomerBooking> {
  return toCustomerBooking(await requireOwnBooking(context, bookingId));
}

export async function listCustomerBookings(
  { database, user, clock }: UserContext,
  query: CustomerBookingQuery,
): Promise<List<CustomerBooking>> {
  const filter = { period: query.period, nowMs: clock.getNowMs() };
  const order = query.period === 'upcoming' ? 'asc' : 'desc';
  const { items, nextCursor } = await loadPage(query, {
    sortKeySchema: timeSortKeySchema,
    selectItems: (page) =>
      selectCustomerBookingPage(database, user.id, filter, { ...page, order }),
    getSortKey: ({ startAt, id }) => [startAt, id],
  });
  return { items: items.map(toCustomerBooking), nextCursor };
}

export async function downloadCalendarEvent(
  context: UserContext,
  bookingId: string,
): Promise<FileContent> {
  await requireOwnBooking(context, bookingId);
  return new FileContent({
    content: Buffer.from(await renderCalendarEvent(context, bookingId)),
    contentType: CALENDAR_CONTENT_TYPE,
    cacheControl: 'no-store',
  });
}

/** Parsing drops the fields that the customer may not see. */
function toCustomerBooking(booking: StoredCustomerBooking): CustomerBooking {
  return customerBookingSchema.parse({
    ...booking,
    note: booking.source === 'customer' ? booking.note : '',
  } satisfies CustomerBooking);
}
