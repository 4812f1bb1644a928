export const BOOKING_STATUSES = [
  'pending',
  'confirmed',
  'declined',
  'cancelled_by_shop',
  'cancelled_by_customer',
  'completed',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** A booking in one of these statuses keeps other bookings out of its time. */
export const OCCUPYING_STATUSES: BookingStatus[] = [
  'pending',
  'confirmed',
  'completed',
];

/** A booking in one of these statuses belongs to its day: it was not declined or cancelled. */
export const SCHEDULED_STATUSES: BookingStatus[] = [
  ...OCCUPYING_STATUSES,
  'no_show',
];

/** The statuses that are not final. Only these can be rescheduled. */
export const ACTIVE_STATUSES: BookingStatus[] = ['pending', 'confirmed'];

const NEXT_STATUSES: Record<BookingStatus, BookingStatus[]> = {
  pending: ['confirmed', 'declined', 'cancelled_by_customer'],
  confirmed: [
    'completed',
    'no_show',
    'cancelled_by_shop',
    'cancelled_by_customer',
  ],
  declined: [],
  cancelled_by_shop: [],
  cancelled_by_customer: [],
  completed: [],
  no_show: [],
};

/** A request whose start has passed stays pending, and is shown as Overdue. */
export function isOverdue(
  { status, startAt }: { status: BookingStatus; startAt: string },
  nowMs: number,
): boolean {
  return status === 'pending' && Date.parse(startAt) <= nowMs;
}

/** A pending or confirmed booking is upcoming until it has ended. */
export function isUpcoming(
  { status, endAt }: { status: BookingStatus; endAt: string },
  nowMs: number,
): boolean {
  return isActiveStatus(status) && nowMs < Date.parse(endAt);
}

interface StatusTransition {
  fromStatus: BookingStatus;
  toStatus: BookingStatus;
  startMs: number;
  nowMs: number;
}

export function isTransitionAllowed({
  fromStatus,
  toStatus,
  startMs,
  nowMs,
}: StatusTransition): boolean {
  const recordsAttendance = toStatus === 'completed' || toStatus === 'no_show';
  if (recordsAttendance && nowMs < startMs) return false;
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}

export function requiresReason(toStatus: BookingStatus): boolean {
  return toStatus === 'declined' || toStatus === 'cancelled_by_shop';
}

export function isActiveStatus(status: BookingStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isOccupyingStatus(status: BookingStatus): boolean {
  return OCCUPYING_STATUSES.includes(status);
}
