import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { playErrorHaptic } from '@/services/haptics';
import { describeIssue } from '@/services/validation-messages';

/** Creates a form that one of core's schemas validates, with messages in the users' words. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
}

/** Calls `onValid` with the parsed values, or moves to the first invalid field. */
export function submitForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => void,
): void {
  void form.handleSubmit(onValid, playErrorHaptic)();
}
