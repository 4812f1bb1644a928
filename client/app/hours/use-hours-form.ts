import type { HoursRange, ReplaceHoursRequest } from '@dayline/core';
import { useLayoutEffect, useMemo, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { useReplaceHours } from '@/hooks/data/schedule/hours';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { createSavedToast } from './conflicts/wording';
import {
  createHoursFormSchema,
  getPersonalValues,
  type HoursFormValues,
} from './hours-form-schema';
import { isSameWeek, selectWeek, SUGGESTED_WEEK } from './week/week-ranges';

export interface HoursForm {
  control: Control<HoursFormValues, unknown, ReplaceHoursRequest>;
  /** Whether the shop's form started from the suggested week, because it has no hours. */
  isSuggested: boolean;
  canSave: boolean;
  isSaving: boolean;
  submit: () => void;
}

/** The form of the week of `staffId`, or of the shop for null. It follows `hours` for as long as it has no edits. */
export function useHoursForm(
  hours: HoursRange[] | undefined,
  staffId: string | null,
): HoursForm {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { save, isSaving } = useReplaceHours();
  const [hasSaved, setHasSaved] = useState(false);

  const hasShopHours = !hours || selectWeek(hours, null).length > 0;
  const isSuggested = staffId === null && !hasShopHours && !hasSaved;
  const initialValues = useMemo((): HoursFormValues | undefined => {
    if (!hours) return undefined;
    if (staffId !== null) return getPersonalValues(hours, staffId);
    const ranges = isSuggested ? SUGGESTED_WEEK : selectWeek(hours, null);
    return { usesShopHours: false, ranges };
  }, [hours, staffId, isSuggested]);

  const form = useZodForm(
    createHoursFormSchema(staffId),
    initialValues ?? { usesShopHours: staffId !== null, ranges: [] },
  );
  const { isDirty } = form.formState;
  const { control, reset } = form;
  const { allowLeaving } = useDiscardGuard(isDirty);

  useLayoutEffect(() => {
    if (initialValues && !isDirty) reset(initialValues);
  }, [initialValues, isDirty, reset]);

  function submit(): void {
    const sentValues = form.getValues();
    submitForm(form, (request) =>
      save(request, {
        onRetry: submit,
        onSuccess(change) {
          setHasSaved(true);
          showToast(createSavedToast('Hours', change));
          const values = form.getValues();
          const hasNewerEdits =
            values.usesShopHours !== sentValues.usesShopHours ||
            !isSameWeek(values.ranges, sentValues.ranges);
          if (hasNewerEdits) return;

          reset(values);
          if (change.conflicts?.length === 0 && navigation.isFocused()) {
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
