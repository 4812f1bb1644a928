import {
  findDateHours,
  findDayOff,
  getOccupiedInterval,
  listTimeBlocks,
  listUnacceptedCauses,
  toWallClock,
  type Booking,
} from '@dayline/core';
import type { ShopSchedule } from '@/hooks/data/schedule/schedule';

/** Words the first cause of the conflict of `booking`; undefined if `schedule` gives none. */
export function describeConflictCause(
  schedule: ShopSchedule,
  booking: Booking,
): string | undefined {
  const { staffId, staffName } = booking;
  const startMs = Date.parse(booking.startAt);
  const { date } = toWallClock(startMs, schedule.timezone);
  const [cause] = listUnacceptedCauses(schedule, { ...booking, startMs });

  switch (cause) {
    case 'day_off': {
      const shopDayOff = findDayOff(schedule.daysOff, null, date);
      return shopDayOff
        ? `Shop closed: ${shopDayOff.label || 'day off'}`
        : `${staffName} has the day off`;
    }
    case 'outside_hours': {
      const dateHours =
        findDateHours(schedule.dateHours, staffId, date) ??
        findDateHours(schedule.dateHours, null, date);
      return dateHours
        ? 'Outside the hours for this date'
        : 'Outside working hours';
    }
    case 'time_block': {
      const interval = getOccupiedInterval(startMs, booking);
      const [block] = listTimeBlocks(schedule.timeBlocks, staffId, interval);
      return block?.label ? `Time blocked: ${block.label}` : 'Time blocked';
    }
    case undefined:
      return undefined;
  }
}
