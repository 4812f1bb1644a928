import { describeIssue } from '@dayline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { config, type ZodType } from 'zod';

// The Content-Security-Policy forbids the `new Function` that zod would try.
config({ jitless: true });

/** A form that one of core's schemas validates. A failed submit focuses the first invalid field. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
}
