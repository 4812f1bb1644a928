import { describeIssue } from '@dayline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { playErrorHaptic } from '@/services/haptics';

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

/**
 * Makes each unedited field follow `storedValues`, which must be memoized. They
 * can start as an old cached copy, and saving that would undo a colleague's edit.
 */
export function useStoredValues<Input extends FieldValues, Output>(
  { reset }: UseFormReturn<Input, unknown, Output>,
  storedValues: NoInfer<Input> | null | undefined,
): void {
  useLayoutEffect(() => {
    if (storedValues) reset(storedValues, { keepDirtyValues: true });
  }, [storedValues, reset]);
}

/** Calls `onValid` with the parsed values, or moves to the first invalid field. */
export function submitForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => void,
): void {
  void form.handleSubmit(onValid, playErrorHaptic)();
}
