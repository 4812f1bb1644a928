import type { QueryClient } from '@tanstack/react-query';
import { refreshQueries } from '@/services/query-client';
import { getKeyName, getShopKey } from '@/services/query-keys';

/** The queries that hold a part of the schedule or the team, or figures that follow from them. */
const SCHEDULE_QUERY_NAMES = new Set<unknown>([
  'booking-conflicts',
  'cover-proposal',
  'date-hours',
  'days-off',
  'hours',
  'invites',
  'past-date-hours',
  'services',
  'slots',
  'staff',
  'team-members',
  'time-blocks',
]);

/** Refetches those of the shop's schedule queries that are in use, and marks the others as stale. */
export function refreshSchedule(
  queryClient: QueryClient,
  shopId: string,
): Promise<void> {
  return refreshQueries(queryClient, {
    queryKey: getShopKey(shopId),
    predicate: ({ queryKey }) => SCHEDULE_QUERY_NAMES.has(getKeyName(queryKey)),
  });
}
