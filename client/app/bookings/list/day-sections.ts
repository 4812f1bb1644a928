import {
  formatCount,
  SCHEDULED_STATUSES,
  type Booking,
  type Formatter,
} from '@dayline/core';
import { preventLineBreaks } from '@/services/prevent-line-breaks';

/** The bookings of one date, in the shape that `SectionList` takes. */
export interface DaySection {
  /** The date in the shop's timezone. */
  key: string;
  data: Booking[];
  /** Whether the next page may hold more bookings of this date. */
  isPartial: boolean;
}

/** Groups `bookings`, which are sorted by start in either direction, by date. */
export function groupByDay(
  bookings: Booking[],
  hasNextPage: boolean,
  formatter: Formatter,
): DaySection[] {
  const sections: DaySection[] = [];
  let section: DaySection | undefined;
  for (const booking of bookings) {
    const date = formatter.getDate(booking.startAt);
    if (section?.key !== date) {
      section = { key: date, data: [], isPartial: false };
      sections.push(section);
    }
    section.data.push(booking);
  }
  if (section) section.isPartial = hasNextPage;
  return sections;
}

/** "3 bookings", "3 bookings · 1 called off" or, for a partial section, "3+ bookings". It counts as Today does. */
export function formatSectionCount({ data, isPartial }: DaySection): string {
  const scheduledCount = data.filter(({ status }) =>
    SCHEDULED_STATUSES.includes(status),
  ).length;
  const calledOffCount = data.length - scheduledCount;
  if (isPartial) {
    return scheduledCount > 0
      ? `${scheduledCount}+ bookings`
      : `${calledOffCount}+ called off`;
  }
  return [
    scheduledCount > 0 && formatCount(scheduledCount, 'booking'),
    calledOffCount > 0 && preventLineBreaks(`${calledOffCount} called off`),
  ]
    .filter(Boolean)
    .join(' · ');
}
