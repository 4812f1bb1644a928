import type { BookingSettings } from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi } from './use-shop-api';

export function useBookingSettings(): UseQueryResult<BookingSettings> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'booking-settings'),
    queryFn: () => api.getBookingSettings(shopId),
  });
}
