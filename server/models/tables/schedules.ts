import {
  INTEGER_BOUNDS,
  LENGTH_BOUNDS,
  MAX_TIME_BLOCK_HOURS,
  type MinuteRange,
} from '@dayline/core';
import { lt, lte, sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { checkLength, checkRange, referenceWithinShop } from '../constraints';
import { staffMembers } from './catalog';
import { shops } from './shops';

export const hoursRanges = pgTable(
  'hours_ranges',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    staffId: uuid(),
    weekday: integer().notNull(),
    openMin: integer().notNull(),
    closeMin: integer().notNull(),
  },
  (table) => [
    index('hours_ranges_shop_index').on(table.shopId),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
    checkRange(table.weekday, INTEGER_BOUNDS.weekday),
    checkRange(table.openMin, INTEGER_BOUNDS.openMin),
    checkRange(table.closeMin, INTEGER_BOUNDS.closeMin),
    check('close_after_open', lt(table.openMin, table.closeMin)),
  ],
);

export const daysOff = pgTable(
  'days_off',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    staffId: uuid(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    label: text().notNull(),
  },
  (table) => [
    unique('days_off_client_id_unique').on(table.shopId, table.clientId),
    index('days_off_end_index').on(table.shopId, table.endDate),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
    checkLength(table.label, LENGTH_BOUNDS.label),
    check('date_order', lte(table.startDate, table.endDate)),
  ],
);

export const dateHours = pgTable(
  'date_hours',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    staffId: uuid(),
    date: date().notNull(),
    ranges: jsonb().$type<MinuteRange[]>().notNull(),
    workingStaffIds: uuid().array(),
  },
  (table) => [
    unique('date_hours_date_unique')
      .on(table.shopId, table.date, table.staffId)
      .nullsNotDistinct(),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
    check('has_ranges', sql`jsonb_array_length(ranges) > 0`),
  ],
);

export const timeBlocks = pgTable(
  'time_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    clientId: text(),
    staffId: uuid().notNull(),
    startAt: isoTimestamp().notNull(),
    endAt: isoTimestamp().notNull(),
    label: text().notNull(),
  },
  (table) => [
    unique('time_blocks_client_id_unique').on(
      table.shopId,
      table.staffId,
      table.clientId,
    ),
    index('time_blocks_start_index').on(table.shopId, table.startAt, table.id),
    referenceWithinShop(table.shopId, table.staffId, staffMembers),
    checkLength(table.label, LENGTH_BOUNDS.label),
    check('end_after_start', lt(table.startAt, table.endAt)),
    // Queries rely on it to bound `start_at` from below.
    check(
      'block_length',
      sql`end_at - start_at <= ${MAX_TIME_BLOCK_HOURS} * interval '1 hour'`.inlineParams(),
    ),
  ],
);
