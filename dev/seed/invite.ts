import { INVITE_LIFETIME_DAYS, MS_PER_DAY, toTimestamp } from '@dayline/core';
import type { Database } from '@dayline/server/models/database/index';
import { insertInvite } from '@dayline/server/models/invites';
import { findMembershipByUser } from '@dayline/server/models/memberships';
import { generateCode } from '@dayline/server/services/codes';
import { getByName } from './get-by-name';
import type { Salon } from './salon';

const INVITE_AGE_DAYS = 2;

/** Inserts the owner's open invite for Priya, who has no account. */
export async function insertOpenInvite(
  database: Database,
  { shop, team, nowMs }: Salon,
): Promise<void> {
  const sender = await findMembershipByUser(database, shop.id, shop.ownerId);
  if (!sender) throw new Error(`Owner ${shop.ownerId} has no membership`);
  const remainingDays = INVITE_LIFETIME_DAYS - INVITE_AGE_DAYS;
  await insertInvite(database, {
    shopId: shop.id,
    code: generateCode(),
    role: 'staff',
    staffId: getByName(team, 'Priya').staffId,
    senderMembershipId: sender.id,
    expiresAt: toTimestamp(nowMs + remainingDays * MS_PER_DAY),
  });
}
