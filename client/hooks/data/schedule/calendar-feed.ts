import type { CalendarFeed, NewCalendarFeed } from '@dayline/core';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useSave, type SaveAction } from '../../use-save';
import { useShopApi } from '../use-shop-api';

function getFeedKey(shopId: string): QueryKey {
  return getShopKey(shopId, 'calendar-feed');
}

export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getFeedKey(shopId),
    queryFn: () => api.getCalendarFeed(shopId),
  });
}

/** `onCreate` gets the only copy of the URL, also if the caller has unmounted. */
export function useCreateCalendarFeed(
  onCreate: (newFeed: NewCalendarFeed) => void,
): SaveAction<void, void> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSave(async () => {
    const newFeed = await api.createCalendarFeed(shopId);
    queryClient.setQueryData(getFeedKey(shopId), {
      createdAt: newFeed.createdAt,
    });
    onCreate(newFeed);
  });
}

export function useDeleteCalendarFeed(): SaveAction<void, void> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSave(async () => {
    await api.deleteCalendarFeed(shopId);
    queryClient.setQueryData(getFeedKey(shopId), { createdAt: null });
  });
}
