import {
  addDays,
  DAYS_PER_WEEK,
  getDateRangeInterval,
  getOccupiedInterval,
  overlapsInterval,
  type Booking,
  type CreateTimeBlockRequest,
  type Interval,
  type TimeBlock,
} from '@dayline/core';
import { useQueryClient } from '@tanstack/react-query';
import { patchQueries } from '@/services/query-client';
import { getShopKey } from '@/services/query-keys';
import { useIdempotentCreate } from '../../saving/use-idempotent-create';
import { usePartialUpdate } from '../../saving/use-partial-update';
import { useCurrentShop } from '../../use-current-shop';
import { useSave, type SaveAction } from '../../use-save';
import { useSaveSchedule, type ScheduleChange } from './hours';
import { useShopApi } from '../use-shop-api';

type BlockPlacement = Pick<TimeBlock, 'staffId' | 'startAt' | 'endAt'>;

/** Tells whether `booking`, buffer included, takes time that `block` reserves. */
export function overlapsTimeBlock(
  booking: Booking,
  block: BlockPlacement,
): boolean {
  const interval = getOccupiedInterval(Date.parse(booking.startAt), booking);
  return (
    booking.staffId === block.staffId &&
    overlapsInterval(interval, getBlockInterval(block))
  );
}

/** Saves the fields that differ from `original`, or creates a block if that is undefined. */
export function useSaveTimeBlock(
  original: TimeBlock | undefined,
): SaveAction<CreateTimeBlockRequest, ScheduleChange> {
  const { api, shopId } = useShopApi();
  const replaceCachedBlock = useReplaceCachedBlock();
  const createTimeBlock = useIdempotentCreate<
    CreateTimeBlockRequest,
    TimeBlock
  >({
    createEntity: (request) => api.createTimeBlock(shopId, request),
    updateEntity: ({ id }, values) => api.updateTimeBlock(shopId, id, values),
  });
  const updateTimeBlock = usePartialUpdate<CreateTimeBlockRequest, TimeBlock>(
    (id, changes) => api.updateTimeBlock(shopId, id, changes),
  );
  return useSaveSchedule<CreateTimeBlockRequest>(async (values) => {
    const timeBlock = original
      ? await updateTimeBlock(original, values)
      : await createTimeBlock(values);
    replaceCachedBlock(timeBlock.id, [timeBlock]);
  }, overlapsTimeBlock);
}

export function useDeleteTimeBlock(): SaveAction<string, void> {
  const { api, shopId } = useShopApi();
  const replaceCachedBlock = useReplaceCachedBlock();
  return useSave(async (timeBlockId) => {
    await api.deleteTimeBlock(shopId, timeBlockId);
    replaceCachedBlock(timeBlockId, []);
  });
}

/** Returns a function that updates the cached weeks, so that the timeline shows a change before the refetch. */
function useReplaceCachedBlock(): (
  timeBlockId: string,
  replacements: TimeBlock[],
) => void {
  const queryClient = useQueryClient();
  const { id: shopId, timezone } = useCurrentShop().shop;
  return (timeBlockId, replacements) =>
    patchQueries<TimeBlock[]>(
      queryClient,
      getShopKey(shopId, 'time-blocks'),
      (blocks, queryKey) => {
        const week = getWeekInterval(String(queryKey.at(-1)), timezone);
        return [
          ...blocks.filter(({ id }) => id !== timeBlockId),
          ...replacements.filter((block) =>
            overlapsInterval(getBlockInterval(block), week),
          ),
        ];
      },
    );
}

function getBlockInterval({ startAt, endAt }: BlockPlacement): Interval {
  return { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
}

function getWeekInterval(sunday: string, timezone: string): Interval {
  const saturday = addDays(sunday, DAYS_PER_WEEK - 1);
  return getDateRangeInterval({ from: sunday, to: saturday }, timezone);
}
