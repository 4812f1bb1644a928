import type { CustomerBooking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { AppointmentRows } from '@/components/display/appointment-rows';
import { DetailList } from '@/components/display/detail-list';
import { Dialog } from '@/components/layout/dialog';
import type { Submission } from './use-submission';

interface EarlierBookingDialogProps {
  booking: CustomerBooking;
  submission: Submission;
}

export function EarlierBookingDialog({
  booking,
  submission,
}: EarlierBookingDialogProps): ReactNode {
  return (
    <Dialog
      title="Your first try went through"
      onClose={submission.dismissEarlierBooking}
    >
      <p>
        The shop already has this booking for {booking.customerName}, without
        the changes you made since.
      </p>
      <DetailList>
        <AppointmentRows appointment={booking} />
      </DetailList>
      <Button onClick={() => void submission.openBooking(booking)}>
        View this booking
      </Button>
      <Button
        variant="outline"
        requiresNetwork
        onClick={submission.sendSecondBooking}
      >
        Make a second booking
      </Button>
    </Dialog>
  );
}
