import type { SlotDay } from '../schemas/calendar/slot';
import { listSlots, type SlotRange, type SlotRuleInput } from './slots';

/** Does `listSlots`, and for a service with `startTimes` also sets `hasClass`. */
export function listSlotDays(
  input: SlotRuleInput,
  range: SlotRange,
): SlotDay[] {
  const { schedule, service, bookings } = input;
  const days = listSlots(input, range);
  if (service.startTimes.length === 0) return days;

  // A class under a time block counts, since customers must not be able to tell a block from bookings.
  const unlimitedDays = listSlots(
    {
      ...input,
      schedule: { ...schedule, timeBlocks: [] },
      service: { ...service, capacity: Infinity },
      bookings: bookings.filter(({ serviceId }) => serviceId === service.id),
    },
    range,
  );
  const classDates = unlimitedDays
    .filter(({ slots }) => slots.length > 0)
    .map(({ date }) => date);
  return days.map((day) => ({
    ...day,
    hasClass: classDates.includes(day.date),
  }));
}
