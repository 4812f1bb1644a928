import type { Member, User } from '@dayline/core';
import { eq, sql } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { users } from '../tables/accounts';
import { memberships } from '../tables/memberships';

export interface CustomerRecipient extends Pick<
  User,
  'email' | 'reminderEmails'
> {
  unsubscribeToken: string;
}

export interface TeamRecipient
  extends Member, Pick<User, 'email' | 'emailNotifications'> {
  userId: string;
}

export function findCustomerRecipient(
  database: Database,
  userId: string,
): Promise<CustomerRecipient | undefined> {
  return database
    .select({
      email: users.email,
      reminderEmails: users.reminderEmails,
      unsubscribeToken: users.unsubscribeToken,
    })
    .from(users)
    .where(eq(users.id, userId))
    .then(getOptionalRow);
}

const getTeamRecipientsQuery = definePreparedQuery((database) =>
  database
    .select({
      userId: users.id,
      email: users.email,
      emailNotifications: users.emailNotifications,
      role: memberships.role,
      staffId: memberships.staffId,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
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
