import { z } from 'zod';
import { dateSchema, hasOrderedDates, idListSchema, idSchema } from '../fields';
import { createRangeListSchema, minuteRangeSchema } from './hours';
import { reportRule } from '../validation';

/** The hours of one date, in place of those of its weekday. */
export const dateHoursSchema = z.object({
  /** Null for the shop's own hours. */
  staffId: idSchema.nullable(),
  date: dateSchema,
  ranges: createRangeListSchema(minuteRangeSchema),
  /**
   * For the shop's hours: who works all of them. Everyone else keeps their usual
   * hours. With null, those who have no personal hours work all of them.
   */
  workingStaffIds: idListSchema.nullable(),
});
export type DateHours = z.infer<typeof dateHoursSchema>;

/** Empty `ranges` restores the weekly hours. */
export const replaceDateHoursSchema = dateHoursSchema
  .partial({ workingStaffIds: true })
  .refine(
    ({ staffId, workingStaffIds }) => staffId === null || !workingStaffIds,
    reportRule('shop_only', 'workingStaffIds'),
  );
export type ReplaceDateHoursRequest = z.infer<typeof replaceDateHoursSchema>;

export const dateHoursQuerySchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(hasOrderedDates, reportRule('date_order', 'to'));
export type DateHoursQuery = z.infer<typeof dateHoursQuerySchema>;
