/** The part of the slot rule that prevents double-booking. It reads no hours and no grid. */
import { isOccupyingStatus, type BookingStatus } from '../booking-status';
import { INTEGER_BOUNDS } from '../limits';
import { MS_PER_MINUTE } from '../time/calendar-date';
import { overlapsInterval, type Interval } from '../time/interval';

/** The longest time that a booking can occupy, so one that starts this long before an instant cannot reach it. */
export const MAX_OCCUPIED_MS =
  (INTEGER_BOUNDS.durationMin.max + INTEGER_BOUNDS.bufferMin.max) *
  MS_PER_MINUTE;

export interface ScheduledBooking {
  staffId: string;
  serviceId: string;
  status: BookingStatus;
  startMs: number;
  durationMin: number;
  bufferMin: number;
  partySize: number;
}

/** The time that a booking takes from its staff member, buffer included. */
export interface Occupancy extends Interval {
  booking: ScheduledBooking;
}

export interface StaffOccupancies {
  staffId: string;
  /** Those of one date. */
  occupancies: Occupancy[];
}

interface SeatRequest {
  service: { id: string; capacity: number };
  partySize: number;
}

export function getOccupiedInterval(
  startMs: number,
  { durationMin, bufferMin }: { durationMin: number; bufferMin: number },
): Interval {
  return {
    startMs,
    endMs: startMs + (durationMin + bufferMin) * MS_PER_MINUTE,
  };
}

export function listOccupancies(bookings: ScheduledBooking[]): Occupancy[] {
  return bookings
    .filter((booking) => isOccupyingStatus(booking.status))
    .map((booking) => {
      const { startMs, endMs } = getOccupiedInterval(booking.startMs, booking);
      return { startMs, endMs, booking };
    });
}

export function countFreeSeats(
  service: SeatRequest['service'],
  occupancies: Occupancy[],
  candidate: Interval,
): number {
  let freeSeats = service.capacity;
  for (const occupancy of occupancies) {
    if (!overlapsInterval(occupancy, candidate)) continue;
    if (occupancy.booking.serviceId !== service.id) return 0;
    freeSeats -= occupancy.booking.partySize;
  }
  return freeSeats;
}

/**
 * Returns the id of the member of `staff` who takes `candidate`, or null when none
 * has the seats. Someone who already holds the service at that start comes first,
 * so that a class stays together; then the person with the fewest booked minutes.
 */
export function chooseFreeStaff(
  { service, partySize }: SeatRequest,
  staff: StaffOccupancies[],
  candidate: Interval,
): string | null {
  const freeStaff = staff
    .filter(
      ({ occupancies }) =>
        countFreeSeats(service, occupancies, candidate) >= partySize,
    )
    .map(({ staffId, occupancies }) => ({
      staffId,
      occupancies,
      bookedMin: sumBookedMinutes(occupancies),
    }))
    .sort((first, second) => first.bookedMin - second.bookedMin);
  const memberWithSameStart = freeStaff.find(({ occupancies }) =>
    holdsServiceAt(occupancies, service.id, candidate.startMs),
  );
  return (memberWithSameStart ?? freeStaff[0])?.staffId ?? null;
}

export function holdsServiceAt(
  occupancies: Occupancy[],
  serviceId: string,
  startMs: number,
): boolean {
  return occupancies.some(
    (occupancy) =>
      occupancy.startMs === startMs &&
      occupancy.booking.serviceId === serviceId,
  );
}

/** Attendees who share a start count once, with their longest duration. */
function sumBookedMinutes(occupancies: Occupancy[]): number {
  const durationByStart = new Map<number, number>();
  for (const { startMs, booking } of occupancies) {
    const longestMin = durationByStart.get(startMs) ?? 0;
    durationByStart.set(startMs, Math.max(longestMin, booking.durationMin));
  }
  return [...durationByStart.values()].reduce((sum, next) => sum + next, 0);
}
