/** A shop's services, staff and photos. They reference each other, so they share a file. */
import {
  DURATION_STEP_MIN,
  INTEGER_BOUNDS,
  LENGTH_BOUNDS,
  PHOTO_KINDS,
  type StartTime,
} from '@dayline/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { checkLength, checkRange, referenceWithinShop } from '../constraints';
import { shops } from './shops';

export const photoKind = pgEnum('photo_kind', PHOTO_KINDS);

export const services = pgTable(
  'services',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    name: text().notNull(),
    nameFolded: text().generatedAlwaysAs(sql`fold_text(name)`),
    description: text().notNull().default(''),
    priceMinor: integer().notNull(),
    durationMin: integer().notNull(),
    capacity: integer().notNull(),
    bufferMin: integer().notNull(),
    /** A time stays when its teacher stops performing the service, so that a class never falls back to the grid. */
    startTimes: jsonb().$type<StartTime[]>().notNull().default([]),
    sortOrder: integer().notNull(),
    active: boolean().notNull().default(true),
    deletedAt: isoTimestamp(),
  },
  (table) => [
    unique('services_shop_key').on(table.shopId, table.id),
    unique('services_client_id_unique').on(table.shopId, table.clientId),
    index('services_search_index').using(
      'gin',
      table.nameFolded.op('gin_trgm_ops'),
    ),
    checkLength(table.name, LENGTH_BOUNDS.name),
    checkLength(table.description, LENGTH_BOUNDS.paragraph),
    checkRange(table.priceMinor, INTEGER_BOUNDS.priceMinor),
    checkRange(table.durationMin, INTEGER_BOUNDS.durationMin),
    checkRange(table.capacity, INTEGER_BOUNDS.capacity),
    checkRange(table.bufferMin, INTEGER_BOUNDS.bufferMin),
    check(
      'duration_min_step',
      sql`${table.durationMin} % ${DURATION_STEP_MIN} = 0`.inlineParams(),
    ),
  ],
);

export const staffMembers = pgTable(
  'staff_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    creationOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    displayName: text().notNull(),
    title: text().notNull().default(''),
    bio: text().notNull().default(''),
    photoId: uuid(),
    active: boolean().notNull().default(true),
    deletedAt: isoTimestamp(),
  },
  (table): PgTableExtraConfigValue[] => [
    unique('staff_members_shop_key').on(table.shopId, table.id),
    unique('staff_members_client_id_unique').on(table.shopId, table.clientId),
    referenceWithinShop(table.shopId, table.photoId, photos),
    checkLength(table.displayName, LENGTH_BOUNDS.name),
    checkLength(table.title, LENGTH_BOUNDS.label),
    checkLength(table.bio, LENGTH_BOUNDS.paragraph),
  ],
);

export const staffServices = pgTable(
  'staff_services',
  {
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    staffId: uuid().notNull(),
    serviceId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.staffId] }),
    index('staff_services_shop_index').on(table.shopId),
    index('staff_services_staff_index').on(table.staffId),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
    referenceWithinShop(table.shopId, table.serviceId, services),
  ],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    kind: photoKind().notNull(),
    targetId: uuid(),
    // A foreign key names one table, so `targetId` is copied to a column for each.
    serviceId: uuid().generatedAlwaysAs(
      sql`case when kind = 'service' then target_id end`,
    ),
    staffId: uuid().generatedAlwaysAs(
      sql`case when kind in ('staff', 'work') then target_id end`,
    ),
    objectKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    caption: text().notNull().default(''),
    sortOrder: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table): PgTableExtraConfigValue[] => [
    unique('photos_shop_key').on(table.shopId, table.id),
    unique('photos_client_id_unique').on(table.shopId, table.clientId),
    referenceWithinShop(table.shopId, table.serviceId, services),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
    checkLength(table.caption, LENGTH_BOUNDS.line),
    check(
      'target_id_by_kind',
      sql`kind = 'work' or (kind = 'shop') = (target_id is null)`,
    ),
  ],
);
