import {
  changeStatusSchema,
  requiresReason,
  type Booking,
  type BookingStatus,
  type ChangeStatusRequest,
} from '@dayline/core';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useSheet } from '@/hooks/use-sheet';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { useStatusChange } from './use-status-change';

export type StatusForm = UseFormReturn<
  ChangeStatusRequest,
  unknown,
  ChangeStatusRequest
>;

interface StatusFormState {
  form: StatusForm;
  status: BookingStatus | undefined;
  /** Whether there is a status, and a reason if that status requires one. */
  isComplete: boolean;
  hasReason: boolean;
  isSaving: boolean;
  submit: () => void;
}

/** The form of a sheet that changes the status of `booking` with a reason. Saving closes the sheet. */
export function useStatusForm(
  booking: Booking,
  initialStatus?: BookingStatus,
): StatusFormState {
  const { closeSheet } = useSheet();
  const { changeStatus, isSaving } = useStatusChange(booking);
  const form = useZodForm(changeStatusSchema, {
    status: initialStatus,
    reason: '',
  });
  const { status, reason = '' } = useWatch({ control: form.control });
  const hasReason = reason.trim() !== '';
  const isComplete =
    status !== undefined && (!requiresReason(status) || hasReason);

  function submit(): void {
    submitForm(form, (request) =>
      changeStatus(request, { onFinish: closeSheet, onRetry: submit }),
    );
  }

  return { form, status, isComplete, hasReason, isSaving, submit };
}
