import {
  createTimeBlockSchema,
  type CreateTimeBlockRequest,
  type StaffMember,
  type TimeBlock,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TimezoneNote } from '@/components/display/timezone-note';
import { SelectField } from '@/components/forms/select-field';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useSaveTimeBlock } from '@/hooks/data/schedule/time-blocks';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { toStaffOption } from '../bookings/filters/staff-chip';
import { useScheduleEditor } from '../hours/conflicts/use-schedule-editor';
import { DeleteButton } from '../hours/delete-button';
import { DeleteTimeBlockSheet } from './delete-time-block-sheet';
import { LabelField } from './label-field';
import { OverlapNotice } from './overlap-notice';
import { TimeFields } from './time-fields';

interface TimeBlockFormProps {
  /** Undefined for a new block. */
  timeBlock: TimeBlock | undefined;
  initialValues: CreateTimeBlockRequest;
  /** Those whose time the user may block. */
  staff: StaffMember[];
}

export function getEditorTitle(timeBlock: TimeBlock | undefined): string {
  return timeBlock ? 'Edit time block' : 'Block time';
}

export function TimeBlockForm({
  timeBlock,
  initialValues: { staffId, startAt, endAt, label },
  staff,
}: TimeBlockFormProps): ReactNode {
  const { save, isSaving } = useSaveTimeBlock(timeBlock);
  const form = useZodForm(createTimeBlockSchema, {
    staffId,
    startAt,
    endAt,
    label,
  });
  const { closeEditor, finishSave } = useScheduleEditor(form.formState.isDirty);

  function submit(): void {
    submitForm(form, (request) =>
      save(request, {
        onRetry: submit,
        onSuccess: (change) =>
          finishSave({
            ...change,
            subject: 'Time block',
            staffId: request.staffId,
          }),
      }),
    );
  }

  const deleteButton = timeBlock && (
    <DeleteButton
      label="Delete time block"
      isDisabled={isSaving}
      sheet={
        <DeleteTimeBlockSheet
          timeBlock={timeBlock}
          onDeleted={() => closeEditor('Time block deleted')}
        />
      }
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={getEditorTitle(timeBlock)}
          leading="close"
          trailing={deleteButton}
        />
      }
      footer={
        <Button
          label="Save time block"
          isLoading={isSaving}
          requiresNetwork
          onPress={submit}
        />
      }
    >
      <ScrollContent isForm>
        <LabelField control={form.control} />
        {staff.length > 1 && (
          <SelectField
            control={form.control}
            name="staffId"
            label="Who"
            options={staff.map(toStaffOption)}
          />
        )}
        <TimeFields control={form.control} />
        <OverlapNotice control={form.control} />
        <TimezoneNote />
      </ScrollContent>
    </Screen>
  );
}
