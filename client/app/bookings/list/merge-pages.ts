import type { Booking, List } from '@dayline/core';

/** Joins `pages`. A booking that was rescheduled between two requests can be in both, and keeps its later entry. */
export function mergePages(pages: List<Booking>[]): Booking[] {
  const bookings = pages.flatMap((page) => page.items);
  const lastIndexById = new Map(bookings.map(({ id }, index) => [id, index]));
  return bookings.filter(({ id }, index) => lastIndexById.get(id) === index);
}
