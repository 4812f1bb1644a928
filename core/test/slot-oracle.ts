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

/** Lists the instants of the shop's grid, whether or not a service fits there. */
export function listGridInstants({ schedule, slotStepMin }, date) {
  const instants = [];
  for (const { openMin, closeMin } of listRanges(schedule, null, date)) {
    for (let minute = openMin; minute < closeMin; minute += slotStepMin) {
      const start = findFirstInstant(schedule.timezone, date, minute);
      if (!start.isSkipped) instants.push(start.instantMs);
    }
  }
  return instants;
}

export function listExpectedSlots(input, date) {
  return listGridInstants(input, date)
    .map((startMs) => {
      const ticks = listTicks(startMs, input.service);
      const seatCounts = input.staffIds
        .filter((staffId) => isWorking(input.schedule, staffId, date, ticks))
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
  const isOff = schedule.daysOff.some(
    (dayOff) =>
      [null, staffId].includes(dayOff.staffId) &&
      dayOff.startDate <= date &&
      dayOff.endDate >= date,
  );
  if (isOff || !fitsOneRange(schedule, null, date, ticks)) return false;
  const followsShopHours = schedule.hours.every(
    (range) => range.staffId !== staffId,
  );
  return followsShopHours || fitsOneRange(schedule, staffId, date, ticks);
}

function fitsOneRange(schedule, staffId, date, ticks) {
  return listRanges(schedule, staffId, date).some(({ openMin, closeMin }) => {
    const open = findFirstInstant(schedule.timezone, date, openMin);
    const close = findFirstInstant(schedule.timezone, date, closeMin);
    return ticks.every(
      (tickMs) => tickMs >= open.instantMs && tickMs < close.instantMs,
    );
  });
}

function countSeats({ bookings, service }, staffId, ticks) {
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

function listRanges(schedule, staffId, date) {
  const weekday = new Date(date).getUTCDay();
  return schedule.hours.filter(
    (range) => range.staffId === staffId && range.weekday === weekday,
  );
}

function isOccupying(booking) {
  return !RELEASED_STATUSES.includes(booking.status);
}
