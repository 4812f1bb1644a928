/** What a change to the shop means for its pending and confirmed bookings that have not ended. */
import {
  ApiError,
  listConflicts,
  toSinglePage,
  toWallClock,
  type Booking,
  type List,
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
  const today = toWallClock(nowMs, shop.timezone).date;
  const { hours, daysOff } = await requireShopCalendar(context, today);
  const upcomingBookings = await selectScheduledBookings(database, shop.id, {
    staffIds: getVisibleStaffIds(membership),
    upcomingAtMs: nowMs,
  });

  const schedule = { timezone: shop.timezone, hours, daysOff };
  const ids = listConflicts(schedule, upcomingBookings).map(({ id }) => id);
  const page = { order: 'asc', limit: ids.length } as const;
  return toSinglePage(await selectBookings(database, shop.id, { ids }, page));
}
