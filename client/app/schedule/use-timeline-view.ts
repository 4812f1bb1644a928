import { useMemo, useState } from 'react';
import type { Loadable } from '@/hooks/data/loadable';
import { useRangePrefetch } from '@/hooks/data/bookings/range-prefetch';
import { useIsOnline } from '@/hooks/use-is-online';
import type { TimelineView } from './layout/timeline-view';
import type { CalendarPeriod } from './use-calendar-period';
import { useDaySchedules } from './use-day-schedules';

interface TimelineQuery extends Loadable<TimelineView> {
  /** `data` is that of the period shown before, which keeps the timeline mounted while this one loads. */
  isPlaceholder: boolean;
}

/** Loads `period`, and prefetches the two that a swipe leads to. */
export function useTimelineView(period: CalendarPeriod): TimelineQuery {
  const isOnline = useIsOnline();
  const query = useDaySchedules(period.range);
  useRangePrefetch(period.getAdjacentRange(1));
  useRangePrefetch(period.getAdjacentRange(-1));

  const days = query.data;
  const { staffId } = period.range;
  const view = useMemo((): TimelineView | undefined => {
    if (days && staffId) return { kind: 'week', days, staffId };
    const day = days?.[0];
    return day && { kind: 'day', day };
  }, [days, staffId]);

  const [lastView, setLastView] = useState(view);
  if (view && view !== lastView) setLastView(view);

  const isPlaceholder = !view && isOnline && !query.error;
  return { ...query, data: isPlaceholder ? lastView : view, isPlaceholder };
}
