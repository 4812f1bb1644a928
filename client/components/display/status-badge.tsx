import {
  isOverdue,
  TEAM_STATUS_LABELS,
  type Booking,
  type BookingStatus,
} from '@dayline/core';
import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Badge } from './badge';

type BookingState = Pick<Booking, 'status' | 'startAt'>;

export interface StatusAppearance {
  label: string;
  tone: Tone;
}

export const APPEARANCE_BY_STATUS: Record<BookingStatus, StatusAppearance> = {
  pending: { label: TEAM_STATUS_LABELS.pending, tone: 'warning' },
  confirmed: { label: TEAM_STATUS_LABELS.confirmed, tone: 'primary' },
  completed: { label: TEAM_STATUS_LABELS.completed, tone: 'indigo' },
  no_show: { label: TEAM_STATUS_LABELS.no_show, tone: 'danger' },
  declined: { label: TEAM_STATUS_LABELS.declined, tone: 'neutral' },
  cancelled_by_shop: {
    label: TEAM_STATUS_LABELS.cancelled_by_shop,
    tone: 'neutral',
  },
  cancelled_by_customer: {
    label: TEAM_STATUS_LABELS.cancelled_by_customer,
    tone: 'neutral',
  },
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
