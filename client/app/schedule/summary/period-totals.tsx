import { formatCount, isOccupyingStatus, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';

interface PeriodTotalsProps {
  /** Undefined while they load. */
  bookings: Booking[] | undefined;
}

export function PeriodTotals({ bookings }: PeriodTotalsProps): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const { currency } = useCurrentShop().shop;

  function describeTotals(): string {
    if (!bookings) return 'Loading bookings…';
    if (bookings.length === 0) return 'No bookings';
    const total = formatter.formatPrice(getBookedMinor(bookings), currency);
    return `${formatCount(bookings.length, 'booking')} · ${total} booked`;
  }

  return (
    <Text
      variant="caption"
      weight="medium"
      color={colors.body}
      numberOfLines={1}
      isDense
    >
      {describeTotals()}
    </Text>
  );
}

/** Sums the prices of `bookings`, without the no-shows. */
function getBookedMinor(bookings: Booking[]): number {
  return bookings
    .filter(({ status }) => isOccupyingStatus(status))
    .reduce((sum, { priceMinor }) => sum + priceMinor, 0);
}
