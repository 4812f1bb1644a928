/** Tells who can start a service at once, and when the others can. */
import {
  countFreeSeats,
  getBookingTerms,
  getOccupiedInterval,
  getWorkingIntervals,
  hasDayOff,
  isWithinAnyInterval,
  resolveZonedDay,
  toTimestamp,
  toWallClock,
  type Interval,
  type StaffDay,
  type StaffMember,
} from '@dayline/core';
import {
  findAssignee,
  getOpenIntervals,
  getPlacedInterval,
  toOccupancies,
  type PartyTerms,
  type Placement,
  type PlacementRules,
  type TimedTerms,
} from '../placement/placement';
import type { BookableService } from '../use-catalog';

/**
 * In the order of the staff tiles. `away` and `day_off` can start at once after
 * a warning. A booking is in the way of `free_later`, and of `busy` all day.
 */
const STATES = ['free', 'free_later', 'away', 'busy', 'day_off'] as const;

export interface StaffAvailability {
  state: (typeof STATES)[number];
  /** Starts at once, except for `free_later`. */
  placement: Placement;
}

export interface ServiceAvailability extends TimedTerms {
  service: BookableService;
  /** Whether the shop is open when the service would start, and until it would end. */
  opening: 'open' | 'closes_earlier' | 'closed';
  /** Those who can take it soonest come first. */
  staff: StaffAvailability[];
}

interface WorkDay extends StaffDay {
  isDayOff: boolean;
}

export function listServiceAvailability(
  services: BookableService[],
  startAt: string,
  rules: PlacementRules,
): ServiceAvailability[] {
  // This runs on each keystroke in the name field, so the services share each person's day.
  const workDayByStaffId = new Map<string, WorkDay>();

  function getWorkDay({ id }: StaffMember): WorkDay {
    const workDay =
      workDayByStaffId.get(id) ?? createWorkDay(id, startAt, rules);
    workDayByStaffId.set(id, workDay);
    return workDay;
  }

  const openIntervals = getOpenIntervals(rules.schedule, startAt);
  return services.map((service) => {
    const terms: PartyTerms = { ...getBookingTerms(service, 1), partySize: 1 };
    const timedTerms = { service, terms, startAt };
    const staff = service.staff.map((staffMember) =>
      getStaffAvailability(
        { ...timedTerms, staffMember },
        getWorkDay(staffMember),
      ),
    );
    return {
      ...timedTerms,
      opening: getOpening(timedTerms, openIntervals),
      staff: staff.sort(compareAvailability),
    };
  });
}

/** Finds the entry of `selectedStaffId` if they can be booked, or else that of the default person. */
export function findStaffAvailability(
  availability: ServiceAvailability,
  selectedStaffId: string | undefined,
  rules: PlacementRules,
): StaffAvailability | undefined {
  function findBookable(
    staffId: string | undefined,
  ): StaffAvailability | undefined {
    return availability.staff.find(
      ({ state, placement }) =>
        state !== 'busy' && placement.staffMember.id === staffId,
    );
  }

  return (
    findBookable(selectedStaffId) ??
    findBookable(findDefaultStaffId(availability, rules))
  );
}

/** Finds whom the slot rule picks among the free, or else the first person with no day off who can be booked. */
function findDefaultStaffId(
  availability: ServiceAvailability,
  rules: PlacementRules,
): string | undefined {
  const freeStaff = listFreeStaff(availability);
  if (freeStaff.length > 0) {
    return findAssignee(availability, freeStaff, rules)?.id;
  }
  return availability.staff.find(
    ({ state }) => state === 'free_later' || state === 'away',
  )?.placement.staffMember.id;
}

export function listFreeStaff({ staff }: ServiceAvailability): StaffMember[] {
  return staff
    .filter(({ state }) => state === 'free')
    .map(({ placement }) => placement.staffMember);
}

function getOpening(
  timedTerms: TimedTerms,
  openIntervals: Interval[],
): ServiceAvailability['opening'] {
  const { startMs, endMs } = getPlacedInterval(timedTerms);
  const openInterval = openIntervals.find(
    (interval) => interval.startMs <= startMs && startMs < interval.endMs,
  );
  if (!openInterval) return 'closed';
  return endMs <= openInterval.endMs ? 'open' : 'closes_earlier';
}

function createWorkDay(
  staffId: string,
  startAt: string,
  { schedule, bookings }: PlacementRules,
): WorkDay {
  const { date } = toWallClock(Date.parse(startAt), schedule.timezone);
  const day = resolveZonedDay(date, schedule.timezone);
  return {
    staffId,
    isDayOff: hasDayOff(schedule, staffId, date),
    workingIntervals: getWorkingIntervals(schedule, staffId, day),
    occupancies: toOccupancies(
      bookings.filter((booking) => booking.staffId === staffId),
    ),
  };
}

function getStaffAvailability(
  placement: Placement,
  workDay: WorkDay,
): StaffAvailability {
  const interval = getPlacedInterval(placement);
  if (countFreeSeats(placement.service, workDay.occupancies, interval) < 1) {
    const startAt = findLaterStart(placement, workDay);
    return startAt
      ? { state: 'free_later', placement: { ...placement, startAt } }
      : { state: 'busy', placement };
  }
  if (workDay.isDayOff) return { state: 'day_off', placement };
  const isWorking = isWithinAnyInterval(interval, workDay.workingIntervals);
  return { state: isWorking ? 'free' : 'away', placement };
}

/** Finds the first free working time that is long enough. It begins where a booking ends or work resumes. */
function findLaterStart(
  { service, terms, startAt }: Placement,
  { occupancies, workingIntervals }: StaffDay,
): string | undefined {
  const earliestMs = Date.parse(startAt);
  const interval = [
    ...occupancies.map(({ endMs }) => endMs),
    ...workingIntervals.map(({ startMs }) => startMs),
  ]
    .filter((startMs) => startMs > earliestMs)
    .sort((first, second) => first - second)
    .map((startMs) => getOccupiedInterval(startMs, terms))
    .find(
      (candidate) =>
        isWithinAnyInterval(candidate, workingIntervals) &&
        countFreeSeats(service, occupancies, candidate) >= 1,
    );
  return interval && toTimestamp(interval.startMs);
}

function compareAvailability(
  first: StaffAvailability,
  second: StaffAvailability,
): number {
  return (
    STATES.indexOf(first.state) - STATES.indexOf(second.state) ||
    Date.parse(first.placement.startAt) - Date.parse(second.placement.startAt)
  );
}
