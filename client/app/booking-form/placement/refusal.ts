import {
  countFreeSeats,
  formatCount,
  getCustomerLabel,
  overlapsInterval,
  type Booking,
  type Formatter,
} from '@dayline/core';
import { getPlacedInterval, toOccupancies, type Placement } from './placement';

/** Words why no override allows `placement` beside `bookings`, or returns null if one does. */
export function describeRefusal(
  placement: Placement,
  bookings: Booking[],
  formatter: Formatter,
): string | null {
  const { service, terms, staffMember } = placement;
  if (!service.active) return describeUnavailableService(service.name);
  if (!staffMember.active) {
    return `${staffMember.displayName} isn't taking bookings.`;
  }
  if (!service.staffIds.includes(staffMember.id)) {
    return `${staffMember.displayName} doesn't perform ${service.name}.`;
  }

  const overlaps = listOverlaps(placement, bookings);
  const seatCount = countFreeSeats(
    service,
    toOccupancies(overlaps),
    getPlacedInterval(placement),
  );
  if (seatCount >= terms.partySize) return null;

  const obstacle = overlaps.find(
    ({ serviceId }) => serviceId !== service.id || service.capacity === 1,
  );
  if (obstacle) return describeOverlap(placement, obstacle, formatter);
  return seatCount > 0
    ? `${service.name} has only ${formatCount(seatCount, 'seat')} left at that time.`
    : `${service.name} is full at that time.`;
}

export function describeUnavailableService(serviceName: string): string {
  return `${serviceName} is no longer available. Use Reschedule to choose another service.`;
}

/** Lists the bookings whose time, buffer included, `placement` would share. */
export function listOverlaps(
  placement: Placement,
  bookings: Booking[],
): Booking[] {
  const interval = getPlacedInterval(placement);
  return bookings.filter(
    (booking) =>
      booking.staffId === placement.staffMember.id &&
      toOccupancies([booking]).some((occupancy) =>
        overlapsInterval(occupancy, interval),
      ),
  );
}

function describeOverlap(
  placement: Placement,
  obstacle: Booking,
  formatter: Formatter,
): string {
  const time = formatter.formatTime(obstacle.startAt);
  const subject = obstacle.customerName
    ? `${getCustomerLabel(obstacle)}'s ${time} booking`
    : `the ${time} booking`;
  const { startMs, endMs } = getPlacedInterval({
    ...placement,
    terms: { ...placement.terms, bufferMin: 0 },
  });
  if (startMs >= Date.parse(obstacle.endAt)) {
    return `That overlaps the clean-up time after ${subject}.`;
  }
  return endMs <= Date.parse(obstacle.startAt)
    ? `Its clean-up time would overlap ${subject}.`
    : `That overlaps ${subject}.`;
}
