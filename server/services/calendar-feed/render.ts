import createCalendar, {
  escape,
  ICalEventStatus,
  type ICalEventData,
} from 'ical-generator';
import { toSingleLine } from '../../emails/single-line';
import type { FeedEvent } from './events';

const REFRESH_INTERVAL_SECONDS = 15 * 60;
const MS_PER_SECOND = 1000;

/** A SEQUENCE is the seconds since this instant, which fit its 31 bits until 2088. */
const SEQUENCE_EPOCH = '2020-01-01T00:00:00.000Z';

export function renderFeed(shopName: string, events: FeedEvent[]): string {
  const calendar = createCalendar({
    prodId: '//Dayline//Schedule//EN',
    // The library escapes the texts of events, but not this one.
    name: escape(toSingleLine(shopName), false),
    ttl: REFRESH_INTERVAL_SECONDS,
    events: events.map(toEventData),
  });
  return `${calendar.toString()}\r\n`;
}

function toEventData(event: FeedEvent): ICalEventData {
  const revisedAt = event.revisedAt ?? SEQUENCE_EPOCH;
  const sequenceMs = Date.parse(revisedAt) - Date.parse(SEQUENCE_EPOCH);
  return {
    id: event.uid,
    sequence: Math.floor(sequenceMs / MS_PER_SECOND),
    stamp: revisedAt,
    start: event.startAt,
    end: event.endAt,
    summary: toSingleLine(event.title),
    description: event.descriptionLines.map(toSingleLine).join('\n') || null,
    status: event.isTentative
      ? ICalEventStatus.TENTATIVE
      : ICalEventStatus.CONFIRMED,
  };
}
