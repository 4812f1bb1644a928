import { splitDayPeriod, type Formatter } from '@dayline/core';
import { formatSeats, getEntryTitle, type ScheduleEntry } from '../../entries';

/** A shorter entry stretches the scale so much that its start is hard to read from the axis. */
const MIN_REGULAR_DURATION_MIN = 30;

export interface BlockText {
  title: string;
  /** Most important first. A block shows as many as fit. */
  details: string[];
  /** Replace `details` in a narrow block. */
  shortDetails: string[];
}

interface BlockTimes {
  /** "11:00"; the axis gives the day period. */
  start: string;
  /** "11:00 – 1:00" */
  range: string;
  /** "11:00 AM to 1:00 PM" */
  spokenRange: string;
}

export function formatBlockTimes(
  { startAt, endAt }: { startAt: string; endAt: string },
  formatter: Formatter,
): BlockTimes {
  const startTime = formatter.formatTime(startAt);
  const endTime = formatter.formatTime(endAt);
  const start = splitDayPeriod(startTime).digits;
  return {
    start,
    range: `${start} – ${splitDayPeriod(endTime).digits}`,
    spokenRange: `${startTime} to ${endTime}`,
  };
}

export function getEntryText(
  entry: ScheduleEntry,
  statusLabel: string,
  formatter: Formatter,
): BlockText & { accessibilityLabel: string } {
  const { booking, seats } = entry;
  const title = getEntryTitle(entry);
  const detail = seats ? formatSeats(seats) : booking.serviceName;
  const times = formatBlockTimes(booking, formatter);
  const subtitle = booking.status === 'no_show' ? statusLabel : detail;
  const isShort = booking.durationMin < MIN_REGULAR_DURATION_MIN;
  return {
    title,
    details: [isShort ? `${times.start} · ${subtitle}` : subtitle, times.range],
    shortDetails: [
      times.start,
      seats ? `${seats.bookedCount}/${seats.capacity}` : getFirstWord(detail),
    ],
    accessibilityLabel: [
      title,
      `${detail} with ${booking.staffName}`,
      times.spokenRange,
      statusLabel,
    ].join(', '),
  };
}

export function getFirstWord(text: string): string {
  return text.split(' ')[0] ?? text;
}
