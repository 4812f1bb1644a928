import { hasMinimumRole } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/notice';
import { useCurrentShop } from '@/hooks/use-current-shop';
import type { Now } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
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
  const navigation = useStackNavigation();
  const isCompact = useIsCompact();
  const { shop, membership } = useCurrentShop();
  const needsSetup =
    shop.status === 'draft' && hasMinimumRole(membership, 'manager');
  const nextEntry = findNextEntry(day.entries, now.nowMs);

  return (
    <View style={styles.summary}>
      {needsSetup && (
        <Notice
          tone="warning"
          icon="flag"
          title="Finish setup"
          message={isCompact ? undefined : "Your shop isn't published yet."}
          onPress={() => navigation.navigate('SetupChecklist')}
        />
      )}
      <StatTiles bookings={day.bookings} onOpenRequests={onOpenRequests} />
      {nextEntry ? (
        <NextBookingCard entry={nextEntry} nowMs={now.nowMs} />
      ) : (
        <DayStatusCard day={day} now={now} />
      )}
    </View>
  );
}
