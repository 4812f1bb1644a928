import type { CustomerProfile } from '@dayline/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi } from '../use-shop-api';

/** About as many as fit between a field and the keyboard. */
const SUGGESTION_COUNT = 4;

/** Returns the first customers that match `searchTerm`; none if the search fails or the phone is offline. */
export function useCustomerSuggestions(searchTerm: string): CustomerProfile[] {
  const { api, shopId } = useShopApi();
  const { data, isPaused } = useQuery({
    queryKey: getShopKey(shopId, 'customers', 'suggestions', searchTerm),
    queryFn: () =>
      api.listCustomerProfiles(shopId, {
        q: searchTerm,
        limit: SUGGESTION_COUNT,
      }),
    placeholderData: keepPreviousData,
  });
  return data && !isPaused ? data.items : [];
}
