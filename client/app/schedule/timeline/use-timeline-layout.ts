import { DEFAULT_BOOKING_SETTINGS, MINUTES_PER_HOUR } from '@dayline/core';
import { useMemo } from 'react';
import { useBookingSettings } from '@/hooks/data/booking-settings';
import { useFormatter } from '@/hooks/use-formatter';
import type { Now } from '@/hooks/use-now';
import {
  computeTimelineLayout,
  type TimelineLayout,
} from '../layout/timeline-layout';
import { listViewDays, type TimelineView } from '../layout/timeline-view';

/** Lays out `view`, which must keep its identity until its content changes. */
export function useTimelineLayout(
  view: TimelineView,
  now: Now,
  viewportWidth: number,
): TimelineLayout {
  const formatter = useFormatter();
  const { slotStepMin } = useBookingSettings().data ?? DEFAULT_BOOKING_SETTINGS;
  const hasToday = listViewDays(view).some(({ date }) => date === now.today);
  const currentHour = hasToday
    ? Math.floor(now.minuteOfDay / MINUTES_PER_HOUR)
    : null;
  return useMemo(
    () =>
      computeTimelineLayout({
        view,
        currentHour,
        viewportWidth,
        slotStepMin,
        formatter,
      }),
    [view, currentHour, viewportWidth, slotStepMin, formatter],
  );
}
