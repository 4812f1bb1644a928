import {
  replaceHoursSchema,
  type HoursRange,
  type ReplaceHoursRequest,
} from '@dayline/core';
import { useLayoutEffect, useMemo, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { useReplaceHours } from '@/hooks/data/hours';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { createSavedToast } from './saved-toast';
import { isSameWeek, selectWeek, SUGGESTED_WEEK } from './week/week-ranges';

interface HoursForm {
  control: Control<ReplaceHoursRequest, unknown, ReplaceHoursRequest>;
  /** Whether the form started from the suggested week, because the shop has no hours. */
  isSuggested: boolean;
  canSave: boolean;
  isSaving: boolean;
  submit: () => void;
}

/** The form of the shop's own week. It follows `hours` for as long as it has no edits. */
export function useHoursForm(hours: HoursRange[] | undefined): HoursForm {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { save, isSaving } = useReplaceHours();
  const [hasSaved, setHasSaved] = useState(false);

  const storedWeek = useMemo(() => hours && selectWeek(hours, null), [hours]);
  const isSuggested = storedWeek?.length === 0 && !hasSaved;
  const initialWeek = isSuggested ? SUGGESTED_WEEK : storedWeek;

  const form = useZodForm(replaceHoursSchema, { staffId: null, ranges: [] });
  const { isDirty } = form.formState;
  const { control, reset } = form;
  const { allowLeaving } = useDiscardGuard(isDirty);

  useLayoutEffect(() => {
    if (initialWeek && !isDirty) reset({ staffId: null, ranges: initialWeek });
  }, [initialWeek, isDirty, reset]);

  function submit(): void {
    submitForm(form, (request) =>
      save(request, {
        onRetry: submit,
        onSuccess(change) {
          setHasSaved(true);
          showToast(createSavedToast('Hours', change));
          const hasNewerEdits = !isSameWeek(
            form.getValues('ranges'),
            request.ranges,
          );
          if (hasNewerEdits) return;

          reset(request);
          if (change.conflictCount === 0 && navigation.isFocused()) {
            allowLeaving();
            navigation.goBack();
          }
        },
      }),
    );
  }

  return {
    control,
    isSuggested,
    canSave: isDirty || isSuggested,
    isSaving,
    submit,
  };
}
