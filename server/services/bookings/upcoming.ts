/** What a change to the shop means for its pending and confirmed bookings that have not ended. */
import {
  addDays,
  ApiError,
  listConflicts,
  MAX_DATE,
  toSinglePage,
  toWallClock,
  type Booking,
  type List,
  type Schedule,
} from '@dayline/core';
import { hasBookings, selectBookings } from '../../models/bookings/bookings';
import type { BookingFilter } from '../../models/bookings/filter';
import { selectScheduledBookings } from '../../models/bookings/scheduled';
import type { ShopContext } from '../context';
import { requireShopCalendar } from '../lookups';
import { getVisibleStaffIds } from './visibility';

/** Refuses `action`, such as "delete service …", while an upcoming booking matches `filter`. */
export async function requireNoUpcomingBookings(
  { database, shop, clock }: ShopContext,
  action: string,
  filter: BookingFilter = {},
): Promise<void> {
  const upcomingAtMs = clock.getNowMs();
  if (await hasBookings(database, shop.id, { ...filter, upcomingAtMs })) {
    throw new ApiError(
      'has_future_bookings',
      `Cannot ${action} until the upcoming bookings are moved or cancelled`,
    );
  }
}

export async function listBookingConflicts(
  context: ShopContext,
): Promise<List<Booking>> {
  const { database, shop, membership, clock } = context;
  const nowMs = clock.getNowMs();
  // A booking in progress can have started before midnight.
  const from = addDays(toWallClock(nowMs, shop.timezone).date, -1);
  const filter = {
    staffIds: getVisibleStaffIds(membership),
    upcomingAtMs: nowMs,
  };
  const [upcoming, { schedule }] = await Promise.all([
    selectScheduledBookings(database, shop.id, filter),
    requireShopCalendar(context, { from, to: MAX_DATE }),
  ]);

  // Whole rows are costly, so only those with the staff member and start of a conflict are read.
  const conflicts = listConflicts(schedule, upcoming);
  if (conflicts.length === 0) return toSinglePage([]);
  const candidates = await selectBookings(
    database,
    shop.id,
    {
      ...filter,
      staffIds: [...new Set(conflicts.map(({ staffId }) => staffId))],
      startsAtMs: [...new Set(conflicts.map(({ startMs }) => startMs))],
    },
    { order: 'asc', limit: upcoming.length },
  );
  return toSinglePage(filterConflicts(schedule, candidates));
}

function filterConflicts(schedule: Schedule, bookings: Booking[]): Booking[] {
  const scheduledBookings = bookings.map((booking) => ({
    ...booking,
    startMs: Date.parse(booking.startAt),
  }));
  const conflictIds = new Set(
    listConflicts(schedule, scheduledBookings).map(({ id }) => id),
  );
  return bookings.filter(({ id }) => conflictIds.has(id));
}
