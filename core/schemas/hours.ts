import { z } from 'zod';
import { INTEGER_BOUNDS, MAX_RANGES_PER_WEEKDAY } from '../limits';
import { createIntegerSchema, idSchema } from './fields';
import { reportRule } from './validation';

export const weeklyRangeSchema = z.object({
  weekday: createIntegerSchema(INTEGER_BOUNDS.weekday),
  openMin: createIntegerSchema(INTEGER_BOUNDS.openMin),
  closeMin: createIntegerSchema(INTEGER_BOUNDS.closeMin),
});
export type WeeklyRange = z.infer<typeof weeklyRangeSchema>;

export const hoursRangeSchema = weeklyRangeSchema.extend({
  id: idSchema,
  shopId: idSchema,
  /** Null for the shop's own hours. */
  staffId: idSchema.nullable(),
});
export type HoursRange = z.infer<typeof hoursRangeSchema>;

function exceedsRangeCount(ranges: WeeklyRange[]): boolean {
  return ranges.some(
    ({ weekday }) =>
      ranges.filter((range) => range.weekday === weekday).length >
      MAX_RANGES_PER_WEEKDAY,
  );
}

function hasOverlap(ranges: WeeklyRange[]): boolean {
  return ranges.some((range, index) =>
    ranges
      .slice(index + 1)
      .some(
        (other) =>
          other.weekday === range.weekday &&
          other.openMin < range.closeMin &&
          range.openMin < other.closeMin,
      ),
  );
}

export const weeklyRangeListSchema = z
  .array(
    weeklyRangeSchema.refine(
      (range) => range.openMin < range.closeMin,
      reportRule('close_after_open', 'closeMin'),
    ),
  )
  .refine((ranges) => !exceedsRangeCount(ranges), reportRule('range_count'))
  .refine((ranges) => !hasOverlap(ranges), reportRule('range_overlap'));

export const replaceHoursSchema = z.object({
  staffId: idSchema.nullable(),
  ranges: weeklyRangeListSchema,
});
export type ReplaceHoursRequest = z.infer<typeof replaceHoursSchema>;
