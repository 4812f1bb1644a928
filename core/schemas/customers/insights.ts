/** A booking belongs to the date on which it starts, in the shop's timezone. */
import { z } from 'zod';
import { MAX_INSIGHTS_RANGE_DAYS } from '../../limits';
import { countDates } from '../../time/calendar-date';
import {
  dateSchema,
  hasOrderedDates,
  idSchema,
  queryBooleanSchema,
} from '../fields';
import { reportRule } from '../validation';

export const insightsQuerySchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    /** `true` ends `to` at the shop's current time of day, for comparing a period in progress with an earlier one. */
    untilCurrentTime: queryBooleanSchema.optional(),
  })
  .refine(hasOrderedDates, reportRule('date_order', 'to'))
  .refine(
    ({ from, to }) => countDates(from, to) <= MAX_INSIGHTS_RANGE_DAYS,
    reportRule('insights_range', 'to'),
  );
export type InsightsQuery = z.infer<typeof insightsQuerySchema>;

const revenueSchema = z.object({
  /** The total price of the completed bookings. */
  revenueMinor: z.int(),
  completedCount: z.int(),
});

const rankedRevenueSchema = revenueSchema.extend({
  id: idSchema,
  name: z.string(),
});
export type RankedRevenue = z.infer<typeof rankedRevenueSchema>;

export const insightsSchema = revenueSchema.extend({
  /** The bookings that were not declined or cancelled. */
  bookingCount: z.int(),
  /** The bookings that have ended and are still pending or confirmed. */
  unmarkedCount: z.int(),
  noShowCount: z.int(),
  /** `noShowCount` over itself plus `completedCount`. Each rate is from 0 to 1, or null when its divisor is 0. */
  noShowRate: z.number().nullable(),
  workingMin: z.int(),
  /** The part of `workingMin` that bookings occupy. */
  filledMin: z.int(),
  filledRate: z.number().nullable(),
  /** The customers with a completed booking in the range. */
  customerCount: z.int(),
  /** Those of them who had also visited on an earlier date. */
  returningCount: z.int(),
  returningRate: z.number().nullable(),
  /** Every date of the range. */
  days: z.array(revenueSchema.extend({ date: dateSchema })),
  /** Those with a completed booking, highest revenue first, as are `staff`. */
  services: z.array(rankedRevenueSchema),
  staff: z.array(rankedRevenueSchema),
  /** A booking of `bookingCount` counts in each hour that it overlaps. Hours with none are left out. */
  busyHours: z.array(
    z.object({ weekday: z.int(), hour: z.int(), bookingCount: z.int() }),
  ),
  /** The date of the shop's earliest booking that was not declined or cancelled, in any range. */
  firstBookingDate: dateSchema.nullable(),
});
export type Insights = z.infer<typeof insightsSchema>;
