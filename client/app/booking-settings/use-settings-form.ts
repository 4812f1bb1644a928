import { DEFAULT_BOOKING_SETTINGS, type BookingSettings } from '@dayline/core';
import { useLayoutEffect, useRef } from 'react';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { useUpdateBookingSettings } from '@/hooks/data/booking-settings';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import {
  settingsFormSchema,
  type SettingsControl,
} from './settings-form-schema';

interface SettingsForm {
  control: SettingsControl;
  isDirty: boolean;
  isSaving: boolean;
  submit: () => void;
}

/** The form of the booking settings. It follows `settings` for as long as it has no edits. */
export function useSettingsForm(
  settings: BookingSettings | undefined,
): SettingsForm {
  const showToast = useShowToast();
  const { save, isSaving } = useUpdateBookingSettings();
  const originalRef = useRef(DEFAULT_BOOKING_SETTINGS);
  const form = useZodForm(settingsFormSchema, DEFAULT_BOOKING_SETTINGS);
  const { isDirty } = form.formState;
  const { control, reset } = form;
  useDiscardGuard(isDirty);

  useLayoutEffect(() => {
    if (!settings || isDirty || isSaving) return;
    originalRef.current = settings;
    reset({ ...settings, notePrompt: settings.notePrompt ?? '' });
  }, [settings, isDirty, isSaving, reset]);

  function submit(): void {
    const submittedInput = form.getValues();
    submitForm(form, (values) =>
      save(
        { original: originalRef.current, values },
        {
          onSuccess() {
            originalRef.current = values;
            // An edit made during the request stays, as an unsaved one.
            reset(submittedInput, { keepValues: true });
            showToast({ kind: 'success', message: 'Booking settings saved' });
          },
          onRetry: submit,
        },
      ),
    );
  }

  return { control, isDirty, isSaving, submit };
}
