import { z } from 'zod';
import { dateSchema, queryBooleanSchema } from '../fields';
import { reportRule } from '../validation';

export const exportQuerySchema = z.object({
  /** `true` writes decimal commas and separates with semicolons, as Excel expects in most of Europe. */
  decimalComma: queryBooleanSchema.optional(),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const bookingExportQuerySchema = exportQuerySchema
  .extend({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    reportRule('date_order', 'to'),
  );
export type BookingExportQuery = z.infer<typeof bookingExportQuerySchema>;
