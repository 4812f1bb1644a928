import { createDayOffSchema, type DayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { TextField } from '@/components/forms/text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useSaveDayOff } from '@/hooks/data/hours';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import type { Toast } from '@/stores/toast-store';
import { useColors } from '@/theme';
import { createSavedToast } from '../saved-toast';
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
  const colors = useColors();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { openSheet } = useSheet();
  const { today } = useNow();
  const { save, isSaving } = useSaveDayOff(dayOff);
  const form = useZodForm(createDayOffSchema, {
    staffId,
    startDate: dayOff?.startDate ?? initialDate,
    endDate: dayOff?.endDate ?? initialDate,
    label: dayOff?.label ?? '',
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const minDate = dayOff && dayOff.startDate < today ? dayOff.startDate : today;

  function closeEditor(toast: Toast): void {
    showToast(toast);
    allowLeaving();
    navigation.goBack();
  }

  function submit(): void {
    submitForm(form, (request) =>
      save(request, {
        onRetry: submit,
        onSuccess: (change) => closeEditor(createSavedToast('Day off', change)),
      }),
    );
  }

  const deleteButton = dayOff && (
    <IconButton
      icon="trash-2"
      label="Delete day off"
      color={colors.danger}
      isDisabled={isSaving}
      requiresNetwork
      onPress={() =>
        openSheet(
          <DeleteDayOffSheet
            dayOff={dayOff}
            onDeleted={() =>
              closeEditor({ kind: 'success', message: 'Day off deleted' })
            }
          />,
        )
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
