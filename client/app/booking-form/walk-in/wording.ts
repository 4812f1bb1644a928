import { listTimeBlocks, type Booking, type Formatter } from '@dayline/core';
import type { ShopSchedule } from '@/hooks/data/schedule/schedule';
import { getPlacedInterval, type Placement } from '../placement/placement';
import { listOverlaps } from '../placement/refusal';
import {
  listFreeStaff,
  type ServiceAvailability,
  type StaffAvailability,
} from './availability';

const NO_STAFF_LABEL_BY_OPENING: Record<
  ServiceAvailability['opening'],
  string
> = {
  open: 'Nobody is free',
  closes_earlier: 'Runs past closing',
  closed: 'Shop is closed',
};

/** "Theo is free", "3 people are free", "Free at 11:15 AM", or why nobody is */
export function describeServiceAvailability(
  availability: ServiceAvailability,
  formatter: Formatter,
): string {
  const [freeMember, ...others] = listFreeStaff(availability);
  if (freeMember) {
    return others.length === 0
      ? `${freeMember.displayName} is free`
      : `${others.length + 1} people are free`;
  }
  const [soonest] = availability.staff;
  return soonest?.state === 'free_later'
    ? describeLaterStart(soonest.placement, formatter)
    : NO_STAFF_LABEL_BY_OPENING[availability.opening];
}

/** "Free", "Free at 11:15 AM" or "Lunch until 1:00 PM" */
export function describeStaffAvailability(
  { state, placement }: StaffAvailability,
  schedule: ShopSchedule,
  formatter: Formatter,
): string {
  switch (state) {
    case 'free':
      return 'Free';
    case 'free_later':
      return describeLaterStart(placement, formatter);
    case 'away':
      return describeAbsence(placement, schedule, formatter);
    case 'busy':
      return 'No gap long enough';
    case 'day_off':
      return 'Day off';
  }
}

/** Words which of `bookings` keeps `placement` from starting, or returns null if none does. */
export function describeObstacle(
  placement: Placement,
  bookings: Booking[],
  formatter: Formatter,
): string | null {
  const [obstacle] = listOverlaps(placement, bookings);
  if (!obstacle) return null;
  const startMs = Date.parse(placement.startAt);
  if (startMs < Date.parse(obstacle.startAt)) {
    return `This doesn't fit before their ${formatter.formatTime(obstacle.startAt)} booking.`;
  }
  if (startMs >= Date.parse(obstacle.endAt)) {
    return 'Their clean-up time is still running.';
  }
  return obstacle.status === 'completed'
    ? 'They finished early, but a completed booking keeps its time.'
    : "They're with another customer now.";
}

/** "Skin fade started with Theo" or "Skin fade booked for 11:15 AM with Theo" */
export function describeSavedWalkIn(
  { serviceName, staffName, startAt }: Booking,
  nowMs: number,
  formatter: Formatter,
): string {
  return Date.parse(startAt) > nowMs
    ? `${serviceName} booked for ${formatter.formatTime(startAt)} with ${staffName}`
    : `${serviceName} started with ${staffName}`;
}

function describeLaterStart(
  { startAt }: Placement,
  formatter: Formatter,
): string {
  return `Free at ${formatter.formatTime(startAt)}`;
}

function describeAbsence(
  placement: Placement,
  { timeBlocks }: ShopSchedule,
  formatter: Formatter,
): string {
  const interval = getPlacedInterval(placement);
  const [block] = listTimeBlocks(
    timeBlocks,
    placement.staffMember.id,
    interval,
  );
  if (!block) return 'Outside hours';
  const label = block.label || 'Blocked';
  return block.startMs > interval.startMs
    ? `${label} at ${formatter.formatTime(block.startAt)}`
    : `${label} until ${formatter.formatTime(block.endAt)}`;
}
