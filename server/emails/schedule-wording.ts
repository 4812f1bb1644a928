/** What a member is told about their schedule. It names no customer, and opens the first day concerned. */
import {
  formatCount,
  toWallClock,
  type PushData,
  type Shop,
} from '@dayline/core';
import type { ClassTopic, HandoverTopic } from '../models/notifications/jobs';
import { formatShopTime, toLabeledTexts } from './booking-wording';
import type { TeamNotification } from './team-wording';

const MAX_LINE_COUNT = 20;

interface HandoverHeadline {
  heading: string;
  summary: string;
  listLabel: string;
}

export function describeAssignment(
  shop: Shop,
  { bookings }: HandoverTopic,
  actorName: string,
): TeamNotification | undefined {
  const staffNames = new Set(bookings.map(({ staffName }) => staffName));
  const origin = staffNames.size === 1 ? [...staffNames].join() : 'colleagues';
  return describeHandover(shop, bookings, {
    heading: `Covering for ${origin}`,
    summary: `${actorName} passed ${formatCount(bookings.length, 'booking')} from ${origin} to you. The times stay the same.`,
    listLabel: 'Now yours',
  });
}

/** Its reader may no longer see `bookings`, so it names no colleague or new time. */
export function describeUnassignment(
  shop: Shop,
  { bookings, actorSide }: HandoverTopic,
  actorName: string,
): TeamNotification | undefined {
  const listLabel = 'No longer yours';
  if (actorSide === 'customer') {
    return describeHandover(shop, bookings, {
      heading: 'Booking moved',
      summary: "The customer moved this booking to a colleague's class.",
      listLabel,
    });
  }
  const isSingle = bookings.length === 1;
  return describeHandover(shop, bookings, {
    heading: `${isSingle ? 'Booking' : `${bookings.length} bookings`} reassigned`,
    summary: `${actorName} took ${isSingle ? 'this booking' : 'these bookings'} off your schedule. Someone else is covering.`,
    listLabel,
  });
}

export function describeClassAction(
  shop: Shop,
  { serviceName, startAt, outcome, reason, bookingCount }: ClassTopic,
  actorName: string,
): TeamNotification {
  const heading = `Class ${outcome}`;
  const time = formatShopTime(shop, startAt);
  const attendance =
    bookingCount === 0 ? 'No bookings' : formatCount(bookingCount, 'booking');
  const predicate =
    outcome === 'cancelled'
      ? 'cancelled your class'
      : 'marked your class as completed';
  return {
    shop,
    subject: `${heading}: ${serviceName}, ${time}`,
    heading,
    summary: `${actorName} ${predicate}.`,
    quotes: toLabeledTexts({
      Class: `${serviceName} · ${attendance}\n${time}`,
      Reason: reason ?? null,
    }),
    pushTitle: heading,
    pushMessage: `${time} · ${serviceName} · ${attendance}`,
    data: createScheduleData(shop, startAt),
  };
}

/** Undefined for no `bookings`. */
function describeHandover(
  shop: Shop,
  bookings: HandoverTopic['bookings'],
  { heading, summary, listLabel }: HandoverHeadline,
): TeamNotification | undefined {
  const [firstBooking] = bookings;
  if (!firstBooking) return undefined;
  const firstTime = formatShopTime(shop, firstBooking.startAt);
  const text = formatBookingList(shop, bookings);
  return {
    shop,
    subject: `${heading}: ${bookings.length === 1 ? '' : 'from '}${firstTime}`,
    heading,
    summary,
    quotes: [{ label: listLabel, text }],
    pushTitle: heading,
    pushMessage: `${listLabel}: ${text}`,
    data: createScheduleData(shop, firstBooking.startAt),
  };
}

/** The attendees of a class share one line. */
function formatBookingList(
  shop: Shop,
  bookings: HandoverTopic['bookings'],
): string {
  const countByLine = new Map<string, number>();
  for (const { startAt, serviceName } of bookings) {
    const line = `${formatShopTime(shop, startAt)} · ${serviceName}`;
    countByLine.set(line, (countByLine.get(line) ?? 0) + 1);
  }
  const lines = [...countByLine]
    .slice(0, MAX_LINE_COUNT)
    .map(([line, count]) => (count > 1 ? `${line} · ${count} bookings` : line));
  const omittedCount = countByLine.size - lines.length;
  if (omittedCount > 0) lines.push(`and ${omittedCount} more`);
  return lines.join('\n');
}

function createScheduleData(shop: Shop, startAt: string): PushData {
  const { date } = toWallClock(Date.parse(startAt), shop.timezone);
  return { subject: 'schedule', shopId: shop.id, date };
}
