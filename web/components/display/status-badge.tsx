import {
  CUSTOMER_STATUS_LABELS,
  isOverdue,
  type BookingStatus,
  type CustomerBooking,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/use-now';
import type { Tone } from '@/theme/tone';
import styles from './status-badge.module.css';

export const TONE_BY_STATUS: Record<BookingStatus, Tone> = {
  pending: 'warning',
  confirmed: 'success',
  declined: 'neutral',
  cancelled_by_shop: 'neutral',
  cancelled_by_customer: 'neutral',
  completed: 'indigo',
  no_show: 'danger',
};

export function StatusBadge({
  booking,
}: {
  booking: CustomerBooking;
}): ReactNode {
  const { status, shop } = booking;
  const { nowMs } = useNow(shop.timezone);
  return (
    <span data-tone={TONE_BY_STATUS[status]} className={styles.badge}>
      {isOverdue(booking, nowMs) ? 'Overdue' : CUSTOMER_STATUS_LABELS[status]}
    </span>
  );
}
