/**
 * The slot rule by brute force, on sets of 5-minute ticks instead of intervals.
 * No code is shared with core/scheduling.
 */
import { findFirstInstant } from './timezone-oracle';

const TICK_MIN = 5;
const RELEASED_STATUSES = [
  'declined',
  'cancelled_by_shop',
  'cancelled_by_customer',
  'no_show',
];

/** Groups the bookings that occupy the same staff member in the same tick. */
export function groupConcurrentBookings(bookings) {
  const groups = new Map();
  for (const booking of bookings.filter(isOccupying)) {
    for (const tickMs of listTicks(booking.startMs, booking)) {
      const groupKey = `${booking.staffId} ${tickMs}`;
      groups.set(groupKey, [...(groups.get(groupKey) ?? []), booking]);
    }
  }
  return [...groups.values()];
}

/** Lists the instants at which the service may start for someone, whether or not it fits there. */
export function listStartInstants({ schedule, slotStepMin, service }, date) {
  const shopRanges = listShopRanges(schedule, date);
  const classTimes = listClassTimes(service, date);
  const instants = [];
  for (let minute = 0; minute < 1440; minute += TICK_MIN) {
    const isStart =
      service.startTimes.length > 0
        ? classTimes.some(({ startMin }) => startMin === minute)
        : isOnGrid(shopRanges, slotStepMin, minute);
    if (!isStart) continue;
    const start = findFirstInstant(schedule.timezone, date, minute);
    if (!start.isSkipped) instants.push(start.instantMs);
  }
  return instants;
}

export function listExpectedSlots(input, date) {
  return listStartInstants(input, date)
    .map((startMs) => {
      const ticks = listTicks(startMs, input.service);
      const seatCounts = input.staffIds
        .filter((staffId) => isWorking(input.schedule, staffId, date, ticks))
        .filter((staffId) => mayTeach(input, staffId, date, startMs))
        .map((staffId) => countSeats(input, staffId, ticks));
      return {
        startAt: new Date(startMs).toISOString(),
        availableSeats: Math.max(0, ...seatCounts),
      };
    })
    .filter((slot) => slot.availableSeats >= input.partySize);
}

export function listTicks(startMs, { durationMin, bufferMin }) {
  return Array.from(
    { length: (durationMin + bufferMin) / TICK_MIN },
    (_, index) => startMs + index * TICK_MIN * 60_000,
  );
}

export function isWorking(schedule, staffId, date, ticks) {
  return listExpectedCauses(schedule, staffId, date, ticks).length === 0;
}

export function listExpectedCauses(schedule, staffId, date, ticks) {
  const isOff = schedule.daysOff.some(
    (dayOff) =>
      [null, staffId].includes(dayOff.staffId) &&
      dayOff.startDate <= date &&
      dayOff.endDate >= date,
  );
  const isInHours = listRangeLimits(schedule, staffId, date).every((ranges) =>
    fitsOneRange(schedule.timezone, ranges, date, ticks),
  );
  const isBlocked = schedule.timeBlocks.some(
    (block) =>
      block.staffId === staffId &&
      ticks.some((tickMs) => tickMs >= block.startMs && tickMs < block.endMs),
  );
  return [
    isOff && 'day_off',
    !isInHours && 'outside_hours',
    isBlocked && 'time_block',
  ].filter(Boolean);
}

/** Lists each set of ranges that limits when `staffId` works on `date`. */
function listRangeLimits(schedule, staffId, date) {
  const shopRanges = listShopRanges(schedule, date);
  const ownRow = findDateRow(schedule, staffId, date);
  if (ownRow) return [shopRanges, ownRow.ranges];

  const workingStaffIds = findDateRow(schedule, null, date)?.workingStaffIds;
  if (workingStaffIds?.includes(staffId)) return [shopRanges];

  const limits = [shopRanges];
  if (workingStaffIds) limits.push(listWeeklyRanges(schedule, null, date));
  if (schedule.hours.some((range) => range.staffId === staffId)) {
    limits.push(listWeeklyRanges(schedule, staffId, date));
  }
  return limits;
}

function fitsOneRange(timezone, ranges, date, ticks) {
  return ranges.some(({ openMin, closeMin }) => {
    const open = findFirstInstant(timezone, date, openMin);
    const close = findFirstInstant(timezone, date, closeMin);
    return ticks.every(
      (tickMs) => tickMs >= open.instantMs && tickMs < close.instantMs,
    );
  });
}

function isOnGrid(ranges, slotStepMin, minute) {
  return ranges.some(
    ({ openMin, closeMin }) =>
      minute >= openMin &&
      minute < closeMin &&
      (minute - openMin) % slotStepMin === 0,
  );
}

function listClassTimes({ startTimes }, date) {
  const weekday = new Date(date).getUTCDay();
  return startTimes.filter((time) => time.weekday === weekday);
}

function mayTeach({ schedule, service, bookings }, staffId, date, startMs) {
  if (service.startTimes.length === 0) return true;
  const isTeacher = listClassTimes(service, date).some((time) => {
    const start = findFirstInstant(schedule.timezone, date, time.startMin);
    return (
      time.staffId === staffId &&
      !start.isSkipped &&
      start.instantMs === startMs
    );
  });
  return (
    isTeacher ||
    bookings.some(
      (booking) =>
        isOccupying(booking) &&
        booking.staffId === staffId &&
        booking.serviceId === service.id &&
        booking.startMs === startMs,
    )
  );
}

export function countSeats({ bookings, service }, staffId, ticks) {
  const overlapping = bookings
    .filter((booking) => booking.staffId === staffId && isOccupying(booking))
    .filter((booking) =>
      listTicks(booking.startMs, booking).some((tick) => ticks.includes(tick)),
    );
  if (overlapping.some((booking) => booking.serviceId !== service.id)) return 0;
  return service.capacity - sumPartySizes(overlapping);
}

export function sumPartySizes(bookings) {
  return bookings.reduce((sum, booking) => sum + booking.partySize, 0);
}

function listShopRanges(schedule, date) {
  return (
    findDateRow(schedule, null, date)?.ranges ??
    listWeeklyRanges(schedule, null, date)
  );
}

function findDateRow(schedule, staffId, date) {
  return schedule.dateHours.find(
    (row) => row.staffId === staffId && row.date === date,
  );
}

function listWeeklyRanges(schedule, staffId, date) {
  const weekday = new Date(date).getUTCDay();
  return schedule.hours.filter(
    (range) => range.staffId === staffId && range.weekday === weekday,
  );
}

function isOccupying(booking) {
  return !RELEASED_STATUSES.includes(booking.status);
}
