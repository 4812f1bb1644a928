import { formatCount, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { getBookedMinor } from './booked-total';
import { useStyles } from './week-totals-styles';

interface WeekTotalsProps {
  /** Undefined while they load. */
  bookings: Booking[] | undefined;
}

/** One line in place of the day's tiles, which leaves the week more hours. */
export function WeekTotals({ bookings }: WeekTotalsProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { currency } = useCurrentShop().shop;
  const text = bookings
    ? `${formatCount(bookings.length, 'booking')} · ${formatter.formatPrice(getBookedMinor(bookings), currency)} booked`
    : 'Loading…';
  return (
    <Text variant="caption" numberOfLines={1} isDense style={styles.totals}>
      {text}
    </Text>
  );
}
