import { canActForStaff, getCustomerLabel } from '@dayline/core';
import { DeadTokenError } from '../../adapters/push-gateway';
import type { ServerDependencies } from '../../dependencies';
import { describeLaterChange } from '../../emails/booking-wording';
import { renderEmail } from '../../emails/render-email';
import {
  describeChangeToTeam,
  describeClassAction,
  describeMessagesToTeam,
  describeReview,
  describeUnassignment,
  toPush,
  toTeamEmailContent,
  type TeamNotification,
} from '../../emails/team-wording';
import { selectBookings } from '../../models/bookings/bookings';
import { findMessage } from '../../models/chat/messages';
import type { Database } from '../../models/database';
import {
  applyVersion,
  findBookingSnapshot,
  type BookingSnapshot,
} from '../../models/notifications/booking-snapshot';
import { deleteDeviceByToken } from '../../models/notifications/devices';
import type {
  TeamEmailPayload,
  TeamPushPayload,
  TeamTopic,
  UnassignmentTopic,
} from '../../models/notifications/jobs';
import {
  selectTeamRecipients,
  type TeamRecipient,
} from '../../models/notifications/recipients';
import { findUnreadMessages } from '../../models/notifications/unread-messages';
import { findReview } from '../../models/public-page/reviews';
import { deliverEmail } from './deliver-email';
import type { JobContext } from './job-context';
import { listPushDevices } from './recipients';

interface AddressedNotification extends TeamNotification {
  recipient: TeamRecipient;
}

export async function sendTeamEmail(
  context: JobContext,
  payload: TeamEmailPayload,
): Promise<void> {
  const notification = await findNotification(context, payload);
  if (!notification?.recipient.emailNotifications) return;

  const { userId, email } = notification.recipient;
  const content = toTeamEmailContent(context.settings.publicUrl, notification);
  await deliverEmail(context, userId, renderEmail(email, content));
}

export async function sendTeamPush(
  dependencies: ServerDependencies,
  payload: TeamPushPayload,
): Promise<void> {
  const { database, pushGateway, logger } = dependencies;
  const { userId } = payload;
  const device = (await listPushDevices(dependencies, [userId])).find(
    ({ sessionTokenHash }) => sessionTokenHash === payload.sessionTokenHash,
  );
  if (!pushGateway || !device) return;
  const notification = await findNotification(dependencies, payload);
  if (!notification) return;

  try {
    await pushGateway.sendPush(device, toPush(notification));
  } catch (error) {
    if (!(error instanceof DeadTokenError)) throw error;
    await deleteDeviceByToken(database, device.token);
    logger.warn({ userId, reason: error.message }, 'device token deleted');
  }
}

/** Finds nothing if the user may no longer see the booking, or the messages have been read. */
async function findNotification(
  dependencies: ServerDependencies,
  { userId, bookingId, topic }: TeamEmailPayload,
): Promise<AddressedNotification | undefined> {
  const { database } = dependencies;
  const snapshot = await findBookingSnapshot(database, bookingId);
  if (!snapshot) return undefined;
  const members = await selectTeamRecipients(database, snapshot.shop.id);
  const recipient = members.find((member) => member.userId === userId);
  const { staffId } = topic.type === 'unassignment' ? topic : snapshot.booking;
  if (!recipient || !canActForStaff(recipient, staffId)) return undefined;
  const notification = await composeNotification(
    dependencies,
    snapshot,
    topic,
    members,
  );
  return notification && { ...notification, recipient };
}

async function composeNotification(
  { database }: ServerDependencies,
  snapshot: BookingSnapshot,
  topic: TeamTopic,
  members: TeamRecipient[],
): Promise<TeamNotification | undefined> {
  switch (topic.type) {
    case 'change': {
      const actorName =
        topic.actorSide === 'customer'
          ? getCustomerLabel(snapshot.booking)
          : findName(members, topic.actorId);
      return {
        ...describeChangeToTeam(
          applyVersion(snapshot, topic.after),
          topic,
          actorName,
        ),
        notice: describeLaterChange(snapshot, topic),
      };
    }
    case 'unassignment':
      return describeUnassignment(
        snapshot.shop,
        await listStillUnassigned(database, snapshot.shop.id, topic),
        findName(members, topic.actorId),
      );
    case 'class':
      return describeClassAction(
        snapshot,
        topic,
        findName(members, topic.actorId),
      );
    case 'message': {
      const row = await findMessage(database, topic.messageId);
      if (!row) return undefined;
      const message = { ...row.message, photoId: row.photo?.id ?? null };
      return describeMessagesToTeam(snapshot, message.conversationId, {
        messages: [message],
        lastMessage: message,
        totalCount: 1,
      });
    }
    case 'unread_messages': {
      const messages = await findUnreadMessages(database, topic, 'shop');
      return (
        messages &&
        describeMessagesToTeam(snapshot, topic.conversationId, messages)
      );
    }
    case 'review': {
      const review = await findReview(
        database,
        snapshot.shop.id,
        topic.reviewId,
      );
      return review && describeReview(snapshot, review);
    }
  }
}

function findName(
  members: TeamRecipient[],
  userId: string,
): string | null | undefined {
  return members.find((member) => member.userId === userId)?.name;
}

/** Leaves out the bookings that have since been given back. */
async function listStillUnassigned(
  database: Database,
  shopId: string,
  { staffId, bookings }: UnassignmentTopic,
): Promise<UnassignmentTopic['bookings']> {
  const ownBookings = await selectBookings(
    database,
    shopId,
    { ids: bookings.map(({ id }) => id), staffIds: [staffId] },
    { order: 'asc', limit: bookings.length },
  );
  const ownIds = new Set(ownBookings.map(({ id }) => id));
  return bookings.filter(({ id }) => !ownIds.has(id));
}
