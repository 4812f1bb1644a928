import type { MembershipSummary } from '@dayline/core';
import type { QueryClient } from '@tanstack/react-query';
import { MEMBERSHIPS_KEY } from './query-keys';

export function getCachedMemberships(
  queryClient: QueryClient,
): MembershipSummary[] | undefined {
  return queryClient.getQueryData(MEMBERSHIPS_KEY);
}

export function findCachedMembership(
  queryClient: QueryClient,
  shopId: string,
): MembershipSummary | undefined {
  return getCachedMemberships(queryClient)?.find(
    (membership) => membership.shopId === shopId,
  );
}
