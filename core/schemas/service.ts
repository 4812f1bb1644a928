import { z } from 'zod';
import { DURATION_STEP_MIN, INTEGER_BOUNDS } from '../limits';
import {
  createIntegerSchema,
  idListSchema,
  idSchema,
  nameSchema,
  paragraphSchema,
  clientIdSchema,
  timestampSchema,
} from './fields';

const serviceFieldsSchema = z.object({
  name: nameSchema,
  description: paragraphSchema,
  priceMinor: createIntegerSchema(INTEGER_BOUNDS.priceMinor),
  // zod-to-openapi does not read the multipleOf check.
  durationMin: createIntegerSchema(INTEGER_BOUNDS.durationMin)
    .multipleOf(DURATION_STEP_MIN)
    .meta({ multipleOf: DURATION_STEP_MIN }),
  capacity: createIntegerSchema(INTEGER_BOUNDS.capacity),
  bufferMin: createIntegerSchema(INTEGER_BOUNDS.bufferMin),
  staffIds: idListSchema,
  active: z.boolean(),
});

export const serviceSchema = serviceFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
  sortOrder: z.int(),
  deletedAt: timestampSchema.nullable(),
});
export type Service = z.infer<typeof serviceSchema>;

export const createServiceSchema = serviceFieldsSchema
  .partial({ description: true, active: true })
  .extend({ clientId: clientIdSchema.optional() });
export type CreateServiceRequest = z.infer<typeof createServiceSchema>;

export const updateServiceSchema = serviceFieldsSchema.partial();
export type UpdateServiceRequest = z.infer<typeof updateServiceSchema>;
