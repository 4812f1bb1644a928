import { z } from 'zod';
import { MAX_TIME_BLOCK_HOURS } from '../../limits';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../time/calendar-date';
import {
  clientIdSchema,
  dateSchema,
  hasOrderedDates,
  idSchema,
  labelSchema,
  timestampSchema,
} from '../fields';
import { pageQuerySchema } from '../list';
import { reportRule } from '../validation';

export const MAX_TIME_BLOCK_MS =
  MAX_TIME_BLOCK_HOURS * MINUTES_PER_HOUR * MS_PER_MINUTE;

const timeBlockFieldsSchema = z.object({
  staffId: idSchema,
  startAt: timestampSchema,
  endAt: timestampSchema,
  label: labelSchema,
});

export const timeBlockSchema = timeBlockFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
});
export type TimeBlock = z.infer<typeof timeBlockSchema>;

export const createTimeBlockSchema = timeBlockFieldsSchema
  .extend({ clientId: clientIdSchema.optional() })
  .refine(
    ({ startAt, endAt }) => Date.parse(startAt) < Date.parse(endAt),
    reportRule('end_after_start', 'endAt'),
  )
  .refine(
    ({ startAt, endAt }) =>
      Date.parse(endAt) - Date.parse(startAt) <= MAX_TIME_BLOCK_MS,
    reportRule('block_length', 'endAt'),
  );
export type CreateTimeBlockRequest = z.infer<typeof createTimeBlockSchema>;

/** The length is checked after the changes are merged into the stored block. */
export const updateTimeBlockSchema = timeBlockFieldsSchema.partial();
export type UpdateTimeBlockRequest = z.infer<typeof updateTimeBlockSchema>;

/** Selects the blocks that overlap the dates, ordered by `startAt`. */
export const timeBlockQuerySchema = pageQuerySchema
  .extend({
    staffId: idSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
  })
  .refine(hasOrderedDates, reportRule('date_order', 'to'));
export type TimeBlockQuery = z.infer<typeof timeBlockQuerySchema>;
