import type { BookingSettings, Shop, ShopSetup } from '@dayline/core';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useRuntime } from '../use-runtime';
import { useSession } from '../use-session';
import { useShopApi } from './use-shop-api';

/** Loads the shop that the session names. Screens of an open shop use `useCurrentShop`. */
export function useSelectedShop(): UseQueryResult<Shop> {
  const { api } = useRuntime();
  const { shopId } = useSession();
  return useQuery({
    queryKey: getShopKey(shopId, 'profile'),
    queryFn: shopId === null ? skipToken : () => api.getShop(shopId),
  });
}

export function useSetup(): UseQueryResult<ShopSetup> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'setup'),
    queryFn: () => api.getSetup(shopId),
  });
}

export function useBookingSettings(): UseQueryResult<BookingSettings> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'booking-settings'),
    queryFn: () => api.getBookingSettings(shopId),
  });
}
