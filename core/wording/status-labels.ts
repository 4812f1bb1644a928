import type { BookingStatus } from '../booking-status';

export type StatusLabels = Record<BookingStatus, string>;

/** In the app and in the team's emails. */
export const TEAM_STATUS_LABELS: StatusLabels = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  completed: 'Completed',
  no_show: 'No-show',
  declined: 'Declined',
  cancelled_by_shop: 'Cancelled',
  cancelled_by_customer: 'Cancelled',
};

/** On the booking site and in a customer's emails. */
export const CUSTOMER_STATUS_LABELS: StatusLabels = {
  pending: 'Awaiting shop',
  confirmed: 'Confirmed',
  completed: 'Completed',
  no_show: 'Missed',
  declined: 'Declined',
  cancelled_by_shop: 'Cancelled by shop',
  cancelled_by_customer: 'Cancelled',
};
