import {
  CONFIRM_MODES,
  INTEGER_BOUNDS,
  LENGTH_BOUNDS,
  SHOP_CATEGORIES,
  SHOP_STATUSES,
  SHOP_VISIBILITIES,
  SLOT_STEPS_MIN,
  type SlotStepMin,
} from '@dayline/core';
import { inArray, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { checkLength, checkRange } from '../constraints';
import { users } from './accounts';

export const shopCategory = pgEnum('shop_category', SHOP_CATEGORIES);
export const shopStatus = pgEnum('shop_status', SHOP_STATUSES);
export const shopVisibility = pgEnum('shop_visibility', SHOP_VISIBILITIES);
export const confirmMode = pgEnum('confirm_mode', CONFIRM_MODES);

export const shops = pgTable(
  'shops',
  {
    id: uuid().primaryKey().defaultRandom(),
    clientId: text(),
    slug: text().notNull().unique(),
    name: text().notNull(),
    nameFolded: text().generatedAlwaysAs(sql`fold_text(name)`),
    category: shopCategory().notNull(),
    description: text().notNull(),
    addressText: text().notNull(),
    addressFolded: text().generatedAlwaysAs(sql`fold_text(address_text)`),
    timezone: text().notNull(),
    currency: text().notNull(),
    countryCode: text(),
    phone: text(),
    status: shopStatus().notNull().default('draft'),
    visibility: shopVisibility().notNull().default('public'),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    unique('shops_client_id_unique').on(table.ownerId, table.clientId),
    checkLength(table.name, LENGTH_BOUNDS.shopName),
    checkLength(table.description, LENGTH_BOUNDS.paragraph),
    checkLength(table.addressText, LENGTH_BOUNDS.line),
    checkLength(table.phone, LENGTH_BOUNDS.phone),
  ],
);

/** The slugs of deleted shops. Printed links still name them, so no stranger may take one. */
export const retiredSlugs = pgTable(
  'retired_slugs',
  {
    slug: text().primaryKey(),
    /** The owner who deleted the shop, and who alone can use the slug again. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index('retired_slugs_owner_index').on(table.ownerId)],
);

export const bookingSettings = pgTable(
  'booking_settings',
  {
    shopId: uuid()
      .primaryKey()
      .references(() => shops.id, { onDelete: 'cascade' }),
    leadTimeMin: integer().notNull(),
    advanceDays: integer().notNull(),
    slotStepMin: integer().$type<SlotStepMin>().notNull(),
    confirmMode: confirmMode().notNull(),
    cancelCutoffHours: integer().notNull(),
    notePrompt: text(),
  },
  (table) => [
    checkRange(table.leadTimeMin, INTEGER_BOUNDS.leadTimeMin),
    checkRange(table.advanceDays, INTEGER_BOUNDS.advanceDays),
    checkRange(table.cancelCutoffHours, INTEGER_BOUNDS.cancelCutoffHours),
    checkLength(table.notePrompt, LENGTH_BOUNDS.line),
    check(
      'slot_step_min_values',
      inArray(table.slotStepMin, SLOT_STEPS_MIN).inlineParams(),
    ),
  ],
);

export const accessCodes = pgTable(
  'access_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    creationOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    code: text().notNull(),
    label: text().notNull(),
    active: boolean().notNull().default(true),
    uses: integer().notNull().default(0),
  },
  (table) => [
    unique('access_codes_code_unique').on(table.shopId, table.code),
    unique('access_codes_client_id_unique').on(table.shopId, table.clientId),
    checkLength(table.code, LENGTH_BOUNDS.accessCode),
    checkLength(table.label, LENGTH_BOUNDS.label),
  ],
);
