import { formatDuration, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Icon } from '@/components/display/icon';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

export function AppointmentCard({ booking }: { booking: Booking }): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const { startAt, endAt, priceMinor, currency, partySize } = booking;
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
    </RowGroup>
  );
}

function describeDuration({ durationMin, bufferMin }: Booking): string {
  const duration = formatDuration(durationMin);
  if (bufferMin === 0) return duration;
  return `${duration}, then ${formatDuration(bufferMin)} to clean up`;
}
