/** Offers starts and accepts one. Both use `loadAvailability`, so every listed start can be saved. */
import {
  ApiError,
  assignStaff,
  getBookingTerms,
  getDateInterval,
  getRescheduledTerms,
  INTEGER_BOUNDS,
  isOutsideWindow,
  listBookableStaff,
  listSlots,
  MS_PER_MINUTE,
  toTimestamp,
  toWallClock,
  type Booking,
  type BookingTerms,
  type BookingWindow,
  type SlotList,
  type SlotQuery,
  type SlotRuleInput,
} from '@dayline/core';
import { selectOccupyingBookings } from '../../models/bookings/scheduled';
import { requireStaffAccess } from '../access';
import type { ShopContext } from '../context';
import { requireIds, requireService, requireShopCalendar } from '../lookups';
import { getVisibleStaffIds, requireBooking } from './visibility';

/** A booking that starts this long before a day cannot reach into it. */
const MAX_OCCUPIED_MS =
  (INTEGER_BOUNDS.durationMin.max + INTEGER_BOUNDS.bufferMin.max) *
  MS_PER_MINUTE;

interface SlotCriteria {
  serviceId: string;
  /** Omitted for Anyone. */
  staffId?: string;
  partySize: number;
  /** Its time counts as free, and it keeps its terms unless the service changes. */
  rescheduledBooking?: Booking;
}

interface SlotRequest extends SlotCriteria {
  startAt: string;
  overrideWindow?: boolean;
}

interface Availability {
  ruleInput: SlotRuleInput;
  bookingWindow: BookingWindow;
  terms: BookingTerms;
}

/** The fields of a booking that follow from its slot. */
interface SlotAssignment extends BookingTerms {
  staffId: string;
  startAt: string;
  endAt: string;
}

export async function listAvailableSlots(
  context: ShopContext,
  { from, to, excludeBookingId, ...query }: SlotQuery,
): Promise<SlotList> {
  const rescheduledBooking = excludeBookingId
    ? await requireBooking(context, excludeBookingId)
    : undefined;
  const partySize = query.partySize ?? rescheduledBooking?.partySize ?? 1;
  const { ruleInput, bookingWindow } = await loadAvailability(
    context,
    { ...query, partySize, rescheduledBooking },
    { from, to },
  );
  return { days: listSlots(ruleInput, { from, to, bookingWindow }) };
}

/** Checks that `request.startAt` can be booked and picks who takes it. Call it under the shop's lock. */
export async function assignSlot(
  context: ShopContext,
  request: SlotRequest,
): Promise<SlotAssignment> {
  const { shop } = context;
  if (shop.status === 'suspended') {
    throw new ApiError(
      'booking_not_allowed',
      'A shop with status suspended cannot create or reschedule bookings',
    );
  }
  const startMs = Date.parse(request.startAt);
  const { date } = toWallClock(startMs, shop.timezone);
  const { ruleInput, bookingWindow, terms } = await loadAvailability(
    context,
    request,
    { from: date, to: date },
  );

  const staffId = assignStaff(ruleInput, startMs);
  if (!staffId) {
    throw new ApiError(
      'slot_taken',
      `startAt ${request.startAt} is not a free slot for partySize ${request.partySize}`,
    );
  }
  if (!request.overrideWindow && isOutsideWindow(startMs, bookingWindow)) {
    throw new ApiError(
      'outside_window',
      `startAt ${request.startAt} is outside the booking window and overrideWindow is not true`,
    );
  }
  return {
    ...terms,
    staffId,
    startAt: toTimestamp(startMs),
    endAt: toTimestamp(startMs + terms.durationMin * MS_PER_MINUTE),
  };
}

async function loadAvailability(
  context: ShopContext,
  { serviceId, staffId, partySize, rescheduledBooking }: SlotCriteria,
  { from, to }: { from: string; to: string },
): Promise<Availability> {
  const { database, shop, membership, clock } = context;
  const { timezone } = shop;
  const service = await requireService(context, serviceId);
  const calendar = await requireShopCalendar(context, from);
  if (staffId) {
    requireIds('Staff member', [staffId], calendar.staff);
    requireStaffAccess(membership, staffId);
  }

  const visibleStaffIds = getVisibleStaffIds(membership, staffId);
  const staffIds = listBookableStaff(service, calendar.staff)
    .map((staffMember) => staffMember.id)
    .filter((id) => !visibleStaffIds || visibleStaffIds.includes(id));
  const bookings = await selectOccupyingBookings(database, shop.id, staffIds, {
    startMs: getDateInterval(from, timezone).startMs - MAX_OCCUPIED_MS,
    endMs: getDateInterval(to, timezone).endMs,
  });

  const terms = rescheduledBooking
    ? getRescheduledTerms(rescheduledBooking, service)
    : getBookingTerms(service, partySize);
  const { durationMin, bufferMin } = terms;
  const { slotStepMin, leadTimeMin, advanceDays } = calendar.settings;
  return {
    terms,
    bookingWindow: { nowMs: clock.getNowMs(), leadTimeMin, advanceDays },
    ruleInput: {
      schedule: { timezone, hours: calendar.hours, daysOff: calendar.daysOff },
      slotStepMin,
      service: { ...service, durationMin, bufferMin },
      staffIds,
      partySize,
      bookings: bookings.filter(({ id }) => id !== rescheduledBooking?.id),
    },
  };
}
