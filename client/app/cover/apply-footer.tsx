import { formatCount, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { describeNotifications } from './wording';

interface ApplyFooterProps {
  /** Those that get a colleague. */
  bookings: Booking[];
  isSaving: boolean;
  onPress: () => void;
}

export function ApplyFooter({
  bookings,
  isSaving,
  onPress,
}: ApplyFooterProps): ReactNode {
  return (
    <>
      <Text variant="caption" align="center" aria-live="polite" isDense>
        {describeNotifications(bookings)}
      </Text>
      <Button
        label={`Reassign ${formatCount(bookings.length, 'booking')}`}
        isLoading={isSaving}
        requiresNetwork
        onPress={onPress}
      />
    </>
  );
}
