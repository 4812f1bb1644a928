import {
  formatDuration,
  type Booking,
  type ConflictCause,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Icon } from '@/components/display/icon';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { joinWithAnd } from '@/services/join-with-and';

const PHRASE_BY_CAUSE: Record<ConflictCause, string> = {
  day_off: 'on a day off',
  outside_hours: 'outside working hours',
  time_block: 'over blocked time',
};

export function AppointmentCard({ booking }: { booking: Booking }): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const { startAt, endAt, priceMinor, currency, partySize } = booking;
  const exceptions = booking.overriddenConflicts.map(
    (cause) => PHRASE_BY_CAUSE[cause],
  );
  const date = formatter.formatRelativeDate(formatter.getDate(startAt), today);

  return (
    <RowGroup>
      <Row
        leading={<Icon name="clock" />}
        title={`${date}, ${formatter.formatTimeRange(startAt, endAt)}`}
        subtitle={describeDuration(booking)}
      />
      <Row
        leading={<Icon name="scissors" />}
        title={`${booking.serviceName} · ${formatter.formatPrice(priceMinor, currency)}`}
        subtitle={`with ${booking.staffName}`}
      />
      {partySize > 1 && (
        <Row
          leading={<Icon name="users" />}
          title={`${partySize} people`}
          subtitle={`${formatter.formatPrice(priceMinor / partySize, currency)} each`}
        />
      )}
      {exceptions.length > 0 && (
        <Row
          leading={<Icon name="flag" />}
          title={`Booked ${joinWithAnd(exceptions)}`}
          subtitle="The team made an exception"
        />
      )}
    </RowGroup>
  );
}

function describeDuration({ durationMin, bufferMin }: Booking): string {
  const duration = formatDuration(durationMin);
  if (bufferMin === 0) return duration;
  return `${duration}, then ${formatDuration(bufferMin)} to clean up`;
}
