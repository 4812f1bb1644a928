import type { Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Sheet } from '@/components/sheets/sheet';
import { useSheetDiscardGuard } from '@/components/sheets/use-sheet-discard-guard';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { BookingSummary } from '../booking-summary';
import { describeNotification } from '../describe-notification';

interface FinalStatusSheetProps {
  title: string;
  booking: Booking;
  action: ButtonProps;
  /** Makes dismissing the sheet ask first. */
  hasTypedText?: boolean;
  children?: ReactNode;
}

/** Asks before a status change that cannot be undone. It has one button, to leave the fields room above the keyboard. */
export function FinalStatusSheet({
  title,
  booking,
  action,
  hasTypedText = false,
  children,
}: FinalStatusSheetProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const start = formatter.formatDateTime(booking.startAt, today);
  const dismissSheet = useSheetDiscardGuard(hasTypedText);

  return (
    <Sheet
      onDismiss={dismissSheet}
      title={title}
      footer={
        <>
          <Text variant="detail" align="center" isDense>
            This is final. {describeNotification(booking)}
          </Text>
          <Button variant="danger" requiresNetwork {...action} />
        </>
      }
    >
      <BookingSummary
        booking={booking}
        detail={`${start} · ${booking.serviceName}`}
      />
      {children}
    </Sheet>
  );
}
