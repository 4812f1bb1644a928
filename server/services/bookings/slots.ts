/** Offers starts and accepts one. Both use `loadAvailability`, so every listed start can be saved. */
import {
  addDays,
  ApiError,
  assignStaff,
  assignStaffAtAnyTime,
  canActForStaff,
  getBookingTerms,
  getDateRangeInterval,
  getOccupiedInterval,
  getRescheduledTerms,
  isOutsideWindow,
  listBookableStaff,
  listConflictCauses,
  listSlotDays,
  MAX_OCCUPIED_MS,
  MS_PER_MINUTE,
  toTimestamp,
  toWallClock,
  type Booking,
  type BookingSettings,
  type BookingTerms,
  type BookingWindow,
  type ConflictCause,
  type DateRange,
  type Shop,
  type Slot,
  type SlotList,
  type SlotQuery,
  type SlotRuleInput,
} from '@dayline/core';
import { selectOccupyingBookings } from '../../models/bookings/scheduled';
import {
  findServiceCalendar,
  type ShopCalendar,
} from '../../models/schedule/shop-calendar';
import { requireStaffAccess } from '../access';
import type { ShopContext, ShopScopedContext } from '../context';
import { createNotFoundError, requireIds } from '../lookups';
import { requireBooking } from './visibility';

interface SlotCriteria {
  serviceId: string;
  /** Omitted for Anyone. */
  staffId?: string;
  /** Defaults to that of `rescheduledBooking`, or else 1. */
  partySize?: number;
  /** Its time counts as free, and it keeps its terms unless the service changes. */
  rescheduledBooking?: Booking;
}

interface SlotRequest extends SlotCriteria {
  startAt: string;
  overrideWindow?: boolean;
  overrideHours?: boolean;
}

interface Availability extends Pick<ShopCalendar, 'staff'> {
  ruleInput: SlotRuleInput;
  bookingWindow: BookingWindow;
  terms: BookingTerms;
  confirmMode: BookingSettings['confirmMode'];
}

/** The fields of a booking that follow from its slot. */
interface SlotFields extends BookingTerms {
  staffId: string;
  partySize: number;
  startAt: string;
  endAt: string;
  overriddenConflicts: ConflictCause[];
}

interface SlotAssignment extends Pick<Availability, 'confirmMode'> {
  slotFields: SlotFields;
}

export async function listTeamSlots(
  context: ShopContext,
  { excludeBookingId, ...query }: SlotQuery,
): Promise<SlotList> {
  const rescheduledBooking = excludeBookingId
    ? await requireBooking(context, excludeBookingId)
    : undefined;
  return listFreeSlots(context, { ...query, rescheduledBooking });
}

/** Lists the starts outside the booking window too. */
export async function listFreeSlots(
  context: ShopScopedContext,
  { from, to, ...criteria }: SlotCriteria & DateRange,
): Promise<SlotList> {
  const { ruleInput, bookingWindow, staff } = await loadAvailability(
    context,
    criteria,
    { from, to },
  );
  const days = listSlotDays(ruleInput, { from, to, bookingWindow });
  if (ruleInput.service.startTimes.length === 0) return { days };

  function addTeacherName(slot: Slot): Slot {
    const teacherId = assignStaff(ruleInput, Date.parse(slot.startAt));
    const teacher = staff.find(({ id }) => id === teacherId);
    return { ...slot, teacherName: teacher?.displayName };
  }
  return {
    days: days.map((day) => ({ ...day, slots: day.slots.map(addTeacherName) })),
  };
}

/** Checks that `request.startAt` can be booked and picks who takes it. Call it under the shop's lock. */
export async function assignSlot(
  context: ShopScopedContext,
  request: SlotRequest,
): Promise<SlotAssignment> {
  const { shop } = context;
  requireUnsuspendedShop(shop);
  const startMs = Date.parse(request.startAt);
  const { date } = toWallClock(startMs, shop.timezone);
  // Outside the hours, a booking can reach into the next date.
  const to = request.overrideHours ? addDays(date, 1) : date;
  const { ruleInput, bookingWindow, terms, confirmMode } =
    await loadAvailability(context, request, { from: date, to });

  const { partySize } = ruleInput;
  const staffId = request.overrideHours
    ? assignStaffAtAnyTime(ruleInput, startMs)
    : assignStaff(ruleInput, startMs);
  if (!staffId) {
    throw new ApiError(
      'slot_taken',
      `startAt ${request.startAt} is not a free slot for partySize ${partySize}`,
    );
  }
  if (!request.overrideWindow && isOutsideWindow(startMs, bookingWindow)) {
    const { leadTimeMin, advanceDays } = bookingWindow;
    throw new ApiError(
      'outside_window',
      `startAt ${request.startAt} is outside the window of leadTimeMin ${leadTimeMin} and advanceDays ${advanceDays}; only the team can send overrideWindow`,
    );
  }
  const slotFields = {
    ...terms,
    staffId,
    partySize,
    startAt: toTimestamp(startMs),
    endAt: toTimestamp(startMs + terms.durationMin * MS_PER_MINUTE),
    overriddenConflicts: request.overrideHours
      ? listConflictCauses(
          ruleInput.schedule,
          staffId,
          getOccupiedInterval(startMs, terms),
        )
      : [],
  };
  return { slotFields, confirmMode };
}

export function requireUnsuspendedShop({ status }: Shop): void {
  if (status === 'suspended') {
    throw new ApiError(
      'booking_not_allowed',
      'A shop with status suspended cannot create or reschedule bookings',
    );
  }
}

async function loadAvailability(
  context: ShopScopedContext,
  criteria: SlotCriteria,
  dates: DateRange,
): Promise<Availability> {
  const { database, shop, membership, clock } = context;
  const { serviceId, staffId, rescheduledBooking } = criteria;
  const partySize = criteria.partySize ?? rescheduledBooking?.partySize ?? 1;
  const calendar = await findServiceCalendar(database, shop, serviceId, dates);
  if (!calendar) throw createNotFoundError('Service', serviceId);
  const { service, settings } = calendar;
  if (staffId) {
    requireIds('Staff member', [staffId], calendar.staff);
    if (membership) requireStaffAccess(membership, staffId);
  }

  const staffIds = listBookableStaff(service, calendar.staff)
    .map((staffMember) => staffMember.id)
    .filter((id) => !staffId || id === staffId)
    .filter((id) => !membership || canActForStaff(membership, id));
  const { startMs, endMs } = getDateRangeInterval(dates, shop.timezone);
  const bookings = await selectOccupyingBookings(database, shop.id, {
    staffIds,
    interval: { startMs: startMs - MAX_OCCUPIED_MS, endMs },
    excludedBookingId: rescheduledBooking?.id,
  });

  const terms = rescheduledBooking
    ? getRescheduledTerms(rescheduledBooking, service)
    : getBookingTerms(service, partySize);
  const { durationMin, bufferMin } = terms;
  const { slotStepMin, leadTimeMin, advanceDays, confirmMode } = settings;
  return {
    terms,
    confirmMode,
    staff: calendar.staff,
    bookingWindow: { nowMs: clock.getNowMs(), leadTimeMin, advanceDays },
    ruleInput: {
      schedule: calendar.schedule,
      slotStepMin,
      service: { ...service, durationMin, bufferMin },
      staffIds,
      partySize,
      bookings,
    },
  };
}
