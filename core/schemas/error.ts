import { z } from 'zod';
import { ERROR_CODES, FILE_PROBLEM_CODES } from '../errors';

export const errorResponseSchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
  fileProblem: z
    .object({ code: z.enum(FILE_PROBLEM_CODES), rowNumber: z.int().optional() })
    .optional(),
  limit: z.int().optional(),
});
