import type { CustomerBooking } from '@dayline/core';
import type { ReactNode } from 'react';
import { AppointmentRows } from '@/components/display/appointment-rows';
import { DetailList } from '@/components/display/detail-list';
import { ConfirmDialog } from '@/components/layout/confirm-dialog';
import { useCancelBooking } from '@/hooks/data/bookings';

interface CancelWording {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
}

export function getCancelWording({ status }: CustomerBooking): CancelWording {
  if (status === 'pending') {
    return {
      title: 'Withdraw this request?',
      confirmLabel: 'Withdraw request',
      cancelLabel: 'Keep request',
    };
  }
  return {
    title: 'Cancel this booking?',
    confirmLabel: 'Cancel booking',
    cancelLabel: 'Keep booking',
  };
}

interface CancelDialogProps {
  booking: CustomerBooking;
  onClose: () => void;
}

export function CancelDialog({
  booking,
  onClose,
}: CancelDialogProps): ReactNode {
  return (
    <ConfirmDialog
      {...getCancelWording(booking)}
      mutation={useCancelBooking(booking.id)}
      onClose={onClose}
    >
      <p>
        You give up this time, and someone else can book it. This can't be
        undone.
      </p>
      <DetailList>
        <AppointmentRows appointment={booking} />
      </DetailList>
    </ConfirmDialog>
  );
}
