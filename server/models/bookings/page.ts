import {
  and,
  asc,
  desc,
  gt,
  gte,
  lt,
  lte,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { bookings } from '../tables/bookings';
import { matchesFilter, type BookingFilter } from './filter';

/** A booking's position in a list; `id` orders the bookings that share a start. */
type BookingSortKey = [startAt: string, id: string];

export interface BookingPage {
  order: 'asc' | 'desc';
  limit: number;
  /** The last booking of the previous page. */
  after?: BookingSortKey;
}

export function getSortColumns({ order }: BookingPage): SQL[] {
  const sortBy = order === 'asc' ? asc : desc;
  return [sortBy(bookings.startAt), sortBy(bookings.id)];
}

/**
 * Matches at least the bookings of `page`. The status index is in date order only
 * within one status, so for several the planner can read all of history in search
 * of a match. Unless two dates bound that, each status gets a page of its own.
 */
export function matchesPage(
  shopId: string,
  filter: BookingFilter,
  page: BookingPage,
): SQL | undefined {
  const { statuses = [], ...otherFields } = filter;
  const isAfterCursor = page.after && isAfter(page.after, page.order);
  if (statuses.length < 2 || (filter.startsFromMs && filter.startsBeforeMs)) {
    return and(matchesFilter(shopId, filter), isAfterCursor);
  }

  const statusPage = new QueryBuilder()
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        sql`${bookings.status} = page_status`,
        matchesFilter(shopId, otherFields),
        isAfterCursor,
      ),
    )
    .orderBy(...getSortColumns(page))
    .limit(page.limit);
  return sql`${bookings.id} = any(array(
    select status_page.id
    from unnest(${sql.param([...new Set(statuses)])}::booking_status[]) as page_status
    cross join lateral ${statusPage} as status_page
  ))`;
}

/**
 * Equal to comparing the row `(startAt, id)`. The planner would take that and a
 * filter's own bound as independent, expect too few rows, and sort them all.
 */
export function isAfter(
  [startAt, id]: BookingSortKey,
  order: BookingPage['order'],
): SQL | undefined {
  const [isAtOrBeyond, isBeyond] = order === 'asc' ? [gte, gt] : [lte, lt];
  return and(
    isAtOrBeyond(bookings.startAt, startAt),
    or(ne(bookings.startAt, startAt), isBeyond(bookings.id, id)),
  );
}
