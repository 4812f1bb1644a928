import { INVITE_ROLES, ROLES } from '@dayline/core';
import {
  bigint,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { referenceWithinShop } from '../constraints';
import { users } from './accounts';
import { staffMembers } from './catalog';
import { shops } from './shops';

export const membershipRole = pgEnum('membership_role', ROLES);
export const inviteRole = pgEnum('invite_role', INVITE_ROLES);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    creationOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: membershipRole().notNull(),
    staffId: uuid(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    unique('memberships_user_unique').on(table.userId, table.shopId),
    unique('memberships_staff_unique').on(table.shopId, table.staffId),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    creationOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    code: text().notNull().unique(),
    role: inviteRole().notNull(),
    staffId: uuid(),
    // An invite ends with its sender's membership, so nobody can invite themselves back.
    senderMembershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    expiresAt: isoTimestamp().notNull(),
    // Setting null on delete would make the code work again.
    usedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    unique('invites_client_id_unique').on(table.shopId, table.clientId),
    index('invites_sender_index').on(table.senderMembershipId),
    index('invites_used_by_index').on(table.usedBy),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
  ],
);

/** One per membership, so that leaving the shop ends it. */
export const calendarFeeds = pgTable('calendar_feeds', {
  membershipId: uuid()
    .primaryKey()
    .references(() => memberships.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique('calendar_feeds_token_unique'),
  createdAt: isoTimestamp().notNull(),
});
