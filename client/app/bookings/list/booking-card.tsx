import { formatDuration, getCustomerLabel, type Booking } from '@dayline/core';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  getStatusAppearance,
  StatusBadge,
} from '@/components/display/status-badge';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { preventLineBreaks } from '@/services/prevent-line-breaks';
import { TimedCard } from './timed-card';

interface BookingCardProps {
  booking: Booking;
  nowMs: number;
  /** Controls under the summary. */
  footer?: ReactNode;
}

/** A booking in a list. Memoized, because each keystroke of a search renders the list again. */
export const BookingCard = memo(function BookingCard({
  booking,
  nowMs,
  footer,
}: BookingCardProps): ReactNode {
  const navigation = useStackNavigation();
  const status = getStatusAppearance(booking, nowMs);
  const details = [
    booking.serviceName,
    preventLineBreaks(formatDuration(booking.durationMin)),
    booking.staffName,
    booking.partySize > 1 ? `${booking.partySize} people` : '',
  ].filter(Boolean);

  function openBooking(): void {
    Keyboard.dismiss();
    navigation.navigate('BookingDetail', { bookingId: booking.id });
  }

  return (
    <TimedCard
      startAt={booking.startAt}
      title={getCustomerLabel(booking)}
      tone={status.tone}
      badge={<StatusBadge booking={booking} nowMs={nowMs} />}
      statusLabel={status.label}
      details={details}
      footer={footer}
      onPress={openBooking}
    />
  );
});
