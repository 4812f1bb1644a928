import { getUnsubscribePath, SCHEDULED_STATUSES } from '@dayline/core';
import type { Attachment } from '../../adapters/mailer';
import type { ServerDependencies } from '../../dependencies';
import { describeLaterChange } from '../../emails/booking-wording';
import { renderCalendarFile } from '../../emails/calendar-file';
import type { EmailContent } from '../../emails/content';
import {
  describeChangeToCustomer,
  describeMessagesToCustomer,
  describeReminder,
} from '../../emails/customer-wording';
import { renderEmail } from '../../emails/render-email';
import {
  applyVersion,
  findBookingSnapshot,
  type BookingSnapshot,
} from '../../models/notifications/booking-snapshot';
import type {
  ChangeTopic,
  CustomerEmailPayload,
  CustomerTopic,
  MessagesTopic,
} from '../../models/notifications/jobs';
import { findUnreadMessages } from '../../models/notifications/unread-messages';
import { deliverEmail } from './deliver-email';
import type { JobContext } from './job-context';

interface CustomerEmail {
  content: EmailContent;
  calendarFile?: Attachment;
  /** It follows `reminderEmails` and carries the unsubscribe link. */
  isOptional?: boolean;
}

export async function sendCustomerEmail(
  context: JobContext,
  { userId, bookingId, topic }: CustomerEmailPayload,
): Promise<void> {
  const { database, settings } = context;
  const snapshot = await findBookingSnapshot(database, bookingId);
  if (!snapshot?.customer || snapshot.booking.customerId !== userId) return;
  const { customer } = snapshot;
  const email = await composeEmail(context, snapshot, topic);
  if (!email) return;
  const { content, calendarFile, isOptional } = email;
  if (isOptional && !customer.reminderEmails) return;

  const unsubscribeUrl = isOptional
    ? settings.publicUrl + getUnsubscribePath(customer.unsubscribeToken)
    : undefined;
  await deliverEmail(context, userId, {
    ...renderEmail(customer.email, { ...content, unsubscribeUrl }),
    attachments: calendarFile ? [calendarFile] : [],
  });
}

/** Returns undefined for a reminder that is out of date, and for messages that have been read. */
async function composeEmail(
  dependencies: ServerDependencies,
  snapshot: BookingSnapshot,
  topic: CustomerTopic,
): Promise<CustomerEmail | undefined> {
  switch (topic.type) {
    case 'change':
      return composeChangeEmail(dependencies, snapshot, topic);
    case 'reminder':
      return composeReminder(dependencies, snapshot, topic.startAt);
    case 'unread_messages':
      return composeMessagesEmail(dependencies, snapshot, topic);
  }
}

function composeChangeEmail(
  { settings }: ServerDependencies,
  currentSnapshot: BookingSnapshot,
  change: ChangeTopic,
): CustomerEmail {
  const { before, after } = change;
  const snapshot = applyVersion(currentSnapshot, after);
  const isCancellation =
    before?.status === 'confirmed' &&
    !SCHEDULED_STATUSES.includes(after.status);
  return {
    content: {
      ...describeChangeToCustomer(settings.publicUrl, snapshot, change),
      notice: describeLaterChange(currentSnapshot, change),
    },
    calendarFile:
      after.status === 'confirmed' || isCancellation
        ? renderCalendarFile(settings, snapshot)
        : undefined,
    isOptional: after.status === 'completed',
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
    calendarFile: renderCalendarFile(settings, snapshot),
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
