import type { ScheduledBooking } from '../scheduling/capacity';
import type { Schedule } from '../scheduling/working-hours';
import type { InsightsRange } from './range';

export interface PricedBooking extends ScheduledBooking {
  priceMinor: number;
}

export interface NamedEntity {
  id: string;
  name: string;
}

/** A staff member with a booking in one of `SCHEDULED_STATUSES`, and the starts of their earliest and latest. */
export interface BookedStaffMember extends NamedEntity {
  /** False once deactivated or deleted. */
  active: boolean;
  firstStartMs: number;
  lastStartMs: number;
}

/** The starts of one customer's first visit ever, and of their last visit in the range. */
export type VisitSpan = [firstStartMs: number, lastStartMs: number];

export interface InsightsInput {
  from: string;
  to: string;
  range: InsightsRange;
  nowMs: number;
  schedule: Schedule;
  /** Those that start in `range` and have one of `SCHEDULED_STATUSES`. */
  bookings: PricedBooking[];
  services: NamedEntity[];
  staff: BookedStaffMember[];
  /** One for each customer with a visit in the range. */
  visitSpans: VisitSpan[];
}
