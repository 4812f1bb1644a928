import type { Booking, BookingStatus, Service } from '@dayline/core';
import type { TeamMember } from '../salon';

/** A booking before it has an id, a customer's contact details or a history. */
export interface BookingPlan {
  service: Service;
  teamMember: TeamMember;
  date: string;
  startMs: number;
  /** Empty for a walk-in. */
  customerName: string;
  source: Booking['source'];
  /** The last status. A `completed` or `no_show` booking is `confirmed` until its time comes. */
  outcome: Exclude<BookingStatus, 'confirmed'>;
  reason?: string;
  note?: string;
  isRescheduled?: boolean;
}

export function isWalkIn({ customerName }: BookingPlan): boolean {
  return customerName === '';
}
