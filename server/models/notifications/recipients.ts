import type { Member, User } from '@dayline/core';
import { eq, sql } from 'drizzle-orm';
import { actorName } from '../bookings/events';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { users } from '../tables/accounts';
import { staffMembers } from '../tables/catalog';
import { memberships } from '../tables/memberships';

export interface TeamRecipient
  extends Member, Pick<User, 'email' | 'emailNotifications'> {
  userId: string;
  name: string | null;
}

const getTeamRecipientsQuery = definePreparedQuery((database) =>
  database
    .select({
      userId: users.id,
      name: actorName,
      email: users.email,
      emailNotifications: users.emailNotifications,
      role: memberships.role,
      staffId: memberships.staffId,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(staffMembers, eq(staffMembers.id, memberships.staffId))
    .where(eq(memberships.shopId, sql.placeholder('shopId')))
    .orderBy(memberships.creationOrder)
    .prepare('select_team_recipients'),
);

export function selectTeamRecipients(
  database: Database,
  shopId: string,
): Promise<TeamRecipient[]> {
  return getTeamRecipientsQuery(database).execute({ shopId });
}
