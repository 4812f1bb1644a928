/** Constraints that many tables share. Each is named after its column. */
import type { Bounds } from '@dayline/core';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  check,
  foreignKey,
  type CheckBuilder,
  type ForeignKeyBuilder,
  type PgColumn,
} from 'drizzle-orm/pg-core';

export function checkRange(
  column: PgColumn,
  { min, max }: Bounds,
): CheckBuilder {
  return check(
    `${toSnakeCase(column.name)}_range`,
    sql`${column} between ${min} and ${max}`.inlineParams(),
  );
}

export function checkLength(
  column: PgColumn,
  { min, max }: Bounds,
): CheckBuilder {
  return check(
    `${toSnakeCase(column.name)}_length`,
    sql`char_length(${column}) between ${min} and ${max}`.inlineParams(),
  );
}

/** A foreign key that includes the shop, so that `column` cannot name another shop's row. */
export function referenceWithinShop(
  shopIdColumn: PgColumn,
  column: PgColumn,
  target: { shopId: PgColumn; id: PgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name: `${toSnakeCase(column.name)}_within_shop`,
    columns: [shopIdColumn, column],
    foreignColumns: [target.shopId, target.id],
  });
}
