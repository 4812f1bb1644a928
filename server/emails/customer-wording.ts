import {
  CUSTOMER_STATUS_LABELS,
  formatPhone,
  getBookingPath,
} from '@dayline/core';
import type { BookingSnapshot } from '../models/notifications/booking-snapshot';
import type { ChangeTopic } from '../models/notifications/jobs';
import type { UnreadMessages } from '../models/notifications/unread-messages';
import {
  createBookingCard,
  describeUnreadMessages,
  formatShopTime,
  getChangeKind,
  toLabeledTexts,
  type ChangeKind,
} from './booking-wording';
import type { EmailContent } from './content';
import { TONES } from './theme';

type Headline = Pick<EmailContent, 'subject' | 'heading' | 'summary'>;

export function describeChangeToCustomer(
  publicUrl: string,
  snapshot: BookingSnapshot,
  change: ChangeTopic,
): EmailContent {
  const { booking } = snapshot;
  const content = {
    ...createBaseContent(publicUrl, snapshot),
    ...createHeadlines(snapshot, change)[getChangeKind(change)],
    quotes: toLabeledTexts({ Reason: booking.statusReason }),
  };
  if (booking.status !== 'completed') return content;
  const url = publicUrl + getBookingPath(booking.id, 'review');
  return { ...content, action: { label: 'Write a review', url } };
}

export function describeReminder(
  publicUrl: string,
  snapshot: BookingSnapshot,
): EmailContent {
  return {
    ...createBaseContent(publicUrl, snapshot),
    subject: `Reminder: ${formatAppointment(snapshot)}`,
    heading: 'See you soon',
    summary: `Your booking at ${snapshot.shop.name} is coming up. If your plans have changed, please let them know.`,
  };
}

export function describeMessagesToCustomer(
  publicUrl: string,
  snapshot: BookingSnapshot,
  unreadMessages: UnreadMessages,
): EmailContent {
  const { shop, booking } = snapshot;
  return {
    ...createBaseContent(publicUrl, snapshot),
    ...describeUnreadMessages(shop, shop.name, unreadMessages),
    action: {
      label: 'Reply',
      url: publicUrl + getBookingPath(booking.id, 'messages'),
    },
  };
}

function createBaseContent(
  publicUrl: string,
  snapshot: BookingSnapshot,
): Omit<EmailContent, keyof Headline> {
  const { shop, booking } = snapshot;
  return {
    tone: TONES.blue,
    senderName: shop.name,
    bookingCard: createBookingCard(snapshot, CUSTOMER_STATUS_LABELS, {
      Address: shop.addressText,
      Phone: shop.phone && formatPhone(shop.phone, shop.countryCode),
    }),
    action: {
      label: 'View booking',
      url: publicUrl + getBookingPath(booking.id),
    },
    footnote: `${shop.name} takes bookings with Dayline. Replies to this email don't reach them, so send a message from your booking.`,
  };
}

/** "Haircut at Studio Mia, Sat, Jan 9, 11:00 AM" */
function formatAppointment({ shop, booking }: BookingSnapshot): string {
  return `${booking.serviceName} at ${shop.name}, ${formatShopTime(shop, booking.startAt)}`;
}

function createHeadlines(
  snapshot: BookingSnapshot,
  change: ChangeTopic,
): Record<ChangeKind, Headline> {
  const { shop, booking } = snapshot;
  const appointment = formatAppointment(snapshot);
  const previousTime = formatShopTime(
    shop,
    change.before?.startAt ?? booking.startAt,
  );
  const wasPending = change.before?.status === 'pending';
  const noun = wasPending ? 'request' : 'booking';
  const staffChange = change.replaced
    ? ` It is now with ${booking.staffName} instead of ${change.replaced.staffName}.`
    : '';
  return {
    pending: {
      subject: `Requested: ${appointment}`,
      heading: 'Request sent',
      summary: `${shop.name} still needs to confirm this time. We'll email you when they answer.`,
    },
    confirmed: {
      subject: `Confirmed: ${appointment}`,
      heading: "You're booked",
      summary: `Your booking at ${shop.name} is confirmed. Open the attachment to add it to your calendar.`,
    },
    moved: {
      subject: `Moved: ${appointment}`,
      heading: `Your ${noun} has moved`,
      summary: `Your ${noun} at ${shop.name} has a new time. It was ${previousTime}.${staffChange}`,
    },
    reassigned: {
      subject: `Now with ${booking.staffName}: ${appointment}`,
      heading: `Now with ${booking.staffName}, same time`,
      summary: `Your ${noun} at ${shop.name} keeps its time.${staffChange} If that doesn't suit you, send them a message.`,
    },
    updated: {
      subject: `Updated: ${appointment}`,
      heading: `Your ${noun} has changed`,
      summary: `Your ${noun} at ${shop.name} is now ${booking.serviceName} with ${booking.staffName}. It starts at the same time.`,
    },
    declined: {
      subject: `Declined: ${appointment}`,
      heading: 'Request declined',
      summary: `${shop.name} can't take this booking.`,
    },
    cancelled_by_shop: {
      subject: `Cancelled: ${appointment}`,
      heading: 'Cancelled by the shop',
      summary: `${shop.name} had to cancel this booking.`,
    },
    cancelled_by_customer: wasPending
      ? {
          subject: `Withdrawn: ${appointment}`,
          heading: 'Request withdrawn',
          summary: `As you asked, your request at ${shop.name} is withdrawn.`,
        }
      : {
          subject: `Cancelled: ${appointment}`,
          heading: 'Booking cancelled',
          summary: `As you asked, your booking at ${shop.name} is cancelled.`,
        },
    completed: {
      subject: `How was your visit to ${shop.name}?`,
      heading: 'How was your visit?',
      summary: `Thanks for visiting ${shop.name}. Your review helps them, and others who are choosing where to book.`,
    },
    no_show: {
      subject: `Missed: ${appointment}`,
      heading: 'Sorry we missed you',
      summary: `${shop.name} marked this booking as missed. If that's a mistake, send them a message.`,
    },
  };
}
