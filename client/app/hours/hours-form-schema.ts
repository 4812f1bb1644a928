import {
  replaceHoursSchema,
  weeklyRangeSchema,
  type HoursRange,
  type ReplaceHoursRequest,
  type WeeklyRange,
} from '@dayline/core';
import { z } from 'zod';
import { selectWeek, SUGGESTED_WEEK } from './week/week-ranges';

export interface HoursFormValues {
  /** Whether a person follows the shop's week, so that `ranges` is ignored. */
  usesShopHours: boolean;
  ranges: WeeklyRange[];
}

/**
 * The server reads a person's empty week as the shop's hours, so a week with
 * every day off is invalid unless `staffId` is null.
 */
export function createHoursFormSchema(
  staffId: string | null,
): z.ZodType<ReplaceHoursRequest, HoursFormValues> {
  return z
    .object({ usesShopHours: z.boolean(), ranges: z.array(weeklyRangeSchema) })
    .refine((values) => staffId === null || !isEveryDayOff(values), {
      path: ['usesShopHours'],
    })
    .transform(({ usesShopHours, ranges }) => ({
      staffId,
      ranges: usesShopHours ? [] : ranges,
    }))
    .pipe(replaceHoursSchema);
}

export function isEveryDayOff({
  usesShopHours,
  ranges,
}: HoursFormValues): boolean {
  return !usesShopHours && ranges.length === 0;
}

/** Someone who follows the shop's week starts their own from a copy of it. */
export function getPersonalValues(
  hours: HoursRange[],
  staffId: string,
): HoursFormValues {
  const ranges = selectWeek(hours, staffId);
  if (ranges.length > 0) return { usesShopHours: false, ranges };
  const shopWeek = selectWeek(hours, null);
  return {
    usesShopHours: true,
    ranges: shopWeek.length > 0 ? shopWeek : SUGGESTED_WEEK,
  };
}
