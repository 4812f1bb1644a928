import {
  getCustomerLabel,
  isTransitionAllowed,
  type Booking,
  type BookingStatus,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { ButtonPair } from '@/components/controls/button-pair';
import { formatStart } from './format-start';
import { NoShowSheet } from './no-show-sheet';
import { useStatusChange } from './use-status-change';

interface AttendanceActionsProps {
  booking: Booking;
  /** Makes the buttons small and their labels short, and names the customer to screen readers. */
  isInList?: boolean;
}

/** Mark no-show and Mark completed, for a confirmed booking. */
export function AttendanceActions({
  booking,
  isInList,
}: AttendanceActionsProps): ReactNode {
  const formatter = useFormatter();
  const { nowMs, today } = useNow();
  const { openSheet } = useSheet();
  const { changeStatus, isSaving } = useStatusChange(booking);
  const labelSuffix = isInList ? `: ${getCustomerLabel(booking)}` : '';

  function canChangeTo(toStatus: BookingStatus): boolean {
    return isTransitionAllowed({
      fromStatus: booking.status,
      toStatus,
      startMs: Date.parse(booking.startAt),
      nowMs,
    });
  }

  return (
    <>
      {!canChangeTo('completed') && (
        <Text variant="caption" align="center" isDense>
          Available once the booking starts at{' '}
          {formatStart(booking.startAt, today, formatter)}
        </Text>
      )}
      <ButtonPair
        size={isInList ? 'small' : 'large'}
        leading={{
          variant: 'outline',
          label: isInList ? 'No-show' : 'Mark no-show',
          accessibilityLabel: `Mark no-show${labelSuffix}`,
          isDisabled: !canChangeTo('no_show') || isSaving,
          onPress: () => openSheet(<NoShowSheet booking={booking} />),
        }}
        trailing={{
          label: isInList ? 'Completed' : 'Mark completed',
          accessibilityLabel: `Mark completed${labelSuffix}`,
          isDisabled: !canChangeTo('completed'),
          isLoading: isSaving,
          onPress: () => changeStatus({ status: 'completed' }),
        }}
      />
    </>
  );
}
