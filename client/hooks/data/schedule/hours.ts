import type {
  Booking,
  CreateDayOffRequest,
  DateHours,
  DayOff,
  HoursRange,
  HoursSchedule,
  ReplaceDateHoursRequest,
  ReplaceHoursRequest,
} from '@dayline/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useDeleteItem } from '../../saving/use-delete-item';
import { useCurrentShop } from '../../use-current-shop';
import { useFormatter } from '../../use-formatter';
import { useNow } from '../../use-now';
import { useSave, type SaveAction } from '../../use-save';
import { upsertItem } from '../../saving/upsert-item';
import { useIdempotentCreate } from '../../saving/use-idempotent-create';
import { usePartialUpdate } from '../../saving/use-partial-update';
import { filterByStaff } from '../bookings/bookings';
import { combineQueries, type Loadable } from '../loadable';
import { useShopApi, useShopList } from '../use-shop-api';

export interface ScheduleChange {
  /** The conflicts that the change concerns; null if they could not be loaded. */
  conflicts: Booking[] | null;
}

/** With the ids and labels that screens need. */
export interface StoredHoursSchedule extends HoursSchedule {
  hours: HoursRange[];
  daysOff: DayOff[];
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

/** Loads a schedule without time blocks that is complete from today on. */
export function useHoursSchedule(): Loadable<StoredHoursSchedule> {
  const { timezone } = useCurrentShop().shop;
  const query = combineQueries({
    hours: useHours(),
    daysOff: useDaysOff(),
    dateHours: useDateHours(),
  });
  return { ...query, data: query.data && { ...query.data, timezone } };
}

export function useReplaceDateHours(): SaveAction<
  ReplaceDateHoursRequest,
  ScheduleChange
> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  const formatter = useFormatter();
  return useSaveSchedule(
    async (request) => {
      const saved = await api.replaceDateHours(shopId, request);
      queryClient.setQueryData<DateHours[]>(
        getShopKey(shopId, 'date-hours'),
        (rows) =>
          rows
            ?.filter(
              ({ staffId, date }) =>
                staffId !== saved.staffId || date !== saved.date,
            )
            .concat(saved.ranges.length > 0 ? [saved] : []),
      );
    },
    ({ startAt }, { date }) => formatter.getDate(startAt) === date,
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
  const formatter = useFormatter();
  const createDayOff = useIdempotentCreate<CreateDayOffRequest, DayOff>({
    createEntity: (request) => api.createDayOff(shopId, request),
    updateEntity: ({ id }, values) => api.updateDayOff(shopId, id, values),
  });
  const updateDayOff = usePartialUpdate<CreateDayOffRequest, DayOff>(
    (id, changes) => api.updateDayOff(shopId, id, changes),
  );
  return useSaveSchedule(
    async (values) => {
      const dayOff = original
        ? await updateDayOff(original, values)
        : await createDayOff(values);
      queryClient.setQueryData<DayOff[]>(
        getShopKey(shopId, 'days-off'),
        (daysOff) => daysOff && upsertItem(daysOff, dayOff),
      );
    },
    ({ startAt }, { startDate, endDate }) => {
      const date = formatter.getDate(startAt);
      return startDate <= date && date <= endDate;
    },
  );
}

export function useDeleteDayOff(): SaveAction<string, void> {
  const { api } = useShopApi();
  return useDeleteItem(['days-off'], api.deleteDayOff);
}

/** Like `useSave`, and then loads the conflicts of `input.staffId` for which `isAffected` holds. A failed load does not fail the save. */
export function useSaveSchedule<Input extends { staffId?: string | null }>(
  sendRequest: (input: Input) => Promise<unknown>,
  isAffected: (booking: Booking, input: Input) => boolean = () => true,
): SaveAction<Input, ScheduleChange> {
  const { api, shopId } = useShopApi();
  return useSave(async (input) => {
    await sendRequest(input);
    const list = await api.listBookingConflicts(shopId).catch(() => null);
    return {
      conflicts:
        list &&
        filterByStaff(list.items, input.staffId ?? null).filter((booking) =>
          isAffected(booking, input),
        ),
    };
  });
}
