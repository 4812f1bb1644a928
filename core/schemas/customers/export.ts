import { z } from 'zod';
import { dateSchema } from '../fields';
import { reportRule } from '../validation';

export const bookingExportQuerySchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    reportRule('date_order', 'to'),
  );
export type BookingExportQuery = z.infer<typeof bookingExportQuerySchema>;
