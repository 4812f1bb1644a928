import { getShopRanges } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import type { Now } from '@/hooks/use-now';
import { getOffset } from '../layout/time-scale';
import type { TimelineLayout } from '../layout/timeline-layout';
import {
  listViewDays,
  type ColumnKey,
  type TimelineView,
} from '../layout/timeline-view';
import type { DaySchedule } from '../use-day-schedules';
import { ColumnHeaders } from './column-headers';
import { Columns } from './columns';
import { ColumnsSkeleton } from './columns-skeleton';
import { EmptyDayPrompt } from './empty-day-prompt';
import { useBookingDrag } from './gestures/use-booking-drag';
import { useFreeTimeTap } from './gestures/use-free-time-tap';
import { useSwipe, type SwipeStep } from './gestures/use-swipe';
import { AXIS_WIDTH, GRID_INSET, TRAILING_INSET } from './metrics';
import { TimeAxis } from './time-axis';
import { useStyles } from './timeline-styles';
import { useRevealBooking, type RevealRequest } from './use-reveal-booking';
import { useScrollAxis } from './use-scroll-axis';
import { useScrollPosition } from './use-scroll-position';
import { useTimelineLayout } from './use-timeline-layout';

interface TimelineProps {
  /** Must keep its identity until its content changes. */
  view: TimelineView;
  /** Set while `view` is still that of the period before. */
  isLoading?: boolean;
  now: Now;
  /** A booking to scroll to. */
  revealRequest?: RevealRequest;
  /** Sits above the time axis. */
  cornerButton: ReactNode;
  onRefresh: () => Promise<unknown>;
  onSwipe: (step: SwipeStep) => void;
  onPressColumn: (column: ColumnKey) => void;
}

export function Timeline({
  view,
  isLoading = false,
  now,
  revealRequest,
  cornerButton,
  onRefresh,
  onSwipe,
  onPressColumn,
}: TimelineProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const viewportWidth =
    useWindowDimensions().width - AXIS_WIDTH - TRAILING_INSET;
  const [viewportHeight, setViewportHeight] = useState(0);
  const layout = useTimelineLayout(view, now, viewportWidth);
  const { width, height, hours, columns } = layout;
  const nowTop = isLoading ? null : getNowTop(layout, now);
  const hasClosed = listViewDays(view).every((day) => isOver(day, now));

  const [horizontal, horizontalProps] = useScrollAxis({
    direction: 'x',
    contentLength: width,
    viewportLength: viewportWidth,
  });
  const [vertical, verticalProps] = useScrollAxis({
    direction: 'y',
    contentLength: height + 2 * GRID_INSET,
    viewportLength: viewportHeight,
  });
  useScrollPosition({
    vertical,
    hours,
    nowTop,
    nowMs: now.nowMs,
    contentBottom: hasClosed ? layout.contentBottom : undefined,
  });
  useRevealBooking({ request: revealRequest, layout, horizontal, vertical });

  const { swipeGesture, scrollGesture, slideX } = useSwipe(horizontal, onSwipe);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(slideX.get()) / viewportWidth,
    transform: [{ translateX: slideX.get() }],
  }));
  const freeTimeTap = useFreeTimeTap();
  const bookingDrag = useBookingDrag({
    layout,
    isLoading,
    horizontal,
    vertical,
  });

  return (
    <View style={styles.timeline}>
      <ColumnHeaders
        kind={view.kind}
        columns={columns}
        today={now.today}
        isLoading={isLoading}
        horizontal={horizontal}
        slideX={slideX}
        cornerButton={cornerButton}
        onPressColumn={onPressColumn}
      />
      <Animated.ScrollView
        {...verticalProps}
        testID="timeline"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View style={{ height }}>
            <TimeAxis
              hours={hours}
              now={nowTop === null ? null : { top: nowTop, startMs: now.nowMs }}
              target={bookingDrag.drag?.target ?? freeTimeTap.tappedTime}
              scrollY={vertical.offset}
            />
            <GestureDetector gesture={scrollGesture} touchAction="manipulation">
              <Animated.ScrollView
                {...horizontalProps}
                horizontal
                scrollEnabled={horizontal.maxOffset > 0}
                scrollsToTop={false}
                bounces={false}
                // Android's stretch effect sends no scroll event, so the headers could not follow it.
                overScrollMode="never"
                showsHorizontalScrollIndicator={false}
                style={styles.viewport}
                contentContainerStyle={styles.viewportContent}
              >
                {/* Stays mounted while a period loads, since a removed gesture reports no end. */}
                <GestureDetector
                  gesture={bookingDrag.dragGesture}
                  touchAction="manipulation"
                >
                  <Animated.View style={slideStyle}>
                    {isLoading ? (
                      <ColumnsSkeleton layout={layout} />
                    ) : (
                      <Columns
                        layout={layout}
                        now={now}
                        nowTop={nowTop}
                        scrollY={vertical.offset}
                        freeTimeTap={freeTimeTap}
                        bookingDrag={bookingDrag}
                      />
                    )}
                  </Animated.View>
                </GestureDetector>
              </Animated.ScrollView>
            </GestureDetector>
          </View>
        </GestureDetector>
      </Animated.ScrollView>
      {view.kind === 'day' &&
        view.day.entries.length === 0 &&
        !hasClosed &&
        !isLoading && <EmptyDayPrompt date={view.day.date} />}
    </View>
  );
}

/** Returns null unless a column is today's. */
function getNowTop(
  { axis, scale, columns }: TimelineLayout,
  { today, nowMs }: Now,
): number | null {
  const column = columns.find(({ date }) => date === today);
  if (!column) return null;
  return getOffset(scale, axis.toAxisMs(column.zonedDay, nowMs));
}

/** Tells whether the shop does not open again on the day. */
function isOver({ schedule, date }: DaySchedule, now: Now): boolean {
  const lastRange = getShopRanges(schedule, date).at(-1);
  if (!lastRange || date < now.today) return true;
  return date === now.today && now.minuteOfDay >= lastRange.closeMin;
}
