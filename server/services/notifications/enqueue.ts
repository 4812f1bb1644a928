/** Each function runs in the transaction that causes the notification. */
import {
  isActiveStatus,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type Message,
  type Review,
} from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import { findBooking } from '../../models/bookings/bookings';
import { findConversationState } from '../../models/chat/conversation-state';
import { getBookingVersion } from '../../models/notifications/booking-snapshot';
import {
  insertJobs,
  type ChangeTopic,
  type Job,
} from '../../models/notifications/jobs';
import type { BookingChange, BookingState } from '../bookings/changes';
import type { UserContext } from '../context';
import { listTeamRecipients } from './recipients';
import { createTeamJobs, createTeamPushJobs } from './team-jobs';

const REMINDER_LEAD_MS = MS_PER_DAY;
const UNREAD_EMAIL_DELAY_MS = 5 * MS_PER_MINUTE;

/** Call it after the change and its event have been written. */
export async function enqueueBookingNotifications(
  context: UserContext,
  { before, after: booking }: BookingChange,
): Promise<void> {
  const { database, user } = context;
  const actorSide = user.id === booking.customerId ? 'customer' : 'shop';
  const recipients = (
    await listTeamRecipients(database, booking, user.id)
  ).filter(
    ({ staffId }) => actorSide === 'customer' || staffId === booking.staffId,
  );
  if (recipients.length === 0 && !booking.customerId) return;

  const topic: ChangeTopic = {
    type: 'change',
    before: before && { status: before.status, startAt: before.startAt },
    after: await getBookingVersion(database, booking.id),
  };
  const teamJobs = await createTeamJobs(context, {
    recipients,
    bookingId: booking.id,
    topic: { ...topic, actorId: user.id, actorSide },
  });
  const customerJobs = createCustomerJobs(context, booking, topic);
  await insertJobs(database, [...customerJobs, ...teamJobs]);
}

/** Gives an added or corrected email address the confirmation and reminder of an upcoming booking. */
export async function enqueueNewCustomerNotifications(
  context: ServerDependencies,
  booking: BookingState,
): Promise<void> {
  const { database, clock } = context;
  const hasStarted = Date.parse(booking.startAt) <= clock.getNowMs();
  if (hasStarted || !isActiveStatus(booking.status)) return;

  const topic: ChangeTopic = {
    type: 'change',
    before: null,
    after: await getBookingVersion(database, booking.id),
  };
  await insertJobs(database, createCustomerJobs(context, booking, topic));
}

export async function enqueueMessageNotifications(
  context: ServerDependencies,
  message: Message,
): Promise<void> {
  const { conversationId, senderId, createdAt } = message;
  const recipientSide = message.senderSide === 'shop' ? 'customer' : 'shop';
  const needsPush = recipientSide === 'shop' && context.pushGateway !== null;
  await insertJobs(context.database, [
    ...(needsPush ? await createMessagePushJobs(context, message) : []),
    {
      task: 'check_unread_message',
      payload: { conversationId, senderId, recipientSide, createdAt },
      delayMs: UNREAD_EMAIL_DELAY_MS,
    },
  ]);
}

export async function enqueueReviewNotifications(
  context: UserContext,
  { id: reviewId, shopId, bookingId }: Review,
): Promise<void> {
  const { database, user } = context;
  const booking = await findBooking(database, shopId, bookingId);
  if (!booking) return;
  const jobs = await createTeamJobs(context, {
    recipients: await listTeamRecipients(database, booking, user.id),
    bookingId,
    topic: { type: 'review', reviewId },
  });
  await insertJobs(database, jobs);
}

/** Creates the email about `topic`, and the reminder. */
function createCustomerJobs(
  dependencies: ServerDependencies,
  booking: BookingState,
  topic: ChangeTopic,
): Job[] {
  const { id: bookingId, customerId: userId } = booking;
  if (!userId) return [];
  return [
    { task: 'send_customer_email', payload: { userId, bookingId, topic } },
    ...createReminderJobs(dependencies, booking),
  ];
}

/** Creates the reminder of a confirmed booking with an account, unless its time has passed. */
export function createReminderJobs(
  { clock }: ServerDependencies,
  { id: bookingId, customerId: userId, status, startAt }: BookingState,
): Job[] {
  const delayMs = Date.parse(startAt) - REMINDER_LEAD_MS - clock.getNowMs();
  if (!userId || status !== 'confirmed' || delayMs <= 0) return [];
  return [
    {
      task: 'send_customer_email',
      payload: { userId, bookingId, topic: { type: 'reminder', startAt } },
      delayMs,
      key: `reminder:${bookingId}`,
    },
  ];
}

async function createMessagePushJobs(
  context: ServerDependencies,
  { id: messageId, conversationId, senderId }: Message,
): Promise<Job[]> {
  const { database } = context;
  const conversation = await findConversationState(database, conversationId);
  if (!conversation) return [];
  return createTeamPushJobs(context, {
    recipients: await listTeamRecipients(database, conversation, senderId),
    bookingId: conversation.bookingId,
    topic: { type: 'message', messageId },
  });
}
