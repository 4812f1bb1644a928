import { getBookingPath, type CustomerBooking } from '@dayline/core';
import { Calendar } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { ButtonLink } from '@/components/controls/button';
import { AppointmentRows } from '@/components/display/appointment-rows';
import { DetailList } from '@/components/display/detail-list';
import { IconCircle } from '@/components/display/icon-circle';
import { StatusBadge } from '@/components/display/status-badge';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { getForeignTimezoneName } from '@/services/timezone-name';
import styles from './pinned-booking.module.css';

interface BookingProps {
  booking: CustomerBooking;
}

/** Above the messages, on a phone. */
export function PinnedBooking({ booking }: BookingProps): ReactNode {
  const { timezone } = booking.shop;
  const formatter = useFormatter(timezone);
  const { today } = useNow(timezone);
  return (
    <Link to={getBookingPath(booking.id)} className={styles.pinned}>
      <IconCircle icon={Calendar} size={36} />
      <span className={styles.text}>
        <strong className={styles.service}>
          {booking.serviceName} with {booking.staffName}
        </strong>
        {formatter.formatDateTime(booking.startAt, today)}{' '}
        {getForeignTimezoneName(timezone)}
      </span>
      <StatusBadge booking={booking} />
    </Link>
  );
}

/** Beside the messages, on a desktop. */
export function BookingAside({ booking }: BookingProps): ReactNode {
  return (
    <div className={styles.aside}>
      <div className={styles.asideTitle}>
        <h2>Your booking</h2>
        <StatusBadge booking={booking} />
      </div>
      <DetailList isPlain>
        <AppointmentRows appointment={booking} />
      </DetailList>
      <ButtonLink to={getBookingPath(booking.id)} variant="tinted">
        View booking
      </ButtonLink>
    </div>
  );
}
