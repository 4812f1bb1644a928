import {
  formatCount,
  splitDayPeriod,
  type Formatter,
} from '../formats/formatter';
import type { SlotDay } from '../schemas/calendar/slot';

/** Names a day tile for a screen reader. `day` is undefined until the slots have loaded. */
export function formatDayLabel(
  date: string,
  day: SlotDay | undefined,
  formatter: Formatter,
): string {
  const label = formatter.formatDate(date, 'heading');
  if (day?.closed) return `${label}, closed`;
  if (day?.hasClass === false) return `${label}, no class`;
  return day?.slots.length === 0 ? `${label}, no free times` : label;
}

/** "No class on Tue, Jan 12", for a day whose `hasClass` is false. */
export function describeNoClass(date: string, formatter: Formatter): string {
  return `No class on ${formatter.formatDate(date, 'medium')}`;
}

/** "3 seats left" */
export function formatSeatsLeft(seatCount: number): string {
  return `${formatCount(seatCount, 'seat')} left`;
}

interface SlotTile {
  /** The formatted start, such as "9:30 AM". */
  time: string;
  /** Whether the booking that is being rescheduled starts here. */
  isCurrent: boolean;
  /** Null for a service that takes one person. */
  seatCount: number | null;
}

interface SlotLabels {
  /** For a screen reader. */
  label: string;
  digits: string;
  caption: string | null;
}

export function getSlotLabels({
  time,
  isCurrent,
  seatCount,
}: SlotTile): SlotLabels {
  const { digits } = splitDayPeriod(time);
  if (isCurrent)
    return { label: `${time}, current time`, digits, caption: 'Current' };
  if (seatCount === null) return { label: time, digits, caption: null };
  return {
    label: `${time}, ${formatSeatsLeft(seatCount)}`,
    digits,
    caption: `${seatCount} left`,
  };
}
