import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShopStatusNotice } from '@/app/shop/shop-status-notice';
import type { Now } from '@/hooks/use-now';
import { findNextEntry } from '../entries';
import { listViewDays, type TimelineView } from '../layout/timeline-view';
import type { CalendarPeriod } from '../use-calendar-period';
import type { DaySchedule } from '../use-day-schedules';
import { useIsCompact } from '../use-breakpoints';
import { DayStatusCard } from './day-status-card';
import { DayStrip } from './day-strip';
import { NextBookingCard } from './next-booking-card';
import { useStyles } from './period-summary-styles';
import { PeriodTotals } from './period-totals';
import { RequestsTile } from './requests-tile';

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
  const bookings = view && listViewDays(view).flatMap((day) => day.bookings);
  const isDay = !period.range.staffId;

  return (
    <View style={styles.summary}>
      {isDay && <ShopStatusNotice isCompact={isCompact} />}
      {isDay && (
        <View style={styles.cards}>
          {period.date === now.today ? (
            <>
              <RequestsTile onPress={onOpenRequests} />
              {view?.kind === 'day' && <NowCard day={view.day} now={now} />}
            </>
          ) : (
            <DayStrip
              selectedDate={period.date}
              onSelectDate={period.selectDate}
            />
          )}
        </View>
      )}
      <PeriodTotals bookings={bookings} />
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
