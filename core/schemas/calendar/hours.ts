import { z } from 'zod';
import { INTEGER_BOUNDS, MAX_RANGES_PER_WEEKDAY } from '../../limits';
import { createIntegerSchema, idSchema } from '../fields';
import { reportRule } from '../validation';

export const minuteRangeSchema = z.object({
  openMin: createIntegerSchema(INTEGER_BOUNDS.openMin),
  closeMin: createIntegerSchema(INTEGER_BOUNDS.closeMin),
});
/** Wall-clock minutes since midnight. `closeMin` 1440 is the next midnight. */
export type MinuteRange = z.infer<typeof minuteRangeSchema>;

export const weeklyRangeSchema = minuteRangeSchema.extend({
  weekday: createIntegerSchema(INTEGER_BOUNDS.weekday),
});
export type WeeklyRange = z.infer<typeof weeklyRangeSchema>;

export const hoursRangeSchema = weeklyRangeSchema.extend({
  id: idSchema,
  shopId: idSchema,
  /** Null for the shop's own hours. */
  staffId: idSchema.nullable(),
});
export type HoursRange = z.infer<typeof hoursRangeSchema>;

/** The ranges of one date have no `weekday`. */
type DayRange = MinuteRange & { weekday?: number };

function exceedsRangeCount(ranges: DayRange[]): boolean {
  return ranges.some(
    ({ weekday }) =>
      ranges.filter((range) => range.weekday === weekday).length >
      MAX_RANGES_PER_WEEKDAY,
  );
}

function hasOverlap(ranges: DayRange[]): boolean {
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

export function createRangeListSchema<Range extends DayRange>(
  rangeSchema: z.ZodType<Range, Range>,
): z.ZodArray<z.ZodType<Range, Range>> {
  return z
    .array(
      rangeSchema.refine(
        (range) => range.openMin < range.closeMin,
        reportRule('close_after_open', 'closeMin'),
      ),
    )
    .refine((ranges) => !exceedsRangeCount(ranges), reportRule('range_count'))
    .refine((ranges) => !hasOverlap(ranges), reportRule('range_overlap'));
}

export const weeklyRangeListSchema = createRangeListSchema(weeklyRangeSchema);

export const replaceHoursSchema = z.object({
  staffId: idSchema.nullable(),
  ranges: weeklyRangeListSchema,
});
export type ReplaceHoursRequest = z.infer<typeof replaceHoursSchema>;
