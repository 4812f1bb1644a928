/** Tells who can start a service at once. */
import {
  getBookingTerms,
  listConflictCauses,
  listTimeBlocks,
  toTimestamp,
  type Booking,
  type Formatter,
} from '@dayline/core';
import type { ShopSchedule } from '@/hooks/data/schedule';
import {
  findAssignee,
  getPlacedInterval,
  toOccupancies,
  type PartyTerms,
  type Placement,
  type PlacementRules,
} from '../placement/placement';
import { describeRefusal, listOverlaps } from '../placement/refusal';
import type { BookableService } from '../use-catalog';

export interface StaffAvailability {
  placement: Placement;
  /** `away` and `day_off` can be booked after a warning; `busy` cannot. */
  state: 'free' | 'away' | 'day_off' | 'busy';
  /** "Free", "Lunch" or "Busy until 11:15 AM" */
  label: string;
}

export interface ServiceAvailability {
  service: BookableService;
  terms: PartyTerms;
  /** Those who can take it soonest come first. */
  staff: StaffAvailability[];
  /** Whom the slot rule picks, leaving out anyone with a day off. */
  defaultStaffId: string | undefined;
}

const STATE_ORDER: StaffAvailability['state'][] = [
  'free',
  'away',
  'busy',
  'day_off',
];

export function getServiceAvailability(
  service: BookableService,
  startAt: string,
  rules: PlacementRules,
  formatter: Formatter,
): ServiceAvailability {
  const terms = { ...getBookingTerms(service, 1), partySize: 1 };
  const timedTerms = { service, terms, startAt };
  const staff = service.staff
    .map((staffMember) =>
      getStaffAvailability({ ...timedTerms, staffMember }, rules, formatter),
    )
    .sort(
      (first, second) =>
        STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state),
    );
  const presentStaff = staff
    .filter(({ state }) => state !== 'day_off')
    .map(({ placement }) => placement.staffMember);
  const defaultStaffId = findAssignee(timedTerms, presentStaff, rules)?.id;
  return { service, terms, staff, defaultStaffId };
}

/** "Theo is free", "3 people are free" or "Nobody is free" */
export function describeFreeStaff({ staff }: ServiceAvailability): string {
  const [first, ...others] = staff.filter(({ state }) => state === 'free');
  if (!first) return 'Nobody is free';
  return others.length === 0
    ? `${first.placement.staffMember.displayName} is free`
    : `${others.length + 1} people are free`;
}

function getStaffAvailability(
  placement: Placement,
  { schedule, bookings }: PlacementRules,
  formatter: Formatter,
): StaffAvailability {
  if (describeRefusal(placement, bookings, formatter)) {
    const label = describeBusyTime(placement, bookings, formatter);
    return { placement, state: 'busy', label };
  }
  const [cause] = listConflictCauses(
    schedule,
    placement.staffMember.id,
    getPlacedInterval(placement),
  );
  if (!cause) return { placement, state: 'free', label: 'Free' };
  switch (cause) {
    case 'day_off':
      return { placement, state: 'day_off', label: 'Day off' };
    case 'outside_hours':
      return { placement, state: 'away', label: 'Outside hours' };
    case 'time_block': {
      const label = describeTimeBlock(placement, schedule, formatter);
      return { placement, state: 'away', label };
    }
  }
}

/** Gives the end of the bookings that run back to back from now, or else the start of the one that leaves too little time. */
function describeBusyTime(
  placement: Placement,
  bookings: Booking[],
  formatter: Formatter,
): string {
  const nowMs = Date.parse(placement.startAt);
  const [firstOverlap] = listOverlaps(placement, bookings);
  if (firstOverlap && Date.parse(firstOverlap.startAt) > nowMs) {
    return `Booked at ${formatter.formatTime(firstOverlap.startAt)}`;
  }
  const ownBookings = bookings.filter(
    ({ staffId }) => staffId === placement.staffMember.id,
  );
  let freeMs = nowMs;
  for (const { startMs, endMs } of toOccupancies(ownBookings)) {
    if (startMs <= freeMs) freeMs = Math.max(freeMs, endMs);
  }
  return `Busy until ${formatter.formatTime(toTimestamp(freeMs))}`;
}

function describeTimeBlock(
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
  if (!block) return 'Blocked';
  const label = block.label || 'Blocked';
  return block.startMs > interval.startMs
    ? `${label} at ${formatter.formatTime(block.startAt)}`
    : `${label} until ${formatter.formatTime(block.endAt)}`;
}
