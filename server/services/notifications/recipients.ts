/** Who on the team may be told. It is asked when a job is added, and again when it runs. */
import { canActForStaff, toTimestamp, type Booking } from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import { SESSION_IDLE_TIMEOUT_MS } from '../../models/accounts/sessions';
import type { Database } from '../../models/database';
import {
  selectDevicesByUsers,
  type UserDevice,
} from '../../models/notifications/devices';
import {
  selectTeamRecipients,
  type TeamRecipient,
} from '../../models/notifications/recipients';

/** Lists the owners, the managers and the assigned staff member, except `actorId`. */
export async function listTeamRecipients(
  database: Database,
  { shopId, staffId }: Pick<Booking, 'shopId' | 'staffId'>,
  actorId: string | null = null,
): Promise<TeamRecipient[]> {
  const members = await selectTeamRecipients(database, shopId);
  return members.filter(
    (member) => member.userId !== actorId && canActForStaff(member, staffId),
  );
}

export function findMemberName(
  members: TeamRecipient[],
  userId: string,
): string | null | undefined {
  return members.find((member) => member.userId === userId)?.name;
}

/** Lists the devices in the unexpired sessions of `userIds`; none without a push gateway. */
export async function listPushDevices(
  { database, clock, pushGateway }: ServerDependencies,
  userIds: string[],
): Promise<UserDevice[]> {
  if (!pushGateway || userIds.length === 0) return [];
  const usedAfter = toTimestamp(clock.getNowMs() - SESSION_IDLE_TIMEOUT_MS);
  return selectDevicesByUsers(database, userIds, usedAfter);
}
