/** Each function runs in the transaction that causes the notification. */
import {
  canActForStaff,
  isActiveStatus,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type Review,
} from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import { findBooking } from '../../models/bookings/bookings';
import { findConversationState } from '../../models/chat/conversation-state';
import type { StoredMessage } from '../../models/chat/messages';
import {
  getBookingVersion,
  selectBookingVersions,
  type BookingVersion,
} from '../../models/notifications/booking-snapshot';
import {
  insertJobs,
  type ChangeTopic,
  type ClassTopic,
  type Job,
} from '../../models/notifications/jobs';
import {
  selectTeamRecipients,
  type TeamRecipient,
} from '../../models/notifications/recipients';
import type { BookingChange, BookingState } from '../bookings/changes';
import type { ShopContext, UserContext } from '../context';
import { listHandoverDeliveries } from './handovers';
import { listTeamRecipients } from './recipients';
import { createTeamJobs, createTeamPushJobs } from './team-jobs';

const REMINDER_LEAD_MS = MS_PER_DAY;
const UNREAD_EMAIL_DELAY_MS = 5 * MS_PER_MINUTE;

/** Call it after `changes`, which are of one shop, and their events have been written. */
export async function enqueueBookingNotifications(
  context: UserContext,
  changes: BookingChange[],
): Promise<void> {
  const { database, user } = context;
  const shopId = changes[0]?.after.shopId;
  if (!shopId) return;
  const members = await selectTeamRecipients(database, shopId);
  const notifiedIds = changes
    .filter(
      (change) =>
        change.after.customerId ||
        listChangeRecipients(members, change, user.id).length > 0,
    )
    .map(({ after }) => after.id);
  const deliveries = listHandoverDeliveries(members, changes, user.id);
  if (notifiedIds.length === 0 && deliveries.length === 0) return;

  const versionById = await selectBookingVersions(database, notifiedIds);
  const customerJobs: Job[] = [];
  for (const change of changes) {
    const booking = change.after;
    const version = versionById.get(booking.id);
    if (!version) continue;
    const topic = createChangeTopic(change, version);
    const actorSide = user.id === booking.customerId ? 'customer' : 'shop';
    customerJobs.push(...createCustomerJobs(context, booking, topic));
    deliveries.push({
      recipients: listChangeRecipients(members, change, user.id),
      bookingId: booking.id,
      topic: { ...topic, actorId: user.id, actorSide },
    });
  }
  const teamJobs = await createTeamJobs(context, deliveries);
  await insertJobs(database, [...customerJobs, ...teamJobs]);
}

function createChangeTopic(
  { before, after }: BookingChange,
  version: BookingVersion,
): ChangeTopic {
  if (!before) return { type: 'change', before: null, after: version };
  const { status, startAt, staffId, staffName, serviceName } = before;
  return {
    type: 'change',
    before: { status, startAt },
    after: version,
    replaced:
      staffId === after.staffId ? undefined : { staffName, serviceName },
  };
}

/** A customer's change concerns everyone who can see the booking, and a colleague's only its staff member. */
function listChangeRecipients(
  members: TeamRecipient[],
  { after: booking, isSummarized }: BookingChange,
  actorId: string,
): TeamRecipient[] {
  if (isSummarized) return [];
  return members
    .filter(({ userId }) => userId !== actorId)
    .filter((member) =>
      actorId === booking.customerId
        ? canActForStaff(member, booking.staffId)
        : member.staffId === booking.staffId,
    );
}

/** Tells a class's teacher, unless they acted, about all of its bookings at once. */
export async function enqueueClassNotifications(
  context: ShopContext,
  action: Omit<ClassTopic, 'type' | 'actorId'>,
): Promise<void> {
  const { database, shop, user } = context;
  const members = await selectTeamRecipients(database, shop.id);
  const recipients = members.filter(
    ({ userId, staffId }) => userId !== user.id && staffId === action.staffId,
  );
  const topic: ClassTopic = { ...action, type: 'class', actorId: user.id };
  const jobs = await createTeamJobs(context, [
    { recipients, shopId: shop.id, topic },
  ]);
  await insertJobs(database, jobs);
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
  messages: StoredMessage[],
): Promise<void> {
  const jobs: Job[] = [];
  for (const message of messages) {
    const { conversationId, senderId, createdAt } = message;
    const recipientSide = message.senderSide === 'shop' ? 'customer' : 'shop';
    if (recipientSide === 'shop' && context.pushGateway) {
      jobs.push(...(await createMessagePushJobs(context, message)));
    }
    jobs.push({
      task: 'check_unread_message',
      payload: { conversationId, senderId, recipientSide, createdAt },
      delayMs: UNREAD_EMAIL_DELAY_MS,
    });
  }
  await insertJobs(context.database, jobs);
}

export async function enqueueReviewNotifications(
  context: UserContext,
  { id: reviewId, shopId, bookingId }: Review,
): Promise<void> {
  const { database, user } = context;
  const booking = await findBooking(database, shopId, bookingId);
  if (!booking) return;
  const jobs = await createTeamJobs(context, [
    {
      recipients: await listTeamRecipients(database, booking, user.id),
      bookingId,
      topic: { type: 'review', reviewId },
    },
  ]);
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
  { id: messageId, conversationId, senderId }: StoredMessage,
): Promise<Job[]> {
  const { database } = context;
  const conversation = await findConversationState(database, conversationId);
  if (!conversation) return [];
  return createTeamPushJobs(context, [
    {
      recipients: await listTeamRecipients(database, conversation, senderId),
      bookingId: conversation.bookingId,
      topic: { type: 'message', messageId },
    },
  ]);
}
