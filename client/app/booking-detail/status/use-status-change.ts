import type {
  ApiError,
  Booking,
  BookingStatus,
  ChangeStatusRequest,
} from '@dayline/core';
import { APPEARANCE_BY_STATUS } from '@/components/display/status-badge';
import { useChangeBookingStatus } from '@/hooks/data/bookings/bookings';
import { useShowToast } from '@/hooks/use-show-toast';
import { describeError } from '@/services/error-messages';

interface StatusChangeCallbacks {
  /** Called once the change is saved, or can no longer be made. */
  onFinish?: () => void;
  onRetry?: () => void;
}

interface StatusChange {
  changeStatus: (
    request: ChangeStatusRequest,
    callbacks?: StatusChangeCallbacks,
  ) => void;
  isSaving: boolean;
}

/** Changes the status of `booking` and reports the outcome in a toast. */
export function useStatusChange(booking: Booking): StatusChange {
  const { save, isSaving } = useChangeBookingStatus(booking.id);
  const showToast = useShowToast();

  function changeStatus(
    request: ChangeStatusRequest,
    { onFinish, onRetry }: StatusChangeCallbacks = {},
  ): void {
    function reportSuccess(): void {
      onFinish?.();
      showToast({ kind: 'success', message: describeChange(request.status) });
    }

    function reportRefusal(error: ApiError): void {
      onFinish?.();
      showToast({ kind: 'error', message: describeError(error) });
    }

    save(request, {
      onSuccess: reportSuccess,
      onRefusal: {
        invalid_transition: reportRefusal,
        not_found: reportRefusal,
      },
      onRetry,
      failureMessage: "Couldn't update this booking.",
    });
  }

  return { changeStatus, isSaving };
}

function describeChange(status: BookingStatus): string {
  if (status === 'no_show') return 'Booking marked as a no-show';
  return `Booking ${APPEARANCE_BY_STATUS[status].label.toLowerCase()}`;
}
