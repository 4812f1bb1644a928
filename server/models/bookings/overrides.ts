import {
  ACTIVE_STATUSES,
  toTimestamp,
  type ConflictCause,
  type Interval,
} from '@dayline/core';
import { and, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database';
import { definePreparedQuery, hideFromPlanner } from '../prepared-query';
import { bookings } from '../tables/bookings';

/** The time that a block or a day off reserves. */
export interface ReservedTime extends Interval {
  /** Null stands for everyone. */
  staffId: string | null;
}

interface OverrideFilter {
  cause: ConflictCause;
  current: ReservedTime;
  /** Undefined for a new block or day off. */
  previous: ReservedTime | undefined;
  /** Inclusive. It bounds the scan of the index on `startAt`. */
  startsFromMs: number;
}

const NO_RESERVED_TIME: ReservedTime = { staffId: null, startMs: 0, endMs: 0 };

/** Matches a booking that, buffer included, overlaps the `ReservedTime` in the parameters that start with `prefix`. */
function overlapsReservedTime(prefix: string): SQL {
  const { staffId, startAt, endAt, bufferMin } = bookings;
  const reservedStaffId = hideFromPlanner(`${prefix}StaffId`, 'uuid');
  return sql`(
    ${staffId} = coalesce(${reservedStaffId}, ${staffId})
    and ${lt(startAt, sql.placeholder(`${prefix}EndAt`))}
    and ${endAt} + make_interval(mins => ${bufferMin}) > ${sql.placeholder(`${prefix}StartAt`)}
  )`;
}

function toParameters(
  prefix: string,
  { staffId, startMs, endMs }: ReservedTime,
): Record<string, string | null> {
  return {
    [`${prefix}StaffId`]: staffId,
    [`${prefix}StartAt`]: toTimestamp(startMs),
    [`${prefix}EndAt`]: toTimestamp(endMs),
  };
}

const getRemoveQuery = definePreparedQuery((database) => {
  const cause = sql.placeholder('cause');
  const { overriddenConflicts } = bookings;
  return database
    .update(bookings)
    .set({
      overriddenConflicts: sql`array_remove(${overriddenConflicts}, ${cause})`,
    })
    .where(
      and(
        eq(bookings.shopId, sql.placeholder('shopId')),
        inArray(bookings.status, ACTIVE_STATUSES).inlineParams(),
        gte(bookings.startAt, sql.placeholder('startsFrom')),
        sql`${cause} = any(${overriddenConflicts})`,
        overlapsReservedTime('current'),
        sql`not ${overlapsReservedTime('previous')}`,
      ),
    )
    .prepare('remove_overridden_conflict');
});

/** Removes `cause` from the `overriddenConflicts` of the pending and confirmed bookings that overlap `current` and not `previous`. */
export async function removeOverriddenConflict(
  database: Database,
  shopId: string,
  { cause, current, previous = NO_RESERVED_TIME, startsFromMs }: OverrideFilter,
): Promise<void> {
  await getRemoveQuery(database).execute({
    shopId,
    cause,
    startsFrom: toTimestamp(startsFromMs),
    ...toParameters('current', current),
    ...toParameters('previous', previous),
  });
}
