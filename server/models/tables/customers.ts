import { LENGTH_BOUNDS } from '@dayline/core';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { checkLength, referenceWithinShop } from '../constraints';
import { shops } from './shops';

export const customerProfiles = pgTable(
  'customer_profiles',
  {
    id: uuid().notNull().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    /** Where several profiles match, the earliest wins. Those of one import share `createdAt`. */
    creationOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    notes: text().notNull().default(''),
    blocked: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shopId, table.id] }),
    uniqueIndex('customer_profiles_client_id_unique')
      .on(table.shopId, table.clientId)
      .where(isNotNull(table.clientId)),
    uniqueIndex('customer_profiles_email_unique')
      .on(table.shopId, table.email)
      .where(isNotNull(table.email)),
    index('customer_profiles_phone_index')
      .on(table.shopId, table.phone)
      .where(isNotNull(table.phone)),
    checkLength(table.name, LENGTH_BOUNDS.name),
    checkLength(table.phone, LENGTH_BOUNDS.phone),
    checkLength(table.notes, LENGTH_BOUNDS.paragraph),
  ],
);

/** The contact details of a merged duplicate. They go on matching, and blocking, as those of its profile. */
export const customerAliases = pgTable(
  'customer_aliases',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid().notNull(),
    profileId: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    email: text(),
  },
  (table) => [
    index('customer_aliases_profile_index').on(table.shopId, table.profileId),
    uniqueIndex('customer_aliases_email_unique').on(table.shopId, table.email),
    index('customer_aliases_phone_index').on(table.shopId, table.phone),
    referenceWithinShop(
      table.shopId,
      table.profileId,
      customerProfiles,
    ).onDelete('cascade'),
  ],
);
