import createCalendar, { escape, ICalEventStatus } from 'ical-generator';
import { toSingleLine } from '../../emails/single-line';
import type { FeedEvent } from './events';

const REFRESH_INTERVAL_SECONDS = 15 * 60;
const MS_PER_SECOND = 1000;

/** A SEQUENCE is the seconds since this instant, which fit its 31 bits until 2088. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

/** The library passes control characters through, so all text goes through `toSingleLine`. */
export function renderFeed(shopName: string, events: FeedEvent[]): string {
  const calendar = createCalendar({
    prodId: '//Dayline//Schedule//EN',
    // The library escapes the text of an event, but not the calendar's name.
    name: escape(toSingleLine(shopName), false),
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  for (const event of events) {
    calendar.createEvent({
      id: event.uid,
      sequence: Math.floor(
        (Date.parse(event.revisedAt) - SEQUENCE_EPOCH_MS) / MS_PER_SECOND,
      ),
      stamp: event.revisedAt,
      start: event.startAt,
      end: event.endAt,
      status: event.isTentative
        ? ICalEventStatus.TENTATIVE
        : ICalEventStatus.CONFIRMED,
      summary: toSingleLine(event.title),
      description: event.descriptionLines.map(toSingleLine).join('\n') || null,
    });
  }
  return `${calendar.toString()}\r\n`;
}
