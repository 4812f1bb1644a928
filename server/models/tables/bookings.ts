import {
  ACTIVE_STATUSES,
  BOOKING_SOURCES,
  BOOKING_STATUSES,
  INTEGER_BOUNDS,
  LENGTH_BOUNDS,
  type ConflictCause,
  type Contact,
} from '@dayline/core';
import { inArray, isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { checkLength, checkRange, referenceWithinShop } from '../constraints';
import { toBigrams, toDigits } from '../text-search';
import { users } from './accounts';
import { services, staffMembers } from './catalog';
import { customerProfiles } from './customers';
import { shops } from './shops';

export const bookingStatus = pgEnum('booking_status', BOOKING_STATUSES);
export const bookingSource = pgEnum('booking_source', BOOKING_SOURCES);

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    serviceId: uuid().notNull(),
    serviceName: text().notNull(),
    staffId: uuid().notNull(),
    customerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    customerProfileId: uuid(),
    /** The fields of the profile whose values came from this booking, so that a correction can follow them. */
    suppliedProfileFields: text()
      .array()
      .$type<(keyof Contact)[]>()
      .notNull()
      .default([]),
    customerName: text().notNull(),
    isWalkIn: boolean().notNull().default(false),
    customerNameFolded: text().generatedAlwaysAs(sql`fold_text(customer_name)`),
    customerNameBigrams: text().generatedAlwaysAs(
      toBigrams(sql`fold_text(customer_name)`),
    ),
    customerPhone: text(),
    customerPhoneDigits: text().generatedAlwaysAs(
      toDigits(sql`customer_phone`),
    ),
    customerEmail: text(),
    startAt: isoTimestamp().notNull(),
    endAt: isoTimestamp().notNull(),
    durationMin: integer().notNull(),
    bufferMin: integer().notNull(),
    partySize: integer().notNull(),
    // A service's price times `partySize` can exceed a 32-bit integer.
    priceMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    note: text().notNull().default(''),
    status: bookingStatus().notNull(),
    statusReason: text(),
    source: bookingSource().notNull(),
    overriddenConflicts: text()
      .array()
      .$type<ConflictCause[]>()
      .notNull()
      .default([]),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    unique('bookings_shop_key').on(table.shopId, table.id),
    unique('bookings_staff_key').on(table.shopId, table.id, table.staffId),
    // Not unique, since two users can choose the same `clientId`.
    index('bookings_client_id_index')
      .on(table.shopId, table.clientId)
      .where(isNotNull(table.clientId)),
    index('bookings_start_index').on(table.shopId, table.startAt, table.id),
    index('bookings_staff_index').on(table.staffId, table.startAt, table.id),
    index('bookings_service_index').on(
      table.serviceId,
      table.startAt,
      table.id,
    ),
    index('bookings_status_index').on(
      table.shopId,
      table.status,
      table.startAt,
      table.id,
    ),
    // Active bookings sort after all of history, which the other indexes would read first.
    index('bookings_active_index')
      .on(table.shopId, table.startAt, table.id)
      .where(inArray(table.status, ACTIVE_STATUSES).inlineParams()),
    index('bookings_customer_index')
      .on(table.customerId, table.startAt, table.id)
      .where(isNotNull(table.customerId)),
    // Without `shopId`, the foreign key check of each deleted profile can read all of the shop's bookings.
    index('bookings_profile_index').on(
      table.customerProfileId,
      table.shopId,
      table.startAt,
      table.id,
    ),
    // The triggers of the migration `maintain_customer_list` keep its pending list short.
    index('bookings_search_index').using(
      'gin',
      table.customerNameFolded.op('gin_trgm_ops'),
      table.customerNameBigrams.op('gin_trgm_ops'),
      table.customerPhoneDigits.op('gin_trgm_ops'),
    ),
    referenceWithinShop(table.shopId, table.serviceId, services),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
    referenceWithinShop(
      table.shopId,
      table.customerProfileId,
      customerProfiles,
    ),
    checkLength(table.customerName, { ...LENGTH_BOUNDS.name, min: 0 }),
    checkLength(table.customerPhone, LENGTH_BOUNDS.phone),
    checkLength(table.note, LENGTH_BOUNDS.paragraph),
    checkLength(table.statusReason, LENGTH_BOUNDS.paragraph),
    checkRange(table.durationMin, INTEGER_BOUNDS.durationMin),
    checkRange(table.bufferMin, INTEGER_BOUNDS.bufferMin),
    checkRange(table.partySize, INTEGER_BOUNDS.partySize),
    check('price_minor_range', sql`price_minor >= 0`),
    check(
      'end_at_matches_duration',
      sql`end_at - start_at = duration_min * interval '1 minute'`,
    ),
  ],
);

export const bookingEvents = pgTable(
  'booking_events',
  {
    id: uuid().notNull().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    creationOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    fromStatus: bookingStatus(),
    toStatus: bookingStatus().notNull(),
    fromStartAt: isoTimestamp(),
    toStartAt: isoTimestamp(),
    // No foreign keys, which would each need an index: a staff member's row lasts as long as its shop.
    fromStaffId: uuid(),
    toStaffId: uuid(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: isoTimestamp().notNull(),
  },
  (table) => [
    // Deleting an account rewrites all of its events, in every index that holds them.
    primaryKey({ columns: [table.bookingId, table.id] }),
    index('booking_events_actor_index')
      .on(table.actorId)
      .where(isNotNull(table.actorId)),
  ],
);
