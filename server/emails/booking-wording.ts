/** The parts that the customer's and the team's notifications share. Dates are absolute, since delivery can be late. */
import {
  formatCount,
  Formatter,
  formatTimezoneName,
  isActiveStatus,
  SCHEDULED_STATUSES,
  TEAM_STATUS_LABELS,
  type BookingStatus,
  type Shop,
  type StatusLabels,
} from '@dayline/core';
import type { BookingSnapshot } from '../models/notifications/booking-snapshot';
import type { ChangeTopic } from '../models/notifications/jobs';
import type {
  UnreadMessage,
  UnreadMessages,
} from '../models/notifications/unread-messages';
import type { BookingCard, LabeledText } from './content';
import { toSingleLine } from './single-line';
import { TONES, type Tone } from './theme';

const TONE_BY_STATUS: Record<BookingStatus, Tone> = {
  pending: TONES.amber,
  confirmed: TONES.emerald,
  completed: TONES.indigo,
  no_show: TONES.red,
  declined: TONES.grey,
  cancelled_by_shop: TONES.grey,
  cancelled_by_customer: TONES.grey,
};

const MONTH_FORMAT = new Intl.DateTimeFormat('en', {
  month: 'short',
  timeZone: 'UTC',
});

/** By locale and timezone, since constructing one is slow. */
const formatters = new Map<string, Formatter>();

/** The new status, `moved` for a new start, `reassigned` for only a new staff member, or else `updated`. */
export type ChangeKind = BookingStatus | 'moved' | 'reassigned' | 'updated';

export function getChangeKind({
  before,
  after,
  replaced,
}: ChangeTopic): ChangeKind {
  if (before?.status !== after.status) return after.status;
  if (before.startAt !== after.startAt) return 'moved';
  return replaced?.serviceName === after.serviceName ? 'reassigned' : 'updated';
}

/**
 * Gives the booking's current state if `change` is no longer its last. Retries
 * reorder notifications, so a confirmation can arrive after the cancellation.
 */
export function describeLaterChange(
  { shop, booking }: BookingSnapshot,
  change: ChangeTopic,
): string | undefined {
  if (booking.changeCount === change.after.changeCount) return undefined;
  const status =
    booking.status === 'pending'
      ? 'awaiting confirmation'
      : TEAM_STATUS_LABELS[booking.status].toLowerCase();
  const withStaff =
    booking.staffName === change.after.staffName
      ? ''
      : ` with ${booking.staffName}`;
  const state = isActiveStatus(booking.status)
    ? `${status} for ${formatShopTime(shop, booking.startAt)}${withStaff}`
    : `marked as ${status}`;
  return `This booking has since changed. It is now ${state}.`;
}

/** "Sat, Jan 9, 11:00 AM" */
export function formatShopTime(shop: Shop, timestamp: string): string {
  const formatter = getFormatter(shop);
  const date = formatter.formatDate(formatter.getDate(timestamp), 'medium');
  return `${date}, ${formatter.formatTime(timestamp)}`;
}

/** Leaves out each label that has no text. */
export function toLabeledTexts(
  textByLabel: Record<string, string | null>,
): LabeledText[] {
  return Object.entries(textByLabel).flatMap(([label, text]) =>
    text ? [{ label, text }] : [],
  );
}

export function createBookingCard(
  { shop, booking }: BookingSnapshot,
  statusLabels: StatusLabels,
  contactRows: Record<string, string | null>,
): BookingCard {
  const { status, startAt, endAt, partySize } = booking;
  const formatter = getFormatter(shop);
  const date = formatter.getDate(startAt);
  const utcMidnight = new Date(date);
  return {
    month: MONTH_FORMAT.format(utcMidnight),
    dayOfMonth: utcMidnight.getUTCDate(),
    date: formatter.formatDate(date, 'mediumWithYear'),
    time: formatter.formatTimeRange(startAt, endAt),
    timezoneName: formatTimezoneName(shop.timezone, Date.parse(startAt)),
    isCancelled: !SCHEDULED_STATUSES.includes(status),
    status: { label: statusLabels[status], tone: TONE_BY_STATUS[status] },
    rows: toLabeledTexts({
      Service: booking.serviceName,
      With: booking.staffName,
      Party: partySize > 1 ? `${partySize} people` : null,
      Price: formatter.formatPrice(booking.priceMinor, booking.currency),
      ...contactRows,
    }).map(({ label, text }) => ({ label, text: toSingleLine(text) })),
  };
}

export function describeMessage({ text, photoId }: UnreadMessage): string {
  return photoId ? `📷 ${text || 'Photo'}` : text;
}

/** `sideName` names the customer or the shop. */
export function describeUnreadMessages(
  shop: Shop,
  sideName: string,
  { messages, totalCount }: UnreadMessages,
): {
  subject: string;
  heading: string;
  summary: string;
  quotes: LabeledText[];
} {
  const heading =
    totalCount === 1 ? 'New message' : `${totalCount} new messages`;
  const summary = `You have ${formatCount(totalCount, 'unread message')} from ${sideName} about this booking.`;
  return {
    subject: `${heading} from ${sideName}`,
    heading,
    summary:
      totalCount > messages.length
        ? `${summary} Here are the latest ${messages.length}.`
        : summary,
    quotes: messages.map((message) => ({
      label: `${message.senderName || sideName} · ${formatShopTime(shop, message.createdAt)}`,
      text: describeMessage(message),
    })),
  };
}

/** The reader's locale is unknown, so formats follow the shop's country. */
function getFormatter({ countryCode, timezone }: Shop): Formatter {
  const locale = `en-${countryCode ?? 'US'}`;
  const key = `${locale} ${timezone}`;
  const formatter =
    formatters.get(key) ??
    new Formatter({ locale, uses24HourClock: null, timezone });
  formatters.set(key, formatter);
  return formatter;
}
