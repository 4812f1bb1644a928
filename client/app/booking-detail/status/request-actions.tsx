import { getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import type { ButtonProps } from '@/components/controls/button';
import { useSheet } from '@/hooks/use-sheet';
import { ButtonPair } from '@/components/controls/button-pair';
import { DeclineSheet } from './decline-sheet';
import { useStatusChange } from './use-status-change';

interface RequestActionsProps {
  booking: Booking;
  size: ButtonProps['size'];
}

/** Decline and Confirm, for a pending booking. */
export function RequestActions({
  booking,
  size,
}: RequestActionsProps): ReactNode {
  const { openSheet } = useSheet();
  const { changeStatus, isSaving } = useStatusChange(booking);
  const customerLabel = getCustomerLabel(booking);
  return (
    <ButtonPair
      size={size}
      leading={{
        variant: 'outline',
        label: 'Decline',
        accessibilityLabel: `Decline ${customerLabel}`,
        isDisabled: isSaving,
        onPress: () => openSheet(<DeclineSheet booking={booking} />),
      }}
      trailing={{
        label: 'Confirm',
        accessibilityLabel: `Confirm ${customerLabel}`,
        isLoading: isSaving,
        onPress: () => changeStatus({ status: 'confirmed' }),
      }}
    />
  );
}
