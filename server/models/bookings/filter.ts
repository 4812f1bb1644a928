import {
  ACTIVE_STATUSES,
  INTEGER_BOUNDS,
  MS_PER_MINUTE,
  toTimestamp,
  type BookingStatus,
} from '@dayline/core';
import {
  and,
  eq,
  gt,
  gte,
  inArray,
  like,
  lt,
  lte,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { bookings } from '../tables/bookings';
import { containsPart, TRIGRAM_LENGTH } from '../text-search';

const MAX_DURATION_MS = INTEGER_BOUNDS.durationMin.max * MS_PER_MINUTE;

/** Matches a booking whose customer's name or phone number contains the given part. */
export interface CustomerSearch {
  name: string;
  phoneDigits?: string;
  /** False if the filter's dates leave out history, all of which the search index would read. */
  usesIndex: boolean;
}

/** A booking must match every field that is given. */
export interface BookingFilter {
  ids?: string[];
  excludedIds?: string[];
  staffIds?: string[];
  serviceId?: string;
  customerProfileId?: string;
  statuses?: BookingStatus[];
  startsAtMs?: number[];
  /** Inclusive. */
  startsFromMs?: number;
  /** Exclusive. */
  startsBeforeMs?: number;
  /** Inclusive. */
  endsByMs?: number;
  /** Pending or confirmed, and not ended at this instant. */
  upcomingAtMs?: number;
  search?: CustomerSearch;
}

export function matchesFilter(
  shopId: string,
  filter: BookingFilter,
): SQL | undefined {
  const { staffIds, serviceId, customerProfileId, statuses, search } = filter;
  const { startsAtMs, startsFromMs, startsBeforeMs } = filter;
  const { ids, excludedIds, endsByMs, upcomingAtMs } = filter;
  return and(
    eq(bookings.shopId, shopId),
    ids && inArray(bookings.id, ids),
    excludedIds && notInArray(bookings.id, excludedIds),
    startsAtMs && inArray(bookings.startAt, startsAtMs.map(toTimestamp)),
    staffIds && inArray(bookings.staffId, staffIds),
    statuses && inArray(bookings.status, statuses),
    search && matchesCustomer(search),
    serviceId ? eq(bookings.serviceId, serviceId) : undefined,
    customerProfileId
      ? eq(bookings.customerProfileId, customerProfileId)
      : undefined,
    startsFromMs ? gte(bookings.startAt, toTimestamp(startsFromMs)) : undefined,
    startsBeforeMs
      ? lt(bookings.startAt, toTimestamp(startsBeforeMs))
      : undefined,
    endsByMs ? lte(bookings.endAt, toTimestamp(endsByMs)) : undefined,
    upcomingAtMs ? isUpcoming(upcomingAtMs) : undefined,
  );
}

export function isUpcoming(nowMs: number): SQL | undefined {
  return and(
    inArray(bookings.status, ACTIVE_STATUSES),
    gt(bookings.endAt, toTimestamp(nowMs)),
    // Implied by the line above, but the indexes are on `startAt`.
    canEndAfter(nowMs),
  );
}

export function canEndAfter(instantMs: number): SQL {
  return gt(bookings.startAt, toTimestamp(instantMs - MAX_DURATION_MS));
}

function matchesCustomer({
  name,
  phoneDigits,
  usesIndex,
}: CustomerSearch): SQL | undefined {
  return or(
    usesIndex ? matchesNameByIndex(name) : matchesName(name),
    phoneDigits
      ? like(bookings.customerPhoneDigits, `%${phoneDigits}%`)
      : undefined,
  );
}

function matchesName(name: string): SQL {
  return sql`strpos(${bookings.customerNameFolded}, fold_text(${name})) > 0`;
}

/**
 * Equal to `matchesName`. The trigrams around a space are the most common and so
 * the slowest, and looking up each word leaves them out. A short word needs them.
 */
function matchesNameByIndex(name: string): SQL | undefined {
  const words = name.split(' ');
  const hasShortWord = words.some((word) => word.length < TRIGRAM_LENGTH);
  if (words.length === 1 || hasShortWord) return matchesNamePart(name);
  return and(...words.map(matchesNamePart), matchesName(name));
}

function matchesNamePart(part: string): SQL {
  return containsPart(
    {
      folded: bookings.customerNameFolded,
      bigrams: bookings.customerNameBigrams,
    },
    part,
  );
}
