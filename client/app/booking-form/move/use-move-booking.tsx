import {
  getRescheduledTerms,
  type Booking,
  type Service,
  type StaffMember,
} from '@dayline/core';
import { useQueryClient } from '@tanstack/react-query';
import { listCachedBookings } from '@/hooks/data/bookings/day-bookings';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import { useShopApi } from '@/hooks/data/use-shop-api';
import { useLatestCallback } from '@/hooks/saving/use-latest-callback';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { playErrorHaptic } from '@/services/haptics';
import type { Placement } from '../placement/placement';
import {
  describeRefusal,
  describeUnavailableService,
} from '../placement/refusal';
import { MoveSheet } from './move-sheet';

export interface BookingMove {
  booking: Booking;
  staffId: string;
  startAt: string;
}

/** Resolves true once the cached days hold the moved booking, and false if the move is dismissed or refused. */
export type MoveBooking = (move: BookingMove) => Promise<boolean>;

/** Confirms and saves a move, or says why it is refused. `moveBooking` keeps its identity. */
export function useMoveBooking(): { moveBooking: MoveBooking } {
  const { shopId } = useShopApi();
  const queryClient = useQueryClient();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { openSheet } = useSheet();
  const { data: services } = useServices();
  const { data: staff } = useStaff();

  function refuseMove(message: string): false {
    playErrorHaptic();
    showToast({ kind: 'error', message });
    return false;
  }

  function listOtherBookings({
    booking,
    staffId,
    startAt,
  }: BookingMove): Booking[] {
    const date = formatter.getDate(startAt);
    const bookings = listCachedBookings(queryClient, shopId, date, staffId);
    return bookings.filter(({ id }) => id !== booking.id);
  }

  async function confirmMove(move: BookingMove): Promise<boolean> {
    const { booking } = move;
    if (!services || !staff) {
      return refuseMove("Your services haven't loaded yet. Try again.");
    }
    const placement = toPlacement(move, services, staff);
    if (!placement) {
      return refuseMove(describeUnavailableService(booking.serviceName));
    }
    const otherBookings = listOtherBookings(move);
    const refusal = describeRefusal(placement, otherBookings, formatter);
    if (refusal) return refuseMove(refusal);

    return new Promise((resolve) =>
      openSheet(
        <MoveSheet booking={booking} placement={placement} onEnd={resolve} />,
      ),
    );
  }

  return { moveBooking: useLatestCallback(confirmMove) };
}

function toPlacement(
  { booking, staffId, startAt }: BookingMove,
  services: Service[],
  staff: StaffMember[],
): Placement | undefined {
  const service = services.find(({ id }) => id === booking.serviceId);
  const staffMember = staff.find(({ id }) => id === staffId);
  if (!service || !staffMember) return undefined;
  const { partySize } = booking;
  const terms = { ...getRescheduledTerms(booking, service), partySize };
  return { service, terms, staffMember, startAt };
}
