import type { Booking } from '@dayline/core';
import { useQueryClient } from '@tanstack/react-query';
import { useSaveBooking } from '@/hooks/data/bookings/bookings';
import { useShopApi } from '@/hooks/data/use-shop-api';
import { useShowToast } from '@/hooks/use-show-toast';
import { getShopKey } from '@/services/query-keys';

interface KeepAction {
  keepBooking: () => void;
  isSaving: boolean;
}

/** Accepts the present conflicts of `booking`, by a reschedule to its own start. */
export function useKeepBooking(booking: Booking): KeepAction {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { id, startAt, staffId, staffName } = booking;
  const { save, isSaving } = useSaveBooking<undefined>(async () => {
    const latest = await api.getBooking(shopId, id);
    // A colleague's move since the list loaded must not be undone.
    if (hasMoved(latest)) return latest;
    return api.rescheduleBooking(shopId, id, {
      startAt,
      overrideHours: true,
      overrideWindow: true,
    });
  });

  function hasMoved(latest: Booking): boolean {
    return latest.startAt !== startAt || latest.staffId !== staffId;
  }

  function removeConflict(latest: Booking): void {
    const message = hasMoved(latest)
      ? 'This booking was already moved'
      : 'Booking kept';
    showToast({ kind: 'success', message });
    queryClient.setQueryData<Booking[]>(
      getShopKey(shopId, 'booking-conflicts'),
      (conflicts) => conflicts?.filter((conflict) => conflict.id !== id),
    );
  }

  function reportRefusal(): void {
    showToast({
      kind: 'error',
      message: `${staffName} can't take this booking any more. Reschedule or cancel it.`,
    });
  }

  return {
    keepBooking: () =>
      save(undefined, {
        onSuccess: removeConflict,
        onRefusal: { slot_taken: reportRefusal },
        failureMessage: "Couldn't keep this booking.",
      }),
    isSaving,
  };
}
