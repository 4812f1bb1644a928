import { getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { useSchedule } from '@/hooks/data/schedule/schedule';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { ButtonPair } from '@/components/controls/button-pair';
import { CancelSheet } from '../booking-detail/status/cancel-sheet';
import { DeclineSheet } from '../booking-detail/status/decline-sheet';
import { describeConflictCause } from './conflict-cause';
import { ConflictCauseRow } from './conflict-cause-row';
import { BookingCard } from './list/booking-card';
import { useKeepBooking } from './use-keep-booking';

interface ConflictCardProps {
  booking: Booking;
  nowMs: number;
}

export function ConflictCard({ booking, nowMs }: ConflictCardProps): ReactNode {
  const date = useFormatter().getDate(booking.startAt);
  const { data: schedule } = useSchedule({ from: date, to: date });
  const { keepBooking, isSaving } = useKeepBooking(booking);
  const cause = schedule && describeConflictCause(schedule, booking);
  return (
    <BookingCard
      booking={booking}
      nowMs={nowMs}
      footer={
        <>
          <ConflictCauseRow
            cause={cause ?? 'The schedule has changed'}
            trailing={
              <Button
                variant="text"
                size="small"
                label="Keep"
                accessibilityLabel={`Keep ${getCustomerLabel(booking)}`}
                isLoading={isSaving}
                requiresNetwork
                onPress={keepBooking}
              />
            }
          />
          <ConflictActions booking={booking} />
        </>
      }
    />
  );
}

export function ConflictActions({ booking }: { booking: Booking }): ReactNode {
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const customerLabel = getCustomerLabel(booking);
  const isPending = booking.status === 'pending';
  const verb = isPending ? 'Decline' : 'Cancel';
  const SheetComponent = isPending ? DeclineSheet : CancelSheet;
  return (
    <ButtonPair
      size="small"
      leading={{
        variant: 'outline',
        label: isPending ? 'Decline' : 'Cancel booking',
        accessibilityLabel: `${verb} ${customerLabel}`,
        onPress: () => openSheet(<SheetComponent booking={booking} />),
      }}
      trailing={{
        label: 'Reschedule',
        accessibilityLabel: `Reschedule ${customerLabel}`,
        onPress: () =>
          navigation.navigate('Reschedule', { bookingId: booking.id }),
      }}
    />
  );
}
