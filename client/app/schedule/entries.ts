import {
  getCustomerLabel,
  getOccupiedInterval,
  isActiveStatus,
  isOccupyingStatus,
  type Booking,
  type Interval,
  type Service,
} from '@dayline/core';

export interface Seats {
  bookedCount: number;
  capacity: number;
}

/** One booking, or all the bookings that share a class's start. */
export interface ScheduleEntry extends Interval {
  /** For a class, the booking whose status represents the class. */
  booking: Booking;
  /** Null unless the entry is a class. */
  seats: Seats | null;
  /** Equal to `endMs` when no buffer follows. */
  bufferEndMs: number;
  /** Set on the date after its start, for an entry that runs past midnight. */
  isContinuation?: boolean;
}

/** Groups `bookings` into entries, and keeps their order. */
export function listEntries(
  bookings: Booking[],
  services: Service[],
): ScheduleEntry[] {
  return bookings.flatMap((booking) => {
    const capacity = getCapacity(services, booking.serviceId);
    if (capacity === 1) return [createEntry(booking, null)];

    const attendees = listAttendees(bookings, booking);
    if (booking !== attendees[0]) return [];
    const representative =
      attendees.find(({ status }) => status === 'confirmed') ??
      attendees.find(({ status }) => status === 'pending') ??
      attendees.find(({ status }) => status === 'completed') ??
      booking;
    return [createEntry(representative, countSeats(attendees, capacity))];
  });
}

/** A deleted service is missing from `services`, and counts as capacity 1. */
export function getCapacity(services: Service[], serviceId: string): number {
  return services.find(({ id }) => id === serviceId)?.capacity ?? 1;
}

export function listAttendees(
  bookings: Booking[],
  classKey: Pick<Booking, 'serviceId' | 'staffId' | 'startAt'>,
): Booking[] {
  return bookings.filter(
    ({ serviceId, staffId, startAt }) =>
      serviceId === classKey.serviceId &&
      staffId === classKey.staffId &&
      startAt === classKey.startAt,
  );
}

/** A no-show's seats can be booked again, so they are not counted. */
export function countSeats(attendees: Booking[], capacity: number): Seats {
  const bookedCount = attendees
    .filter(({ status }) => isOccupyingStatus(status))
    .reduce((sum, { partySize }) => sum + partySize, 0);
  return { bookedCount, capacity };
}

export function formatSeats({ bookedCount, capacity }: Seats): string {
  return `${bookedCount} of ${capacity} booked`;
}

export function getEntryTitle({ booking, seats }: ScheduleEntry): string {
  return seats ? booking.serviceName : getCustomerLabel(booking);
}

/** Finds the next active entry to start or, after the last start, one in progress. */
export function findNextEntry(
  entries: ScheduleEntry[],
  nowMs: number,
): ScheduleEntry | undefined {
  const activeEntries = entries.filter(({ booking }) =>
    isActiveStatus(booking.status),
  );
  return (
    activeEntries.find(({ startMs }) => startMs > nowMs) ??
    activeEntries.find(({ endMs }) => endMs > nowMs)
  );
}

function createEntry(booking: Booking, seats: Seats | null): ScheduleEntry {
  const startMs = Date.parse(booking.startAt);
  const endMs = Date.parse(booking.endAt);
  const bufferEndMs = isOccupyingStatus(booking.status)
    ? getOccupiedInterval(startMs, booking).endMs
    : endMs;
  return { booking, seats, startMs, endMs, bufferEndMs };
}
