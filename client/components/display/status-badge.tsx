import { isOverdue, type Booking, type BookingStatus } from '@dayline/core';
import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Badge } from './badge';

type BookingState = Pick<Booking, 'status' | 'startAt'>;

export interface StatusAppearance {
  label: string;
  tone: Tone;
}

export const APPEARANCE_BY_STATUS: Record<BookingStatus, StatusAppearance> = {
  pending: { label: 'Pending', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'primary' },
  completed: { label: 'Completed', tone: 'indigo' },
  no_show: { label: 'No-show', tone: 'danger' },
  declined: { label: 'Declined', tone: 'neutral' },
  cancelled_by_shop: { label: 'Cancelled', tone: 'neutral' },
  cancelled_by_customer: { label: 'Cancelled', tone: 'neutral' },
};

/** A request whose start has passed stays pending, and reads Overdue. */
export function getStatusAppearance(
  booking: BookingState,
  nowMs: number,
): StatusAppearance {
  return isOverdue(booking, nowMs)
    ? { label: 'Overdue', tone: 'warning' }
    : APPEARANCE_BY_STATUS[booking.status];
}

interface StatusBadgeProps {
  booking: BookingState;
  nowMs: number;
}

export function StatusBadge({ booking, nowMs }: StatusBadgeProps): ReactNode {
  return <Badge {...getStatusAppearance(booking, nowMs)} hasDot />;
}
