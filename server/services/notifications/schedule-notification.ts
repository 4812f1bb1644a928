import type { Shop } from '@dayline/core';
import {
  describeAssignment,
  describeClassAction,
  describeUnassignment,
} from '../../emails/schedule-wording';
import type { TeamNotification } from '../../emails/team-wording';
import { selectBookings } from '../../models/bookings/bookings';
import type { Database } from '../../models/database';
import type {
  HandoverTopic,
  ScheduleTopic,
} from '../../models/notifications/jobs';
import type { TeamRecipient } from '../../models/notifications/recipients';
import { findMemberName } from './recipients';

/** Composes nothing for a handover that has since been undone. */
export async function composeScheduleNotification(
  database: Database,
  shop: Shop,
  topic: ScheduleTopic,
  members: TeamRecipient[],
): Promise<TeamNotification | undefined> {
  const actorName = findMemberName(members, topic.actorId) ?? 'A colleague';
  if (topic.type === 'class') {
    return describeClassAction(shop, topic, actorName);
  }
  const bookings = await listStillHandedOver(database, shop.id, topic);
  const describeHandover =
    topic.type === 'assignment' ? describeAssignment : describeUnassignment;
  return describeHandover(shop, { ...topic, bookings }, actorName);
}

async function listStillHandedOver(
  database: Database,
  shopId: string,
  { type, staffId, bookings }: HandoverTopic,
): Promise<HandoverTopic['bookings']> {
  const ownBookings = await selectBookings(
    database,
    shopId,
    { ids: bookings.map(({ id }) => id), staffIds: [staffId] },
    { order: 'asc', limit: bookings.length },
  );
  const ownIds = new Set(ownBookings.map(({ id }) => id));
  return bookings.filter(({ id }) =>
    type === 'assignment' ? ownIds.has(id) : !ownIds.has(id),
  );
}
