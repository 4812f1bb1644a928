import { cancelClassSchema, isActiveStatus } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { Switch } from '@/components/controls/switch';
import { Text } from '@/components/display/text';
import { SuggestionChips } from '@/components/forms/suggestion-chips';
import { TextField } from '@/components/forms/text-field';
import { Row } from '@/components/layout/row';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useSheetDiscardGuard } from '@/components/sheets/use-sheet-discard-guard';
import { useCancelClass } from '@/hooks/data/bookings/classes';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { useColors } from '@/theme';
import { listUnreachable, type ClassProps } from '../scheduled-class';
import { UnreachedSheet } from './unreachable-list';
import { describeCancellation, describeCancellationEmails } from './wording';

const TITLE = 'Cancel this class?';
const FAILURE_MESSAGE = "Couldn't cancel this class.";
const BLOCK_LABEL = 'Block this time';
const SUGGESTED_REASONS = [
  'Teacher unavailable',
  'Too few bookings',
  'Closed that day',
];

/** For anyone who books between the opening of the sheet and the request. */
const EMPTY_CLASS_REASON = 'The class was cancelled.';

const formSchema = cancelClassSchema.pick({ reason: true, blockTime: true });

export function CancelClassSheet({ scheduledClass }: ClassProps): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const { nowMs } = useNow();
  const { key, serviceName, endAt, attendees, isBookable } = scheduledClass;
  const finishCancellation = useFinishCancellation();
  const { save, isSaving } = useCancelClass();
  const canBlockTime = isBookable && nowMs < Date.parse(endAt);
  const form = useZodForm(formSchema, { reason: '', blockTime: canBlockTime });
  const reason = useWatch({ control: form.control, name: 'reason' }).trim();
  const { blockTime = false } = useWatch({ control: form.control });
  const [isCancelled, setIsCancelled] = useState(false);
  const dismissSheet = useSheetDiscardGuard(reason !== '' && !isCancelled);
  const activeBookings = attendees.filter(({ status }) =>
    isActiveStatus(status),
  );
  const unreachable = listUnreachable(activeBookings);

  function submit(): void {
    submitForm(form, (values) =>
      save(
        { ...key, ...values },
        {
          failureMessage: FAILURE_MESSAGE,
          onSuccess:
            unreachable.length > 0
              ? () => setIsCancelled(true)
              : finishCancellation,
          onRetry: submit,
        },
      ),
    );
  }

  if (isCancelled) {
    const date = formatter.formatDate(formatter.getDate(key.startAt), 'medium');
    const time = formatter.formatTime(key.startAt);
    return (
      <UnreachedSheet
        title="Class cancelled"
        bookings={unreachable}
        draft={`${serviceName} on ${date} at ${time} is cancelled: ${reason}`}
      />
    );
  }
  return (
    <Sheet
      title={TITLE}
      onDismiss={dismissSheet}
      footer={
        <>
          <Text variant="detail" align="center" isDense>
            This is final.{' '}
            {describeCancellationEmails(
              activeBookings.length,
              unreachable.length,
            )}
          </Text>
          <Button
            variant="danger"
            label="Cancel class"
            isDisabled={reason === ''}
            isLoading={isSaving}
            requiresNetwork
            onPress={submit}
          />
        </>
      }
    >
      <Text color={colors.body}>{describeCancellation(activeBookings)}</Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Type or pick one"
        hint="Everyone in the class sees this."
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="done"
      />
      <SuggestionChips
        suggestions={SUGGESTED_REASONS}
        value={reason}
        onSelect={(suggestion) =>
          form.setValue('reason', suggestion, { shouldValidate: true })
        }
      />
      {canBlockTime && (
        <Row
          title={BLOCK_LABEL}
          subtitle={
            blockTime
              ? 'It takes no new bookings.'
              : 'Customers can book it again.'
          }
          trailing={
            <Switch
              label={BLOCK_LABEL}
              value={blockTime}
              onChange={(value) => form.setValue('blockTime', value)}
            />
          }
        />
      )}
    </Sheet>
  );
}

/** With nobody to tell it asks for no reason, and always blocks the time. */
export function CancelEmptyClassSheet({
  scheduledClass: { key, staffName },
}: ClassProps): ReactNode {
  const finishCancellation = useFinishCancellation();
  const { save, isSaving } = useCancelClass();
  return (
    <ConfirmSheet
      title={TITLE}
      message={`No one is booked. ${staffName}'s time will be blocked, so that nobody can book this class. Other weeks stay as they are.`}
      action={{
        label: 'Cancel class',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: () =>
          save(
            { ...key, reason: EMPTY_CLASS_REASON },
            { failureMessage: FAILURE_MESSAGE, onSuccess: finishCancellation },
          ),
      }}
      cancelLabel="Keep class"
    />
  );
}

function useFinishCancellation(): () => void {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  return function finishCancellation() {
    closeSheet();
    showToast({ kind: 'success', message: 'Class cancelled' });
  };
}
