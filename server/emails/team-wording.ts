import {
  formatCount,
  formatPhone,
  getCustomerLabel,
  INTEGER_BOUNDS,
  TEAM_STATUS_LABELS,
  type PushData,
  type Review,
  type Shop,
} from '@dayline/core';
import type { Push } from '../adapters/push-gateway';
import type { BookingSnapshot } from '../models/notifications/booking-snapshot';
import type { ChangeTopic } from '../models/notifications/jobs';
import type { UnreadMessages } from '../models/notifications/unread-messages';
import {
  createBookingCard,
  describeMessage,
  describeUnreadMessages,
  formatShopTime,
  getChangeKind,
  toLabeledTexts,
  type ChangeKind,
} from './booking-wording';
import type { EmailContent } from './content';
import { TONES } from './theme';

/** In code points. APNs and FCM refuse a payload over 4 KB. */
const MAX_PUSH_MESSAGE_LENGTH = 240;

const ACTION_LABELS: Record<PushData['subject'], string> = {
  booking: 'Open in Dayline',
  schedule: 'See your schedule',
  message: 'Reply in Dayline',
  review: 'Reply in Dayline',
};

/** What the team is told, from which both the email and the push are built. */
export interface TeamNotification extends Pick<
  EmailContent,
  | 'subject'
  | 'notice'
  | 'heading'
  | 'summary'
  | 'stars'
  | 'quotes'
  | 'bookingCard'
> {
  shop: Shop;
  pushTitle: string;
  pushMessage: string;
  data: PushData;
}

export function describeChangeToTeam(
  snapshot: BookingSnapshot,
  change: ChangeTopic,
  actorName: string | null | undefined,
): TeamNotification {
  const { shop, booking } = snapshot;
  const customerName = getCustomerLabel(booking);
  const { heading, predicate } = createHeadlines(snapshot, change)[
    getChangeKind(change)
  ];
  const time = formatShopTime(shop, booking.startAt);
  return {
    ...createBaseNotification(snapshot),
    subject: `${heading}: ${customerName}, ${time}`,
    heading,
    summary: `${actorName ?? 'A colleague'} ${predicate}.`,
    quotes: toLabeledTexts({
      Reason: booking.statusReason,
      'Booking note': booking.note,
    }),
    pushTitle: heading,
    pushMessage: `${customerName} · ${time} · ${booking.serviceName} with ${booking.staffName}`,
    data: { subject: 'booking', shopId: shop.id, bookingId: booking.id },
  };
}

export function describeMessagesToTeam(
  snapshot: BookingSnapshot,
  conversationId: string,
  unreadMessages: UnreadMessages,
): TeamNotification {
  const { shop, booking } = snapshot;
  const customerName = getCustomerLabel(booking);
  return {
    ...createBaseNotification(snapshot),
    ...describeUnreadMessages(shop, customerName, unreadMessages),
    pushTitle: customerName,
    pushMessage: describeMessage(unreadMessages.lastMessage),
    data: {
      subject: 'message',
      shopId: shop.id,
      bookingId: booking.id,
      conversationId,
    },
  };
}

export function describeReview(
  snapshot: BookingSnapshot,
  { rating, text }: Review,
): TeamNotification {
  const { shop, booking } = snapshot;
  const customerName = getCustomerLabel(booking);
  const stars = '★'.repeat(rating).padEnd(INTEGER_BOUNDS.rating.max, '☆');
  return {
    ...createBaseNotification(snapshot),
    subject: `New ${rating}-star review from ${customerName}`,
    heading: 'New review',
    summary: `${customerName} gave this visit ${formatCount(rating, 'star')}.`,
    stars,
    quotes: toLabeledTexts({ Review: text }),
    pushTitle: 'New review',
    pushMessage: `${stars} ${customerName}\n${text}`.trim(),
    data: { subject: 'review', shopId: shop.id, bookingId: booking.id },
  };
}

export function toTeamEmailContent(
  publicUrl: string,
  notification: TeamNotification,
): EmailContent {
  const { shop, subject, notice, heading, summary, data } = notification;
  const { stars, quotes, bookingCard } = notification;
  return {
    tone: TONES.emerald,
    subject: `${subject} · ${shop.name}`,
    senderName: shop.name,
    notice,
    heading,
    summary,
    stars,
    quotes,
    bookingCard,
    action: {
      label: ACTION_LABELS[data.subject],
      url: `${publicUrl}/open?${new URLSearchParams(data)}`,
    },
    footnote: `You get this email as part of the ${shop.name} team. You can turn it off under My profile in Dayline.`,
  };
}

export function toPush({
  shop,
  notice,
  pushTitle,
  pushMessage,
  data,
}: TeamNotification): Push {
  const message = notice ? `${pushMessage}\n${notice}` : pushMessage;
  const excerpt = [...message].slice(0, MAX_PUSH_MESSAGE_LENGTH).join('');
  return {
    title: `${pushTitle} · ${shop.name}`,
    message: excerpt === message ? message : `${excerpt}…`,
    data,
  };
}

function createBaseNotification(
  snapshot: BookingSnapshot,
): Pick<TeamNotification, 'shop' | 'bookingCard'> {
  const { shop, booking } = snapshot;
  const { customerPhone } = booking;
  return {
    shop,
    bookingCard: createBookingCard(snapshot, TEAM_STATUS_LABELS, {
      Customer: getCustomerLabel(booking),
      Phone: customerPhone && formatPhone(customerPhone, shop.countryCode),
    }),
  };
}

/** A `predicate` follows the actor's name in a sentence. */
function createHeadlines(
  { shop, booking }: BookingSnapshot,
  change: ChangeTopic,
): Record<ChangeKind, { heading: string; predicate: string }> {
  const previousTime = formatShopTime(
    shop,
    change.before?.startAt ?? booking.startAt,
  );
  const previousStaffName = change.replaced?.staffName;
  const origin = previousStaffName
    ? `${previousTime} with ${previousStaffName}`
    : previousTime;
  const wasPending = change.before?.status === 'pending';
  const cancellation = {
    heading: 'Booking cancelled',
    predicate: 'cancelled this booking',
  };
  return {
    pending: {
      heading: 'New request',
      predicate:
        'asked for this time and is waiting for you to confirm or decline',
    },
    confirmed: wasPending
      ? { heading: 'Request confirmed', predicate: 'confirmed this request' }
      : { heading: 'New booking', predicate: 'made this booking' },
    moved: wasPending
      ? {
          heading: 'Request moved',
          predicate: `moved this request from ${origin}`,
        }
      : {
          heading: 'Booking moved',
          predicate: `moved this booking from ${origin}`,
        },
    reassigned: {
      heading: `Covering for ${previousStaffName}`,
      predicate: `passed this ${wasPending ? 'request' : 'booking'} from ${previousStaffName} to ${booking.staffName}. It keeps its time`,
    },
    updated: {
      heading: 'Booking updated',
      predicate: `changed this booking. It is now ${booking.serviceName} with ${booking.staffName}`,
    },
    declined: {
      heading: 'Request declined',
      predicate: 'declined this request',
    },
    cancelled_by_shop: cancellation,
    cancelled_by_customer: wasPending
      ? { heading: 'Request withdrawn', predicate: 'withdrew this request' }
      : cancellation,
    completed: {
      heading: 'Booking completed',
      predicate: 'marked this booking as completed',
    },
    no_show: {
      heading: 'No-show',
      predicate: 'marked this booking as a no-show',
    },
  };
}
