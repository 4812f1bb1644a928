import type {
  CreateDayOffRequest,
  DateHours,
  DayOff,
  HoursRange,
  ReplaceHoursRequest,
} from '@dayline/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useDeleteItem } from '../saving/use-delete-item';
import { useNow } from '../use-now';
import { useSave, type SaveAction } from '../use-save';
import { upsertItem } from '../saving/upsert-item';
import { useIdempotentCreate } from '../saving/use-idempotent-create';
import { usePartialUpdate } from '../saving/use-partial-update';
import { filterByStaff } from './bookings';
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

/** Loads the hours for single dates, from today on. */
export function useDateHours(): UseQueryResult<DateHours[]> {
  const { api } = useShopApi();
  const { today } = useNow();
  return useShopList(['date-hours'], (shopId) =>
    api.listDateHours(shopId, { from: today }),
  );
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

/** Saves the fields that differ from `original`, or creates a day off if that is undefined. */
export function useSaveDayOff(
  original: DayOff | undefined,
): SaveAction<CreateDayOffRequest, ScheduleChange> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  const createDayOff = useIdempotentCreate<CreateDayOffRequest, DayOff>({
    createEntity: (request) => api.createDayOff(shopId, request),
    updateEntity: ({ id }, values) => api.updateDayOff(shopId, id, values),
  });
  const updateDayOff = usePartialUpdate<CreateDayOffRequest, DayOff>(
    (id, changes) => api.updateDayOff(shopId, id, changes),
  );
  return useSaveSchedule(async (values) => {
    const dayOff = original
      ? await updateDayOff(original, values)
      : await createDayOff(values);
    queryClient.setQueryData<DayOff[]>(
      getShopKey(shopId, 'days-off'),
      (daysOff) => daysOff && upsertItem(daysOff, dayOff),
    );
  });
}

export function useDeleteDayOff(): SaveAction<string, void> {
  const { api } = useShopApi();
  return useDeleteItem(['days-off'], api.deleteDayOff);
}

/** Like `useSave`, and then counts the conflicts. A failed count does not fail the save. */
function useSaveSchedule<Input extends { staffId?: string | null }>(
  sendRequest: (input: Input) => Promise<unknown>,
): SaveAction<Input, ScheduleChange> {
  const { api, shopId } = useShopApi();
  return useSave(async (input) => {
    await sendRequest(input);
    const conflicts = await api.listBookingConflicts(shopId).catch(() => null);
    return {
      conflictCount:
        conflicts &&
        filterByStaff(conflicts.items, input.staffId ?? null).length,
    };
  });
}
