import { z } from 'zod';
import {
  DURATION_STEP_MIN,
  INTEGER_BOUNDS,
  MAX_START_TIME_COUNT,
} from '../../limits';
import {
  clientIdSchema,
  createIntegerSchema,
  hasUniqueValues,
  idListSchema,
  idSchema,
  nameSchema,
  paragraphSchema,
  timestampSchema,
} from '../fields';
import { reportRule } from '../validation';

/** A class that `staffId` teaches every week. */
const startTimeSchema = z.object({
  staffId: idSchema,
  weekday: createIntegerSchema(INTEGER_BOUNDS.weekday),
  startMin: createIntegerSchema(INTEGER_BOUNDS.openMin),
});
export type StartTime = z.infer<typeof startTimeSchema>;

function hasUniqueStarts(startTimes: StartTime[]): boolean {
  const keys = startTimes.map(
    ({ staffId, weekday, startMin }) => `${staffId} ${weekday} ${startMin}`,
  );
  return hasUniqueValues(keys);
}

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
  /** If not empty, these replace the grid of `slotStepMin`. */
  startTimes: z
    .array(startTimeSchema)
    .max(MAX_START_TIME_COUNT)
    .refine(hasUniqueStarts, reportRule('unique_starts')),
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
  .partial({ description: true, startTimes: true, active: true })
  .extend({ clientId: clientIdSchema.optional() });
export type CreateServiceRequest = z.infer<typeof createServiceSchema>;

export const updateServiceSchema = serviceFieldsSchema.partial();
export type UpdateServiceRequest = z.infer<typeof updateServiceSchema>;
