import type { Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { BookingSummary } from '@/app/booking-detail/booking-summary';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { useStyles } from './current-booking-styles';
import { useSlotLabels } from './slot-picker/use-slot-labels';
import type { BookableService } from './use-catalog';

interface CurrentBookingProps {
  booking: Booking;
  /** The services that the booking can move to. */
  services: BookableService[];
}

/** Shows the booking that is being rescheduled, and warns if it cannot keep its service or staff member. */
export function CurrentBooking({
  booking,
  services,
}: CurrentBookingProps): ReactNode {
  const styles = useStyles();
  const { formatStart } = useSlotLabels();
  const service = services.find(({ id }) => id === booking.serviceId);
  const canKeepStaff = service?.staff.some(({ id }) => id === booking.staffId);
  return (
    <>
      <Card style={styles.card}>
        <BookingSummary
          booking={booking}
          detail={`Booked: ${formatStart(booking.startAt)} with ${booking.staffName}`}
        />
      </Card>
      {!service && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title={`${booking.serviceName} is no longer available`}
          message="Rescheduling changes this booking to the service and price below."
        />
      )}
      {service && !canKeepStaff && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title={`${booking.staffName} no longer performs this service`}
          message="Rescheduling moves this booking to someone else."
        />
      )}
    </>
  );
}
