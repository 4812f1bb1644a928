import { isTransitionAllowed } from '@dayline/core';
import type { ReactNode } from 'react';
import { formatStart } from '@/app/booking-detail/status/format-start';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useCompleteClass } from '@/hooks/data/bookings/classes';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { preventLineBreaks } from '@/services/prevent-line-breaks';
import type { ClassProps } from '../scheduled-class';
import { describeCompletion } from './wording';

export function CompleteClassButton({ scheduledClass }: ClassProps): ReactNode {
  const formatter = useFormatter();
  const { nowMs, today } = useNow();
  const { openSheet } = useSheet();
  const { startAt } = scheduledClass.key;
  const hasStarted = isTransitionAllowed({
    fromStatus: 'confirmed',
    toStatus: 'completed',
    startMs: Date.parse(startAt),
    nowMs,
  });

  return (
    <>
      {!hasStarted && (
        <Text variant="caption" align="center" isDense>
          Available once the class starts at{' '}
          {preventLineBreaks(formatStart(startAt, today, formatter))}
        </Text>
      )}
      <Button
        label="Mark everyone completed"
        isDisabled={!hasStarted}
        requiresNetwork
        onPress={() =>
          openSheet(<CompleteClassSheet scheduledClass={scheduledClass} />)
        }
      />
    </>
  );
}

function CompleteClassSheet({
  scheduledClass: { key, attendees },
}: ClassProps): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useCompleteClass();

  function completeClass(): void {
    save(key, {
      failureMessage: "Couldn't update this class.",
      onSuccess: () => {
        closeSheet();
        showToast({ kind: 'success', message: 'Class completed' });
      },
    });
  }

  return (
    <ConfirmSheet
      title="Did everyone come?"
      message={describeCompletion(attendees)}
      action={{
        variant: 'primary',
        label: 'Mark completed',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: completeClass,
      }}
      cancelLabel="Not yet"
    />
  );
}
