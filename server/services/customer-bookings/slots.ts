import type { PublicSlotQuery, SlotDatesQuery, SlotList } from '@dayline/core';
import { listFreeSlots, requireUnsuspendedShop } from '../bookings/slots';
import type { PageContext, UserContext } from '../context';
import { requireUnblockedProfiles } from '../customer-links/block';
import { getRescheduleStaffId, requireChangeAllowed } from './changes';
import { requireOwnBooking } from './ownership';

export async function listPublicSlots(
  context: PageContext,
  query: PublicSlotQuery,
): Promise<SlotList> {
  return omitOutsideWindow(await listFreeSlots(context, query));
}

/** Refuses a booking that cannot be rescheduled, so that every listed start can be saved. */
export async function listRescheduleSlots(
  context: UserContext,
  bookingId: string,
  dates: SlotDatesQuery,
): Promise<SlotList> {
  const booking = await requireOwnBooking(context, bookingId);
  const shopContext = { ...context, shop: booking.shop };
  requireChangeAllowed(context, booking, 'reschedule');
  requireUnsuspendedShop(booking.shop);
  await requireUnblockedProfiles(shopContext, booking.customerPhone);

  const staffId = await getRescheduleStaffId(shopContext, booking);
  const slotList = await listFreeSlots(shopContext, {
    ...dates,
    serviceId: booking.serviceId,
    staffId: staffId ?? undefined,
    rescheduledBooking: booking,
  });
  return omitOutsideWindow(slotList);
}

function omitOutsideWindow({ days }: SlotList): SlotList {
  return {
    days: days.map((day) => ({
      ...day,
      slots: day.slots.filter((slot) => !slot.outsideWindow),
    })),
  };
}
