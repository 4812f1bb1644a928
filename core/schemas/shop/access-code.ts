import { z } from 'zod';
import { LENGTH_BOUNDS } from '../../limits';
import { normalizeCode } from '../../input/normalize-code';
import { clientIdSchema, idSchema, labelSchema } from '../fields';
import { reportRule } from '../validation';

const accessCodeFieldsSchema = z.object({
  label: labelSchema,
  code: z
    .string()
    .overwrite(normalizeCode)
    .min(LENGTH_BOUNDS.accessCode.min)
    .max(LENGTH_BOUNDS.accessCode.max)
    .refine((code) => /^[A-Z0-9-]*$/.test(code), reportRule('code_characters'))
    .describe(
      'ASCII letters, digits and hyphens. Case and spaces are ignored.',
    ),
  active: z.boolean(),
});

export const accessCodeSchema = accessCodeFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
  /** How often the code was entered and accepted. */
  uses: z.int(),
});
export type AccessCode = z.infer<typeof accessCodeSchema>;

/** The server generates an omitted `code`. */
export const createAccessCodeSchema = accessCodeFieldsSchema
  .partial({ code: true, active: true })
  .extend({ clientId: clientIdSchema.optional() });
export type CreateAccessCodeRequest = z.infer<typeof createAccessCodeSchema>;

export const updateAccessCodeSchema = accessCodeFieldsSchema.partial();
export type UpdateAccessCodeRequest = z.infer<typeof updateAccessCodeSchema>;
