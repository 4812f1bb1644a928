import type { Slot } from '../schemas/calendar/slot';
import { MINUTES_PER_HOUR } from '../time/calendar-date';
import { resolveZonedDay, toInstantMs } from '../time/timezone';

const DAY_PERIODS = [
  { title: 'Morning', startHour: 0, endHour: 12 },
  { title: 'Afternoon', startHour: 12, endHour: 17 },
  { title: 'Evening', startHour: 17, endHour: 24 },
];

interface SlotGroup {
  title: string;
  slots: Slot[];
}

/** Groups the slots of `date` by the wall clock of `timezone`, and omits empty groups. */
export function groupSlots(
  slots: Slot[],
  date: string,
  timezone: string,
): SlotGroup[] {
  const day = resolveZonedDay(date, timezone);
  const groups = DAY_PERIODS.map(({ title, startHour, endHour }) => {
    const startMs = toInstantMs(day, startHour * MINUTES_PER_HOUR);
    const endMs = toInstantMs(day, endHour * MINUTES_PER_HOUR);
    return {
      title,
      slots: slots.filter(({ startAt }) => {
        const slotStartMs = Date.parse(startAt);
        return startMs <= slotStartMs && slotStartMs < endMs;
      }),
    };
  });
  return groups.filter((group) => group.slots.length > 0);
}
