import { formatDuration, getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { ButtonPair } from '@/components/controls/button-pair';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { OptionSheet } from '@/components/sheets/option-sheet';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { TimedCard } from '../bookings/list/timed-card';
import { CancelClassSheet } from '../classes/actions/cancel-class-sheet';
import { useScheduledClass } from '../classes/use-scheduled-class';

interface ClassBookingsProps {
  /** Any one of `attendees`. */
  booking: Booking;
  attendees: Booking[];
}

export function ClassCoverCard({
  booking: { serviceId, serviceName, staffId, staffName, startAt, durationMin },
  attendees,
  footer,
}: ClassBookingsProps & { footer: ReactNode }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <TimedCard
      startAt={startAt}
      title={serviceName}
      tone="primary"
      statusLabel="Class"
      badge={<Badge label="Class" tone="primary" />}
      details={[
        `${attendees.length} bookings`,
        formatDuration(durationMin),
        staffName,
      ]}
      footer={footer}
      onPress={() =>
        navigation.navigate('ClassAttendees', { serviceId, staffId, startAt })
      }
    />
  );
}

/** A class is cancelled as a whole, and rescheduled one attendee at a time. */
export function ClassActions({
  booking,
  attendees,
}: ClassBookingsProps): ReactNode {
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const { serviceId, staffId, startAt } = booking;
  const { data: scheduledClass } = useScheduledClass({
    serviceId,
    staffId,
    startAt,
  });
  const attendeeSheet = (
    <OptionSheet
      title="Who do you want to reschedule?"
      options={attendees.map((attendee) => ({
        value: attendee.id,
        label: getCustomerLabel(attendee),
        leading: <Avatar name={attendee.customerName} />,
      }))}
      value={undefined}
      onSelect={(bookingId: string) =>
        navigation.navigate('Reschedule', { bookingId })
      }
    />
  );
  return (
    <ButtonPair
      size="small"
      leading={{
        variant: 'outline',
        label: 'Cancel class',
        accessibilityLabel: `Cancel ${booking.serviceName}`,
        isDisabled: !scheduledClass,
        onPress: () =>
          scheduledClass &&
          openSheet(<CancelClassSheet scheduledClass={scheduledClass} />),
      }}
      trailing={{
        label: 'Reschedule',
        accessibilityLabel: `Reschedule ${booking.serviceName}`,
        onPress: () => openSheet(attendeeSheet),
      }}
    />
  );
}
