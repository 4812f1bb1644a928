import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShopStatusNotice } from '@/app/shop/shop-status-notice';
import type { Now } from '@/hooks/use-now';
import { findNextEntry } from '../entries';
import type { TimelineView } from '../layout/timeline-view';
import type { CalendarPeriod } from '../use-calendar-period';
import type { DaySchedule } from '../use-day-schedule';
import { useIsCompact } from '../use-is-compact';
import { DayStatusCard } from './day-status-card';
import { DayStrip } from './day-strip';
import { NextBookingCard } from './next-booking-card';
import { useStyles } from './period-summary-styles';
import { StatTiles } from './stat-tiles';

interface PeriodSummaryProps {
  period: CalendarPeriod;
  /** Undefined while `period` loads. */
  view: TimelineView | undefined;
  now: Now;
  onOpenRequests: () => void;
}

export function PeriodSummary({
  period,
  view,
  now,
  onOpenRequests,
}: PeriodSummaryProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const days = view?.kind === 'day' ? [view.day] : view?.days;
  const isDay = period.range.staffId === undefined;
  const isToday = period.date === now.today;

  return (
    <View style={styles.summary}>
      {isDay && isToday && <ShopStatusNotice isCompact={isCompact} />}
      <StatTiles
        bookings={days?.flatMap(({ bookings }) => bookings)}
        onOpenRequests={onOpenRequests}
      />
      {isToday && view?.kind === 'day' && <NowCard day={view.day} now={now} />}
      {isDay && !isToday && (
        <DayStrip selectedDate={period.date} onSelectDate={period.selectDate} />
      )}
    </View>
  );
}

function NowCard({ day, now }: { day: DaySchedule; now: Now }): ReactNode {
  const nextEntry = findNextEntry(day.entries, now.nowMs);
  return nextEntry ? (
    <NextBookingCard entry={nextEntry} nowMs={now.nowMs} />
  ) : (
    <DayStatusCard day={day} now={now} />
  );
}
