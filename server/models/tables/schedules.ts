import { INTEGER_BOUNDS, LENGTH_BOUNDS } from '@dayline/core';
import { lt, lte } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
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
