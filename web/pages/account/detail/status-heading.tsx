import type { BookingStatus, CustomerBooking } from '@dayline/core';
import {
  CalendarX,
  Check,
  CheckCheck,
  ClockAlert,
  Hourglass,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';
import { IconCircle } from '@/components/display/icon-circle';
import { TONE_BY_STATUS } from '@/components/display/status-badge';
import { SkeletonBlock } from '@/components/feedback/skeleton';
import { useUser } from '@/hooks/data/account';
import { useNow } from '@/hooks/use-now';
import { describeStatus } from './describe-status';
import styles from './status-heading.module.css';

const ICON_BY_STATUS: Record<BookingStatus, LucideIcon> = {
  pending: Hourglass,
  confirmed: Check,
  declined: CalendarX,
  cancelled_by_shop: CalendarX,
  cancelled_by_customer: CalendarX,
  completed: CheckCheck,
  no_show: ClockAlert,
};

export function StatusHeading({
  booking,
}: {
  booking: CustomerBooking;
}): ReactNode {
  const { state } = useLocation();
  const { title, message } = describeStatus(booking, {
    nowMs: useNow(booking.shop.timezone).nowMs,
    email: useUser().data?.email,
    isNew: state?.isNew,
    isMoved: state?.isMoved,
  });
  return (
    <div className={styles.heading}>
      <IconCircle
        icon={ICON_BY_STATUS[booking.status]}
        tone={TONE_BY_STATUS[booking.status]}
      />
      <div role="status">
        <h2>{title}</h2>
        <p className={styles.message}>{message}</p>
      </div>
    </div>
  );
}

export function StatusHeadingSkeleton(): ReactNode {
  return (
    <div className={styles.heading}>
      <SkeletonBlock width={72} height={72} borderRadius="50%" />
      <SkeletonBlock width={240} height={50} />
    </div>
  );
}
