import { z } from 'zod';
import { LENGTH_BOUNDS } from '../limits';
import { normalizeCode } from '../input/normalize-code';
import { createTextSchema } from './fields';

/** The body that redeems an invite or enters an access code. */
export const enterCodeSchema = z.object({
  code: createTextSchema(LENGTH_BOUNDS.enteredCode).overwrite(normalizeCode),
});
export type EnterCodeRequest = z.infer<typeof enterCodeSchema>;
