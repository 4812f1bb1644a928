import { splitDayPeriod, type Formatter } from '@dayline/core';
import { formatSeats, getEntryTitle, type ScheduleEntry } from '../entries';

/** A shorter entry stretches the scale, so its start is hard to read from the axis. */
const MIN_UNSTRETCHED_DURATION_MIN = 30;

interface EntryText {
  title: string;
  subtitle: string;
  /** "11:00 – 1:00"; the axis gives the day period. */
  timeRange: string;
  accessibilityLabel: string;
}

export function getEntryText(
  entry: ScheduleEntry,
  statusLabel: string,
  formatter: Formatter,
): EntryText {
  const { booking, seats } = entry;
  const title = getEntryTitle(entry);
  const detail = seats ? formatSeats(seats) : booking.serviceName;
  const times = [booking.startAt, booking.endAt].map((timestamp) =>
    formatter.formatTime(timestamp),
  );
  const digits = times.map((time) => splitDayPeriod(time).digits);
  const subtitle = booking.status === 'no_show' ? statusLabel : detail;
  const isStretched = booking.durationMin < MIN_UNSTRETCHED_DURATION_MIN;
  return {
    title,
    subtitle: isStretched ? `${digits[0]} · ${subtitle}` : subtitle,
    timeRange: digits.join(' – '),
    accessibilityLabel: [
      title,
      `${detail} with ${booking.staffName}`,
      times.join(' to '),
      statusLabel,
    ].join(', '),
  };
}
