import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShopStatusNotice } from '@/app/shop/shop-status-notice';
import type { Now } from '@/hooks/use-now';
import { findNextEntry } from '../entries';
import type { DaySchedule } from '../use-day-schedule';
import { useIsCompact } from '../use-is-compact';
import { DayStatusCard } from './day-status-card';
import { useStyles } from './day-summary-styles';
import { NextBookingCard } from './next-booking-card';
import { StatTiles } from './stat-tiles';

interface DaySummaryProps {
  day: DaySchedule;
  now: Now;
  onOpenRequests: () => void;
}

export function DaySummary({
  day,
  now,
  onOpenRequests,
}: DaySummaryProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const nextEntry = findNextEntry(day.entries, now.nowMs);

  return (
    <View style={styles.summary}>
      <ShopStatusNotice isCompact={isCompact} />
      <StatTiles bookings={day.bookings} onOpenRequests={onOpenRequests} />
      {nextEntry ? (
        <NextBookingCard entry={nextEntry} nowMs={now.nowMs} />
      ) : (
        <DayStatusCard day={day} now={now} />
      )}
    </View>
  );
}
