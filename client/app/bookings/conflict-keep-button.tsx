import { getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { useKeepBooking } from '@/hooks/data/hours';
import { useShowToast } from '@/hooks/use-show-toast';

/** Accepts the conflict of `booking`, which stays as it is. */
export function ConflictKeepButton({
  booking,
}: {
  booking: Booking;
}): ReactNode {
  const showToast = useShowToast();
  const { save, isSaving } = useKeepBooking();

  function keepBooking(): void {
    save(booking, {
      onSuccess: () => showToast({ kind: 'success', message: 'Booking kept' }),
      onRefusal: {
        slot_taken: () =>
          showToast({
            kind: 'error',
            message: `${booking.staffName} can't take this booking any more. Reschedule or cancel it.`,
          }),
      },
      failureMessage: "Couldn't keep this booking.",
    });
  }

  return (
    <Button
      variant="tinted"
      size="small"
      label="Keep"
      accessibilityLabel={`Keep ${getCustomerLabel(booking)}`}
      isLoading={isSaving}
      requiresNetwork
      onPress={keepBooking}
    />
  );
}
