import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShopStatusNotice } from '@/app/shop/shop-status-notice';
import type { Now } from '@/hooks/use-now';
import { findNextEntry } from '../entries';
import { listViewDays, type TimelineView } from '../layout/timeline-view';
import type { CalendarPeriod } from '../use-calendar-period';
import type { DaySchedule } from '../use-day-schedule';
import { useIsCompact } from '../use-is-compact';
import { DayStatusCard } from './day-status-card';
import { DayStrip } from './day-strip';
import { NextBookingCard } from './next-booking-card';
import { useStyles } from './period-summary-styles';
import { StatTiles } from './stat-tiles';
import { WeekTotals } from './week-totals';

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
  const days = view && listViewDays(view);
  const bookings = days?.flatMap((day) => day.bookings);
  if (period.range.staffId) return <WeekTotals bookings={bookings} />;

  return (
    <View style={styles.summary}>
      <ShopStatusNotice isCompact={isCompact} />
      <StatTiles bookings={bookings} onOpenRequests={onOpenRequests} />
      <View style={isCompact ? styles.compactCardSlot : styles.cardSlot}>
        {period.date === now.today ? (
          view?.kind === 'day' && <NowCard day={view.day} now={now} />
        ) : (
          <DayStrip
            selectedDate={period.date}
            onSelectDate={period.selectDate}
          />
        )}
      </View>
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
