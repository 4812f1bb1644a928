import { formatCount, getCustomerLabel, isActiveStatus } from '@dayline/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/feedback/notice';
import { useDayBookings } from '@/hooks/data/bookings/day-bookings';
import { overlapsTimeBlock } from '@/hooks/data/schedule/time-blocks';
import { useFormatter } from '@/hooks/use-formatter';
import type { TimeBlockFieldProps } from './field-props';

/** Warns before the save about the bookings under the block. */
export function OverlapNotice({ control }: TimeBlockFieldProps): ReactNode {
  const formatter = useFormatter();
  const [staffId, startAt, endAt] = useWatch({
    control,
    name: ['staffId', 'startAt', 'endAt'],
  });
  const { data: dayBookings = [] } = useDayBookings(formatter.getDate(startAt));
  const bookings = dayBookings.filter(
    (booking) =>
      isActiveStatus(booking.status) &&
      overlapsTimeBlock(booking, { staffId, startAt, endAt }),
  );
  const [firstBooking] = bookings;
  if (!firstBooking) return null;

  const firstLabel = `${getCustomerLabel(firstBooking)} at ${formatter.formatTime(firstBooking.startAt)}`;
  return (
    <Notice
      tone="warning"
      icon="alert-triangle"
      title={`Overlaps ${formatCount(bookings.length, 'booking')}`}
      message={
        bookings.length > 1
          ? `${firstLabel} and ${bookings.length - 1} more`
          : firstLabel
      }
    />
  );
}
