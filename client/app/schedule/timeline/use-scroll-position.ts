import { MS_PER_MINUTE } from '@dayline/core';
import { useEffect, useRef } from 'react';
import {
  convertScrollOffset,
  getNowScrollOffset,
} from '../layout/scroll-offset';
import type { HourLayout } from '../layout/timeline-layout';
import type { ScrollAxis } from './use-scroll-axis';

/** `nowMs` advances by a minute at a time, so a longer step means that the current time was out of sight. */
const MIN_ABSENCE_MS = 15 * MS_PER_MINUTE;

interface ScrollPositionOptions {
  vertical: ScrollAxis;
  hours: HourLayout[];
  nowTop: number | null;
  nowMs: number;
  /** Set after closing, when the last bookings matter more than the current time. */
  contentBottom?: number;
}

/**
 * Keeps the same time of day in view when `hours` move, as on another date.
 * Scrolls to `nowTop` the first time it is set, and again after a long absence.
 */
export function useScrollPosition({
  vertical: { viewRef, offset, viewportLength: viewportHeight },
  hours,
  nowTop,
  nowMs,
  contentBottom,
}: ScrollPositionOptions): void {
  const previousHoursRef = useRef(hours);
  const previousNowMsRef = useRef(-Infinity);

  useEffect(() => {
    const previousY = Math.max(0, offset.get());
    const y = convertScrollOffset(previousY, previousHoursRef.current, hours);
    previousHoursRef.current = hours;
    if (Math.abs(y - previousY) >= 1) {
      viewRef.current?.scrollTo({ y, animated: false });
    }
  }, [viewRef, offset, hours]);

  useEffect(() => {
    if (nowTop === null || viewportHeight === 0) return;
    if (nowMs - previousNowMsRef.current >= MIN_ABSENCE_MS) {
      const y = getNowScrollOffset(nowTop, {
        hours,
        viewportHeight,
        contentBottom,
      });
      viewRef.current?.scrollTo({ y, animated: false });
    }
    previousNowMsRef.current = nowMs;
  }, [viewRef, hours, nowTop, nowMs, contentBottom, viewportHeight]);
}
