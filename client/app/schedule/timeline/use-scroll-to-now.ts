import { MS_PER_MINUTE } from '@dayline/core';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import { getNowScrollOffset } from '../layout/scroll-offset';
import type { HourLayout } from '../layout/timeline-layout';

/** `nowMs` advances by a minute at a time, so a longer step means that the app was in the background. */
const MIN_BACKGROUND_MS = 15 * MS_PER_MINUTE;

interface ScrollToNowOptions {
  hours: HourLayout[];
  nowTop: number | null;
  nowMs: number;
  /** Set after closing, when the last bookings matter more than the current time. */
  contentBottom?: number;
}

interface ScrollToNowProps {
  ref: RefObject<Animated.ScrollView | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Returns the props that scroll a view to `nowTop` once it is laid out, and
 * again after the app was in the background. A null `nowTop` never scrolls.
 */
export function useScrollToNow({
  hours,
  nowTop,
  nowMs,
  contentBottom,
}: ScrollToNowOptions): ScrollToNowProps {
  const ref = useRef<Animated.ScrollView>(null);
  const previousNowMsRef = useRef(-Infinity);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (nowTop === null || viewportHeight === 0) return;
    if (nowMs - previousNowMsRef.current >= MIN_BACKGROUND_MS) {
      const y = getNowScrollOffset(nowTop, {
        hours,
        viewportHeight,
        contentBottom,
      });
      ref.current?.scrollTo({ y, animated: false });
    }
    previousNowMsRef.current = nowMs;
  }, [hours, nowTop, nowMs, contentBottom, viewportHeight]);

  return {
    ref,
    onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
  };
}
