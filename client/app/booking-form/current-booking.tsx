import { getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { Notice } from '@/components/feedback/notice';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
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
  const { formatStart } = useSlotLabels();
  const service = services.find(({ id }) => id === booking.serviceId);
  const canKeepStaff = service?.staff.some(({ id }) => id === booking.staffId);
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={booking.customerName} />}
          title={getCustomerLabel(booking)}
          subtitle={`Booked: ${formatStart(booking.startAt)} with ${booking.staffName}`}
        />
      </RowGroup>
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
