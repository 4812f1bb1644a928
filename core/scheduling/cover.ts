/**
 * Cover for an absence. A booking keeps its time, so the grid, `startTimes` and
 * the booking window do not apply; the colleague's hours and seats do.
 */
import { ApiError } from '../errors';
import type { Booking } from '../schemas/booking';
import type {
  Assignment,
  FreeColleague,
} from '../schemas/calendar/reassignment';
import { isWithinAnyInterval, overlapsInterval } from '../time/interval';
import { getDayInterval, resolveZonedDayAt } from '../time/timezone';
import {
  chooseFreeStaff,
  countFreeSeats,
  getOccupiedInterval,
  listOccupancies,
  type Occupancy,
  type ScheduledBooking,
} from './capacity';
import { listBookableStaff } from './staff-choice';
import { getWorkingIntervals, type Schedule } from './working-hours';

export interface CoverRuleInput {
  schedule: Schedule;
  services: { id: string; capacity: number; staffIds: string[] }[];
  staff: { id: string; active: boolean }[];
  /** At least every booking on the dates in question, apart from those to cover. */
  bookings: ScheduledBooking[];
}

/** One booking, or the attendees of one class, and who could take all of it. */
export interface CoverGroup {
  bookings: Booking[];
  colleagues: FreeColleague[];
}

export interface GroupChoice {
  group: CoverGroup;
  /** Null leaves the group with its staff member. */
  staffId: string | null;
}

export interface StaffChange {
  before: Booking;
  after: Booking;
}

/** A group as the one booking that it would be for `staffId`. */
interface Placement extends Occupancy, FreeColleague {}

/** Groups `bookings` in their order, and finds each group's free colleagues. */
export function listCoverGroups(
  input: CoverRuleInput,
  bookings: Booking[],
): CoverGroup[] {
  const bookingsByKey = new Map<string, Booking[]>();
  for (const booking of bookings) {
    const key = getGroupKey(booking);
    bookingsByKey.set(key, [...(bookingsByKey.get(key) ?? []), booking]);
  }
  const occupancies = listOccupancies(input.bookings);
  return [...bookingsByKey.values()].map((bookings) => ({
    bookings,
    colleagues: listFreeColleagues(input, occupancies, toOccupancy(bookings)),
  }));
}

/** Lists the ids of the colleagues who can take `group` beside the other groups of `choices`. */
export function listCoverOptions(
  group: CoverGroup,
  choices: GroupChoice[],
): string[] {
  const otherChoices = choices.filter((choice) => choice.group !== group);
  return listPlacements(group, otherChoices.flatMap(toPlacements)).map(
    ({ staffId }) => staffId,
  );
}

/** Proposes a colleague for each of `groups`, which are ordered by start. */
export function proposeCover(
  input: CoverRuleInput,
  groups: CoverGroup[],
): Assignment[] {
  const occupancies = listOccupancies(input.bookings);
  const placementByGroup = new Map<CoverGroup, Placement>();
  const undecided = new Map(
    groups.map((group) => [group, toOccupancy(group.bookings)]),
  );
  while (undecided.size > 0) {
    const placements = [...placementByGroup.values()];
    const { group, options } = findMostConstrained(undecided, placements);
    const placement = choosePlacement(input, options, [
      ...occupancies,
      ...placements,
    ]);
    if (placement) placementByGroup.set(group, placement);
    undecided.delete(group);
  }
  return toAssignments(
    groups.map((group) => ({
      group,
      staffId: placementByGroup.get(group)?.staffId ?? null,
    })),
  );
}

export function toAssignments(choices: GroupChoice[]): Assignment[] {
  return choices.flatMap(({ group, staffId }) =>
    group.bookings.map(({ id }) => ({ bookingId: id, staffId })),
  );
}

/** Throws unless all of `changes` can be applied together. They may split a class, which a proposal never does. */
export function requireValidCover(
  input: CoverRuleInput,
  changes: StaffChange[],
): void {
  for (const staffId of new Set(changes.map(({ after }) => after.staffId))) {
    const bookings = changes
      .filter(({ after }) => after.staffId === staffId)
      .map(({ before }) => before);
    const placements: Placement[] = [];
    for (const group of listCoverGroups(input, bookings)) {
      const placement = listPlacements(group, placements).find(
        (option) => option.staffId === staffId,
      );
      if (!placement) {
        const bookingIds = group.bookings.map(({ id }) => id).join(', ');
        throw new ApiError(
          'slot_taken',
          `staffId ${staffId} cannot take bookingId ${bookingIds}`,
        );
      }
      placements.push(placement);
    }
  }
}

/** Equal for the attendees of one class. */
function getGroupKey({ staffId, serviceId, startAt }: Booking): string {
  return `${staffId} ${serviceId} ${startAt}`;
}

/** Merges the attendees of a class, which lasts as long as the longest of them. */
function toOccupancy(bookings: Booking[]): Occupancy {
  const partySize = bookings.reduce((sum, next) => sum + next.partySize, 0);
  return bookings
    .map((booking) => {
      const startMs = Date.parse(booking.startAt);
      return {
        ...getOccupiedInterval(startMs, booking),
        booking: { ...booking, startMs, partySize },
      };
    })
    .reduce((longest, next) => (next.endMs > longest.endMs ? next : longest));
}

function listFreeColleagues(
  { schedule, services, staff }: CoverRuleInput,
  occupancies: Occupancy[],
  candidate: Occupancy,
): FreeColleague[] {
  const { booking } = candidate;
  const service = services.find(({ id }) => id === booking.serviceId);
  if (!service) return [];
  const day = resolveZonedDayAt(candidate.startMs, schedule.timezone);
  const overlapping = occupancies.filter((occupancy) =>
    overlapsInterval(occupancy, candidate),
  );
  // A deactivated service takes no new bookings, but those that it has are still performed.
  return listBookableStaff({ ...service, active: true }, staff)
    .filter(({ id }) => id !== booking.staffId)
    .filter(({ id }) =>
      isWithinAnyInterval(candidate, getWorkingIntervals(schedule, id, day)),
    )
    .map(({ id }) => ({
      staffId: id,
      availableSeats: countFreeSeats(
        service,
        filterByStaff(overlapping, id),
        candidate,
      ),
    }))
    .filter(({ availableSeats }) => availableSeats >= booking.partySize);
}

function toPlacements({ group, staffId }: GroupChoice): Placement[] {
  return listPlacements(group, []).filter(
    (placement) => placement.staffId === staffId,
  );
}

/** Lists the placements of `group` that fit beside `otherPlacements`. */
function listPlacements(
  group: CoverGroup,
  otherPlacements: Placement[],
): Placement[] {
  const occupancy = toOccupancy(group.bookings);
  const overlapping = otherPlacements.filter((other) =>
    overlapsInterval(other, occupancy),
  );
  return group.colleagues
    .map((colleague) => ({
      ...occupancy,
      ...colleague,
      booking: { ...occupancy.booking, staffId: colleague.staffId },
    }))
    .filter((placement) =>
      hasSeatsForAll([
        ...filterByStaff(overlapping, placement.staffId),
        placement,
      ]),
    );
}

/** Counts seats as if one person's `placements` were booked by start, so that the order of choosing them does not matter. */
function hasSeatsForAll(placements: Placement[]): boolean {
  return placements.every((placement) => {
    const { booking, availableSeats, startMs } = placement;
    const earlierPlacements = placements.filter(
      (other) => other !== placement && other.startMs <= startMs,
    );
    const service = { id: booking.serviceId, capacity: availableSeats };
    const freeSeats = countFreeSeats(service, earlierPlacements, placement);
    return freeSeats >= booking.partySize;
  });
}

/** Of the groups that overlap the earliest one, the one with the fewest options chooses first, so that no other takes its only colleague. */
function findMostConstrained(
  occupancyByGroup: Map<CoverGroup, Occupancy>,
  placements: Placement[],
): { group: CoverGroup; options: Placement[] } {
  const [earliest] = occupancyByGroup.values();
  return [...occupancyByGroup]
    .filter(
      ([, occupancy]) => earliest && overlapsInterval(occupancy, earliest),
    )
    .map(([group]) => ({ group, options: listPlacements(group, placements) }))
    .reduce((fewest, next) =>
      next.options.length < fewest.options.length ? next : fewest,
    );
}

/** Chooses among the `options` of one group as a booking with Anyone does. */
function choosePlacement(
  { schedule }: CoverRuleInput,
  options: Placement[],
  occupancies: Occupancy[],
): Placement | undefined {
  const [candidate] = options;
  if (!candidate) return undefined;
  const date = getDayInterval(
    resolveZonedDayAt(candidate.startMs, schedule.timezone),
  );
  const dayOccupancies = occupancies.filter((occupancy) =>
    overlapsInterval(occupancy, date),
  );
  const { serviceId, partySize } = candidate.booking;
  const chosenStaffId = chooseFreeStaff(
    // Each option is known to have the seats.
    { service: { id: serviceId, capacity: Infinity }, partySize },
    options.map(({ staffId }) => ({
      staffId,
      occupancies: filterByStaff(dayOccupancies, staffId),
    })),
    candidate,
  );
  return options.find(({ staffId }) => staffId === chosenStaffId);
}

function filterByStaff<Item extends Occupancy>(
  occupancies: Item[],
  staffId: string,
): Item[] {
  return occupancies.filter(({ booking }) => booking.staffId === staffId);
}
