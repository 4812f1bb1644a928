import { formatCount, type Booking, type Formatter } from '@dayline/core';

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

/** "3 bookings", or "3+ bookings" for a partial section. */
export function formatSectionCount({ data, isPartial }: DaySection): string {
  if (isPartial) return `${data.length}+ bookings`;
  return formatCount(data.length, 'booking');
}
