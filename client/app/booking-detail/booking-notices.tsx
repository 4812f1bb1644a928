import type { Booking, BookingStatus } from '@dayline/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';

const REASON_TITLE_BY_STATUS: Partial<Record<BookingStatus, string>> = {
  declined: 'Why it was declined',
  cancelled_by_shop: 'Why the shop cancelled',
  cancelled_by_customer: 'Why the customer cancelled',
};

/** The reason of a decline or a cancellation, and the booking's note. */
export function BookingNotices({ booking }: { booking: Booking }): ReactNode {
  const { status, statusReason, note, source, customerName } = booking;
  const [firstName] = customerName.split(' ');
  return (
    <>
      {statusReason !== null && (
        <Notice
          tone="neutral"
          title={REASON_TITLE_BY_STATUS[status] ?? 'Reason'}
          message={statusReason}
        />
      )}
      {note !== '' && (
        <Notice
          tone="warning"
          title={source === 'customer' ? `Note from ${firstName}` : 'Note'}
          message={note}
        />
      )}
    </>
  );
}
