import type {
  BookingSettings,
  UpdateBookingSettingsRequest,
} from '@dayline/core';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useSave, type SaveAction } from '../use-save';
import { usePartialUpdate } from '../saving/use-partial-update';
import { useShopApi } from './use-shop-api';

interface SettingsEdit {
  original: UpdateBookingSettingsRequest;
  values: UpdateBookingSettingsRequest;
}

export function useBookingSettings(): UseQueryResult<BookingSettings> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'booking-settings'),
    queryFn: () => api.getBookingSettings(shopId),
  });
}

/** Saves the fields of `values` that differ from `original`. */
export function useUpdateBookingSettings(): SaveAction<SettingsEdit, void> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  const updateSettings = usePartialUpdate<
    UpdateBookingSettingsRequest,
    BookingSettings
  >(api.updateBookingSettings);
  return useSave(async ({ original, values }) => {
    const settings = await updateSettings({ ...original, id: shopId }, values);
    queryClient.setQueryData(getShopKey(shopId, 'booking-settings'), settings);
  });
}
