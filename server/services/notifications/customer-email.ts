import { getUnsubscribePath, SCHEDULED_STATUSES } from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import { renderCalendarFile } from '../../emails/calendar-file';
import type { EmailContent } from '../../emails/content';
import {
  describeEventToCustomer,
  describeMessagesToCustomer,
  describeReminder,
} from '../../emails/customer-wording';
import { renderEmail } from '../../emails/render-email';
import {
  findBookingSnapshot,
  type BookingSnapshot,
} from '../../models/notifications/booking-snapshot';
import type {
  CustomerEmailPayload,
  CustomerTopic,
  MessagesTopic,
} from '../../models/notifications/jobs';
import { findCustomerRecipient } from '../../models/notifications/recipients';
import { findUnreadMessages } from '../../models/notifications/unread-messages';
import { findCurrentEvent } from './current-event';
import { deliverEmail } from './deliver-email';

interface CustomerEmail {
  content: EmailContent;
  hasCalendarFile?: boolean;
  /** It follows `reminderEmails` and carries the unsubscribe link. */
  isOptional?: boolean;
}

export async function sendCustomerEmail(
  dependencies: ServerDependencies,
  { userId, bookingId, topic }: CustomerEmailPayload,
): Promise<void> {
  const { database, settings } = dependencies;
  const snapshot = await findBookingSnapshot(database, bookingId);
  if (snapshot?.booking.customerId !== userId) return;
  const recipient = await findCustomerRecipient(database, userId);
  const email = await composeEmail(dependencies, snapshot, topic);
  if (!recipient || !email) return;
  const { content, hasCalendarFile, isOptional } = email;
  if (isOptional && !recipient.reminderEmails) return;

  const unsubscribeUrl = isOptional
    ? settings.publicUrl + getUnsubscribePath(recipient.unsubscribeToken)
    : undefined;
  await deliverEmail(dependencies, userId, {
    ...renderEmail(recipient.email, { ...content, unsubscribeUrl }),
    attachments: hasCalendarFile
      ? [renderCalendarFile(settings, snapshot)]
      : [],
  });
}

/** Returns undefined if `topic` is out of date. */
async function composeEmail(
  dependencies: ServerDependencies,
  snapshot: BookingSnapshot,
  topic: CustomerTopic,
): Promise<CustomerEmail | undefined> {
  switch (topic.type) {
    case 'booking_event':
      return composeEventEmail(dependencies, snapshot, topic.eventId);
    case 'reminder':
      return composeReminder(dependencies, snapshot, topic.startAt);
    case 'messages':
      return composeMessagesEmail(dependencies, snapshot, topic);
  }
}

function composeEventEmail(
  { settings, clock }: ServerDependencies,
  snapshot: BookingSnapshot,
  eventId: string,
): CustomerEmail | undefined {
  const event = findCurrentEvent(snapshot, eventId, clock.getNowMs());
  if (!event) return undefined;
  const { fromStatus, toStatus } = event;
  const isReviewInvitation = toStatus === 'completed';
  if (isReviewInvitation && snapshot.hasReview) return undefined;

  const isCancellation =
    fromStatus === 'confirmed' && !SCHEDULED_STATUSES.includes(toStatus);
  return {
    content: describeEventToCustomer(settings.publicUrl, snapshot, event),
    hasCalendarFile: toStatus === 'confirmed' || isCancellation,
    isOptional: isReviewInvitation,
  };
}

function composeReminder(
  { settings, clock }: ServerDependencies,
  snapshot: BookingSnapshot,
  startAt: string,
): CustomerEmail | undefined {
  const { booking } = snapshot;
  const isCurrent =
    booking.status === 'confirmed' &&
    booking.startAt === startAt &&
    clock.getNowMs() < Date.parse(startAt);
  if (!isCurrent) return undefined;
  return {
    content: describeReminder(settings.publicUrl, snapshot),
    hasCalendarFile: true,
    isOptional: true,
  };
}

async function composeMessagesEmail(
  { database, settings }: ServerDependencies,
  snapshot: BookingSnapshot,
  topic: MessagesTopic,
): Promise<CustomerEmail | undefined> {
  const messages = await findUnreadMessages(database, topic, 'customer');
  if (!messages) return undefined;
  return {
    content: describeMessagesToCustomer(settings.publicUrl, snapshot, messages),
  };
}
