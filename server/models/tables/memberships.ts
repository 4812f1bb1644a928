import { ROLES } from '@dayline/core';
import { bigint, pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { referenceWithinShop } from '../constraints';
import { users } from './accounts';
import { staffMembers } from './catalog';
import { shops } from './shops';

export const membershipRole = pgEnum('membership_role', ROLES);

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
