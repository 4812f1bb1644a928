import { z } from 'zod';
import { clientIdSchema, dateSchema, idSchema, labelSchema } from '../fields';
import { reportRule } from '../validation';

const dayOffFieldsSchema = z.object({
  /** Null closes the whole shop. */
  staffId: idSchema.nullable(),
  startDate: dateSchema,
  /** The last date that is off. */
  endDate: dateSchema,
  label: labelSchema,
});

export const dayOffSchema = dayOffFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
});
export type DayOff = z.infer<typeof dayOffSchema>;

export const createDayOffSchema = dayOffFieldsSchema
  .partial({ staffId: true })
  .extend({ clientId: clientIdSchema.optional() })
  .refine(
    (dayOff) => dayOff.startDate <= dayOff.endDate,
    reportRule('date_order', 'endDate'),
  );
export type CreateDayOffRequest = z.infer<typeof createDayOffSchema>;

/** The order of the dates is checked after the changes are merged into the stored day off. */
export const updateDayOffSchema = dayOffFieldsSchema.partial();
export type UpdateDayOffRequest = z.infer<typeof updateDayOffSchema>;
