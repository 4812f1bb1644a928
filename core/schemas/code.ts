import { z } from 'zod';
import { LENGTH_BOUNDS } from '../limits';
import { createTextSchema } from './fields';

/** Invite and access codes ignore case and spaces. They are stored and compared in this form. */
export function normalizeCode(code: string): string {
  return code.replace(/\s/g, '').toUpperCase();
}

/** The body that redeems an invite or enters an access code. */
export const enterCodeSchema = z.object({
  code: createTextSchema(LENGTH_BOUNDS.enteredCode).overwrite(normalizeCode),
});
export type EnterCodeRequest = z.infer<typeof enterCodeSchema>;
