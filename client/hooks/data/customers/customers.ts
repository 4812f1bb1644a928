import {
  hasErrorCode,
  type CreateCustomerProfileRequest,
  type CustomerProfile,
  type CustomerProfileDetail,
  type CustomerProfileQuery,
  type List,
} from '@dayline/core';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  cacheCustomer,
  dropCachedCustomer,
  eraseCachedCustomer,
} from '@/services/customer-cache';
import { getShopKey } from '@/services/query-keys';
import { useIdempotentCreate } from '../../saving/use-idempotent-create';
import { usePartialUpdate } from '../../saving/use-partial-update';
import { useRuntime } from '../../use-runtime';
import { useSave, type SaveAction } from '../../use-save';
import { useShopApi, useShopPages } from '../use-shop-api';

export type CustomerPages = InfiniteData<List<CustomerProfile>>;

interface MergeRequest {
  /** The profile that remains. */
  profileId: string;
  duplicateId: string;
}

export function useCustomerPages(
  query: Partial<CustomerProfileQuery>,
): UseInfiniteQueryResult<CustomerPages> {
  const { api, shopId } = useShopApi();
  return useShopPages(['customers', 'pages', query], (cursor) =>
    api.listCustomerProfiles(shopId, { ...query, cursor }),
  );
}

/** Loads the first page of results for each of `searchTerms`. */
export function useCustomerSearches(
  searchTerms: string[],
): UseQueryResult<List<CustomerProfile>[]> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'customers', 'searches', searchTerms),
    queryFn: () =>
      Promise.all(
        searchTerms.map((q) => api.listCustomerProfiles(shopId, { q })),
      ),
  });
}

export function useCustomerProfile(
  profileId: string | undefined,
): UseQueryResult<CustomerProfileDetail> {
  const { shopId } = useShopApi();
  return useProfileQuery(profileId, {
    queryKey: getShopKey(shopId, 'customers', profileId),
    refetchOnMount: 'always',
  });
}

/** For a booking form: uses no cached copy, whose details a colleague may have corrected or erased. */
export function useLatestCustomerProfile(
  profileId: string | undefined,
): UseQueryResult<CustomerProfileDetail> {
  const { shopId } = useShopApi();
  return useProfileQuery(profileId, {
    queryKey: getShopKey(shopId, 'customers', 'latest', profileId),
    gcTime: 0,
  });
}

/** Loads nothing while `profileId` is undefined. A profile that is not found also leaves the cached lists. */
function useProfileQuery(
  profileId: string | undefined,
  options: UseQueryOptions<CustomerProfileDetail>,
): UseQueryResult<CustomerProfileDetail> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    ...options,
    queryFn: profileId
      ? () => api.getCustomerProfile(shopId, profileId)
      : skipToken,
  });
  const isNotFound = hasErrorCode(query.error, 'not_found');

  useEffect(() => {
    if (profileId && isNotFound)
      dropCachedCustomer(queryClient, shopId, profileId);
  }, [queryClient, shopId, profileId, isNotFound]);

  return query;
}

/** Saves the fields that differ from `original`, or creates a customer if that is undefined. */
export function useSaveCustomer(
  original: (CreateCustomerProfileRequest & { id: string }) | undefined,
): SaveAction<CreateCustomerProfileRequest, CustomerProfileDetail> {
  const { api, shopId } = useShopApi();
  const createCustomer = useIdempotentCreate<
    CreateCustomerProfileRequest,
    CustomerProfileDetail
  >({
    createEntity: (request) => api.createCustomerProfile(shopId, request),
    updateEntity: ({ id }, values) =>
      api.updateCustomerProfile(shopId, id, values),
  });
  const updateCustomer = usePartialUpdate<
    CreateCustomerProfileRequest,
    CustomerProfileDetail
  >((id, changes) => api.updateCustomerProfile(shopId, id, changes));
  return useSaveProfile((values) =>
    original ? updateCustomer(original, values) : createCustomer(values),
  );
}

export function useSetCustomerBlocked(
  profileId: string,
): SaveAction<boolean, CustomerProfileDetail> {
  const { api, shopId } = useShopApi();
  return useSaveProfile((blocked) =>
    api.updateCustomerProfile(shopId, profileId, { blocked }),
  );
}

export function useMergeCustomers(): SaveAction<
  MergeRequest,
  CustomerProfileDetail
> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSaveProfile(async ({ profileId, duplicateId }) => {
    const profile = await api.mergeCustomerProfiles(shopId, profileId, {
      duplicateId,
    });
    dropCachedCustomer(queryClient, shopId, duplicateId);
    // Its screen may be the one that is open.
    void queryClient.resetQueries({
      queryKey: getShopKey(shopId, 'customers', duplicateId),
    });
    return profile;
  });
}

export function useEraseCustomer(): SaveAction<string, void> {
  const runtime = useRuntime();
  const { api, shopId } = useShopApi();
  return useSave(async (profileId) => {
    try {
      await api.eraseCustomerProfile(shopId, profileId);
      eraseCachedCustomer(runtime, shopId, profileId);
    } catch (error) {
      // An earlier attempt whose response was lost may have erased the customer.
      if (hasErrorCode(error, 'not_found'))
        eraseCachedCustomer(runtime, shopId, profileId);
      throw error;
    }
  });
}

function useSaveProfile<Input>(
  sendRequest: (input: Input) => Promise<CustomerProfileDetail>,
): SaveAction<Input, CustomerProfileDetail> {
  const { shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSave(async (input) => {
    const profile = await sendRequest(input);
    cacheCustomer(queryClient, shopId, profile);
    return profile;
  });
}
