import type {
  CreateDayOffRequest,
  DayOff,
  HoursRange,
  ReplaceHoursRequest,
} from '@dayline/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useClientId } from '../use-client-id';
import { useSave, type SaveAction } from '../use-save';
import { useShopApi, useShopList } from './use-shop-api';

export interface ScheduleChange {
  /** The upcoming bookings outside the new schedule; null if they could not be loaded. */
  conflictCount: number | null;
}

export function useHours(): UseQueryResult<HoursRange[]> {
  const { api } = useShopApi();
  return useShopList(['hours'], api.listHours);
}

export function useDaysOff(): UseQueryResult<DayOff[]> {
  const { api } = useShopApi();
  return useShopList(['days-off'], api.listDaysOff);
}

export function useReplaceHours(): SaveAction<
  ReplaceHoursRequest,
  ScheduleChange
> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSaveSchedule(async (request) => {
    const { items } = await api.replaceHours(shopId, request);
    // A saved form follows the cache, so it would show the old hours until the refetch.
    queryClient.setQueryData(getShopKey(shopId, 'hours'), items);
  });
}

/** Updates the day off `dayOffId`, or creates one if that is undefined. */
export function useSaveDayOff(
  dayOffId: string | undefined,
): SaveAction<CreateDayOffRequest, ScheduleChange> {
  const { api, shopId } = useShopApi();
  const clientId = useClientId();
  return useSaveSchedule((request) =>
    dayOffId === undefined
      ? api.createDayOff(shopId, { ...request, clientId })
      : api.updateDayOff(shopId, dayOffId, request),
  );
}

export function useDeleteDayOff(): SaveAction<string, void> {
  const { api, shopId } = useShopApi();
  return useSave((dayOffId) => api.deleteDayOff(shopId, dayOffId));
}

/** Like `useSave`, and then counts the conflicts. A failed count does not fail the save. */
function useSaveSchedule<Input>(
  sendRequest: (input: Input) => Promise<unknown>,
): SaveAction<Input, ScheduleChange> {
  const { api, shopId } = useShopApi();
  return useSave(async (input) => {
    await sendRequest(input);
    const conflicts = await api.listBookingConflicts(shopId).catch(() => null);
    return { conflictCount: conflicts?.items.length ?? null };
  });
}
