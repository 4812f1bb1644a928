import type {
  Assignment,
  CoverProposal,
  ReassignmentQuery,
} from '@dayline/core';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useSave, type SaveAction } from '../../use-save';
import { useShopApi } from '../use-shop-api';

/** Uses no cached copy, since any booking can outdate it. Loads nothing without `query`. */
export function useCoverProposal(
  query: ReassignmentQuery | undefined,
): UseQueryResult<CoverProposal> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'cover-proposal', query),
    queryFn: query ? () => api.getCoverProposal(shopId, query) : skipToken,
    gcTime: 0,
  });
}

export function useReassignBookings(): SaveAction<Assignment[], void> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSave(async (assignments) => {
    await api.reassignBookings(shopId, { assignments });
    // The reassigned bookings leave the screen before it refetches.
    queryClient.setQueriesData<CoverProposal>(
      { queryKey: getShopKey(shopId, 'cover-proposal') },
      (proposal) => proposal && omitReassigned(proposal, assignments),
    );
  });
}

function omitReassigned(
  proposal: CoverProposal,
  assignments: Assignment[],
): CoverProposal {
  const reassignedIds = new Set(
    assignments.flatMap(({ bookingId, staffId }) => (staffId ? bookingId : [])),
  );
  const groups = proposal.groups.filter(
    ({ bookings }) => !bookings.some(({ id }) => reassignedIds.has(id)),
  );
  return { ...proposal, groups };
}
