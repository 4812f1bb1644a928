import { canActForStaff, getCustomerLabel } from '@dayline/core';
import { DeadTokenError } from '../../adapters/push-gateway';
import type { ServerDependencies } from '../../dependencies';
import { describeLaterChange } from '../../emails/booking-wording';
import { renderEmail } from '../../emails/render-email';
import {
  describeChangeToTeam,
  describeMessagesToTeam,
  describeReview,
  toPush,
  toTeamEmailContent,
  type TeamNotification,
} from '../../emails/team-wording';
import { findMessage } from '../../models/chat/messages';
import {
  applyVersion,
  findBookingSnapshot,
  type BookingSnapshot,
} from '../../models/notifications/booking-snapshot';
import { deleteDeviceByToken } from '../../models/notifications/devices';
import type {
  TeamBookingTopic,
  TeamEmailPayload,
  TeamPushPayload,
} from '../../models/notifications/jobs';
import {
  selectTeamRecipients,
  type TeamRecipient,
} from '../../models/notifications/recipients';
import { findUnreadMessages } from '../../models/notifications/unread-messages';
import { findReview } from '../../models/public-page/reviews';
import { findShop } from '../../models/shops';
import { deliverEmail } from './deliver-email';
import type { JobContext } from './job-context';
import { findMemberName, listPushDevices } from './recipients';
import { composeScheduleNotification } from './schedule-notification';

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

/** Finds nothing if the user may no longer see the booking or the schedule, or the messages have been read. */
async function findNotification(
  dependencies: ServerDependencies,
  payload: TeamEmailPayload,
): Promise<AddressedNotification | undefined> {
  const { database } = dependencies;
  if ('shopId' in payload) {
    const { userId, shopId, topic } = payload;
    const shop = await findShop(database, shopId);
    const members = await selectTeamRecipients(database, shopId);
    const recipient = findRecipient(members, userId, topic.staffId);
    if (!shop || !recipient) return undefined;
    const notification = await composeScheduleNotification(
      database,
      shop,
      topic,
      members,
    );
    return notification && { ...notification, recipient };
  }

  const { userId, bookingId, topic } = payload;
  const snapshot = await findBookingSnapshot(database, bookingId);
  if (!snapshot) return undefined;
  const members = await selectTeamRecipients(database, snapshot.shop.id);
  const recipient = findRecipient(members, userId, snapshot.booking.staffId);
  if (!recipient) return undefined;
  const notification = await composeBookingNotification(
    dependencies,
    snapshot,
    topic,
    members,
  );
  return notification && { ...notification, recipient };
}

function findRecipient(
  members: TeamRecipient[],
  userId: string,
  staffId: string,
): TeamRecipient | undefined {
  return members.find(
    (member) => member.userId === userId && canActForStaff(member, staffId),
  );
}

async function composeBookingNotification(
  { database }: ServerDependencies,
  snapshot: BookingSnapshot,
  topic: TeamBookingTopic,
  members: TeamRecipient[],
): Promise<TeamNotification | undefined> {
  switch (topic.type) {
    case 'change': {
      const actorName =
        topic.actorSide === 'customer'
          ? getCustomerLabel(snapshot.booking)
          : findMemberName(members, topic.actorId);
      return {
        ...describeChangeToTeam(
          applyVersion(snapshot, topic.after),
          topic,
          actorName,
        ),
        notice: describeLaterChange(snapshot, topic),
      };
    }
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
