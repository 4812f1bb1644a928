import { z } from 'zod';
import { dateSchema, hasOrderedDates, queryBooleanSchema } from '../fields';
import { reportRule } from '../validation';

export const exportQuerySchema = z.object({
  /** `true` writes decimal commas and separates with semicolons, as Excel expects in most of Europe. */
  decimalComma: queryBooleanSchema.optional(),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const bookingExportQuerySchema = exportQuerySchema
  .extend({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(hasOrderedDates, reportRule('date_order', 'to'));
export type BookingExportQuery = z.infer<typeof bookingExportQuerySchema>;
