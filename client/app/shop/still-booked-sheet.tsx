import type { ComponentProps, ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { UpcomingBookingsPreview } from '../bookings/upcoming-bookings-preview';

interface StillBookedSheetProps {
  title: string;
  message: string;
  filter: ComponentProps<typeof UpcomingBookingsPreview>['filter'];
  /** Stops new bookings. Null if there is nothing to stop. */
  stopAction: ButtonProps | null;
  cancelLabel: string;
}

/** Lists the upcoming bookings that block the delete of a shop, a service, a staff member or a customer. */
export function StillBookedSheet({
  title,
  message,
  filter,
  stopAction,
  cancelLabel,
}: StillBookedSheetProps): ReactNode {
  const colors = useColors();
  const { closeSheet } = useSheet();
  return (
    <Sheet
      title={title}
      footer={
        <>
          {stopAction && <Button requiresNetwork {...stopAction} />}
          <Button variant="outline" label={cancelLabel} onPress={closeSheet} />
        </>
      }
    >
      <Text color={colors.body}>
        {message}
        {stopAction && ' Until then, you can stop new ones.'}
      </Text>
      <UpcomingBookingsPreview filter={filter} />
    </Sheet>
  );
}
