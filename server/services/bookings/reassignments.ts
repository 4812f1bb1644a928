/** Cover for an absence. The proposal and the check at saving read the same input. */
import {
  ApiError,
  getDateRangeInterval,
  isUpcoming,
  listCoverGroups,
  MAX_OCCUPIED_MS,
  MAX_REASSIGNMENT_COUNT,
  OCCUPYING_STATUSES,
  proposeCover,
  requireValidCover,
  toTimestamp,
  toWallClock,
  type Assignment,
  type Booking,
  type CoverProposal,
  type CoverRuleInput,
  type ReassignmentQuery,
  type ReassignmentRequest,
  type StaffChange,
} from '@dayline/core';
import { selectBookings } from '../../models/bookings/bookings';
import { updateBookingStaff } from '../../models/bookings/reassignments';
import { selectScheduledBookings } from '../../models/bookings/scheduled';
import { selectServices } from '../../models/services';
import type { ShopContext } from '../context';
import {
  createNotFoundError,
  requireIds,
  requireShopCalendar,
  requireStaffMember,
} from '../lookups';
import { withShopLock } from '../shop-lock';
import { recordBookingChanges, type BookingChange } from './changes';
import { toDateFilter } from './read';
import { requireUnsuspendedShop } from './slots';

export async function getCoverProposal(
  context: ShopContext,
  { staffId, from, to }: ReassignmentQuery,
): Promise<CoverProposal> {
  const { database, shop, clock } = context;
  const upcoming = await selectBookings(
    database,
    shop.id,
    {
      staffIds: [staffId],
      upcomingAtMs: clock.getNowMs(),
      ...toDateFilter({ from, to }, shop.timezone),
    },
    { order: 'asc', limit: MAX_REASSIGNMENT_COUNT + 1 },
  );
  if (upcoming.length === 0) {
    await requireStaffMember(context, staffId);
    return { assignments: [], groups: [], isTruncated: false };
  }

  // The limit must not split a class, so the whole start at which it falls is left out.
  const firstOmitted = upcoming[MAX_REASSIGNMENT_COUNT];
  const bookings = upcoming.filter(
    ({ startAt }) => startAt !== firstOmitted?.startAt,
  );
  const input = await loadRuleInput(context, upcoming);
  const groups = listCoverGroups(input, bookings);
  return {
    assignments: proposeCover(input, groups),
    groups,
    isTruncated: firstOmitted !== undefined,
  };
}

export function reassignBookings(
  context: ShopContext,
  { assignments }: ReassignmentRequest,
): Promise<void> {
  return withShopLock(context, async (context) => {
    const { database, shop, clock } = context;
    const changes = await loadStaffChanges(context, assignments);
    if (changes.length === 0) return;
    requireUnsuspendedShop(shop);

    const bookings = changes.map(({ before }) => before);
    const reassignedBookings = changes.map(({ after }) => after);
    for (const booking of bookings) requireUpcoming(booking, clock.getNowMs());
    const input = await loadRuleInput(context, bookings);
    requireIds(
      'Staff member',
      reassignedBookings.map(({ staffId }) => staffId),
      input.staff,
    );
    requireValidCover(input, changes);

    const now = toTimestamp(clock.getNowMs());
    await updateBookingStaff(database, shop.id, reassignedBookings, now);
    await recordBookingChanges(context, markSummarized(changes));
  });
}

/** Leaves out each assignment with no `staffId`, or with the one that its booking has. */
async function loadStaffChanges(
  { database, shop }: ShopContext,
  assignments: Assignment[],
): Promise<StaffChange[]> {
  const ids = assignments.map(({ bookingId }) => bookingId);
  const bookings = await selectBookings(
    database,
    shop.id,
    { ids },
    { order: 'asc', limit: ids.length },
  );
  const bookingById = new Map(bookings.map((booking) => [booking.id, booking]));
  return assignments.flatMap(({ bookingId, staffId }) => {
    if (staffId === null) return [];
    const before = bookingById.get(bookingId);
    if (!before) throw createNotFoundError('Booking', bookingId);
    if (before.staffId === staffId) return [];
    return [{ before, after: { ...before, staffId } }];
  });
}

function requireUpcoming(booking: Booking, nowMs: number): void {
  const { id, status, endAt } = booking;
  if (!isUpcoming(booking, nowMs)) {
    throw new ApiError(
      'invalid_transition',
      `bookingId ${id} with status ${status} and endAt ${endAt} is not upcoming`,
    );
  }
}

/** A colleague who gets several bookings is told about them in one notification. */
function markSummarized(changes: StaffChange[]): BookingChange[] {
  return changes.map((change) => ({
    ...change,
    isSummarized: changes.some(
      (other) =>
        other !== change && other.after.staffId === change.after.staffId,
    ),
  }));
}

/** Loads the dates of `bookings`, which must not be empty. Their own time counts as free. */
async function loadRuleInput(
  context: ShopContext,
  bookings: Booking[],
): Promise<CoverRuleInput> {
  const { database, shop } = context;
  const { timezone } = shop;
  const startsMs = bookings.map(({ startAt }) => Date.parse(startAt));
  const from = toWallClock(Math.min(...startsMs), timezone).date;
  const to = toWallClock(Math.max(...startsMs), timezone).date;
  const { startMs, endMs } = getDateRangeInterval({ from, to }, timezone);
  const { schedule, staff } = await requireShopCalendar(context, { from, to });
  return {
    schedule,
    staff,
    services: await selectServices(database, shop.id),
    bookings: await selectScheduledBookings(database, shop.id, {
      statuses: OCCUPYING_STATUSES,
      startsFromMs: startMs - MAX_OCCUPIED_MS,
      startsBeforeMs: endMs,
      excludedIds: bookings.map(({ id }) => id),
    }),
  };
}
