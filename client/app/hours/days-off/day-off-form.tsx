import { createDayOffSchema, type DayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text-field';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useSaveDayOff } from '@/hooks/data/schedule/hours';
import { useNow } from '@/hooks/use-now';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { useCoverableAbsence } from '../conflicts/use-coverable-absence';
import { useScheduleEditor } from '../conflicts/use-schedule-editor';
import { DeleteButton } from '../delete-button';
import { DatesField } from './dates-field';
import { DeleteDayOffSheet } from './delete-day-off-sheet';

interface DayOffFormProps {
  /** Undefined for a new day off. */
  dayOff: DayOff | undefined;
  /** Null for a day off of the shop. */
  staffId: string | null;
  /** What a new day off starts with. */
  initialDate?: string;
}

export function DayOffForm({
  dayOff,
  staffId,
  initialDate = '',
}: DayOffFormProps): ReactNode {
  const { today } = useNow();
  const { save, isSaving } = useSaveDayOff(dayOff);
  const form = useZodForm(createDayOffSchema, {
    staffId,
    startDate: dayOff?.startDate ?? initialDate,
    endDate: dayOff?.endDate ?? initialDate,
    label: dayOff?.label ?? '',
  });
  const getAbsence = useCoverableAbsence();
  const { closeEditor, finishSave } = useScheduleEditor(form.formState.isDirty);
  const minDate = dayOff && dayOff.startDate < today ? dayOff.startDate : today;

  function submit(): void {
    submitForm(form, (request) =>
      save(request, {
        onRetry: submit,
        onSuccess: (change) =>
          finishSave({
            ...change,
            subject: 'Day off',
            staffId,
            absence: getAbsence(request),
          }),
      }),
    );
  }

  const deleteButton = dayOff && (
    <DeleteButton
      label="Delete day off"
      isDisabled={isSaving}
      sheet={
        <DeleteDayOffSheet
          dayOff={dayOff}
          onDeleted={() => closeEditor('Day off deleted')}
        />
      }
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={dayOff ? 'Edit day off' : 'New day off'}
          leading="close"
          trailing={deleteButton}
        />
      }
      footer={
        <Button
          label="Save day off"
          isLoading={isSaving}
          requiresNetwork
          onPress={submit}
        />
      }
    >
      <ScrollContent isForm>
        <DatesField
          control={form.control}
          staffId={staffId}
          minDate={minDate}
        />
        <TextField
          control={form.control}
          name="label"
          label="Label"
          hint="Only your team sees this."
          placeholder="Holiday, vacation, training…"
          isOptional
          autoCapitalize="sentences"
          autoComplete="off"
          enterKeyHint="done"
        />
      </ScrollContent>
    </Screen>
  );
}
