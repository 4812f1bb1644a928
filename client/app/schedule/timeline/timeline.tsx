import { getShopRanges, MINUTES_PER_HOUR } from '@dayline/core';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import { useFormatter } from '@/hooks/use-formatter';
import type { Now } from '@/hooks/use-now';
import { getOffset } from '../layout/time-scale';
import { computeTimelineLayout } from '../layout/timeline-layout';
import type { ColumnKey, TimelineView } from '../layout/timeline-view';
import type { DaySchedule } from '../use-day-schedule';
import { EmptyDayPrompt } from './empty-day-prompt';
import { AXIS_WIDTH, TRAILING_INSET } from './metrics';
import { StaffColumn } from './staff-column';
import { StaffHeader } from './staff-header';
import { HourLines, NowLine } from './time-axis';
import { useStyles } from './timeline-styles';
import { useScrollToNow } from './use-scroll-to-now';

interface TimelineProps {
  view: TimelineView;
  /** Set while `view` is still that of the period before. */
  isLoading?: boolean;
  now: Now;
  /** Sits above the time axis. */
  cornerButton: ReactNode;
  onRefresh: () => Promise<unknown>;
  onSwipe?: (step: -1 | 1) => void;
  onPressColumn?: (column: ColumnKey) => void;
}

export function Timeline(props: TimelineProps): ReactNode {
  const { view } = props;
  const day = view.kind === 'day' ? view.day : view.days[0];
  return day && <DayTimeline {...props} day={day} />;
}

function DayTimeline({
  day,
  now,
  cornerButton,
  onRefresh,
}: TimelineProps & { day: DaySchedule }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const refreshControl = useRefreshControl(onRefresh);
  const viewportWidth =
    useWindowDimensions().width - AXIS_WIDTH - TRAILING_INSET;

  const isToday = day.date === now.today;
  const currentHour = isToday
    ? Math.floor(now.minuteOfDay / MINUTES_PER_HOUR)
    : null;
  const { height, contentBottom, scale, hours, columns } = useMemo(
    () => computeTimelineLayout({ day, currentHour, viewportWidth, formatter }),
    [day, currentHour, viewportWidth, formatter],
  );
  const nowTop = isToday ? getOffset(scale, now.nowMs) : null;
  const lastRange = getShopRanges(day.schedule, day.date).at(-1);
  const hasClosed =
    !lastRange || (isToday && now.minuteOfDay >= lastRange.closeMin);

  const scrollToNowProps = useScrollToNow({
    hours,
    nowTop,
    nowMs: now.nowMs,
    contentBottom: hasClosed ? contentBottom : undefined,
  });
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const trackScrollX = useAnimatedScrollHandler((event) => {
    scrollX.set(event.contentOffset.x);
  });
  const trackScrollY = useAnimatedScrollHandler((event) => {
    scrollY.set(event.contentOffset.y);
  });

  return (
    <View style={styles.timeline}>
      <StaffHeader
        columns={columns}
        scrollX={scrollX}
        cornerButton={cornerButton}
      />
      <Animated.ScrollView
        {...scrollToNowProps}
        testID="timeline"
        onScroll={trackScrollY}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <View style={{ height }}>
          <HourLines hours={hours} nowTop={nowTop} />
          <Animated.ScrollView
            horizontal
            scrollsToTop={false}
            bounces={false}
            // Android's stretch effect sends no scroll event, so the header could not follow it.
            overScrollMode="never"
            showsHorizontalScrollIndicator={false}
            onScroll={trackScrollX}
            style={styles.columns}
            contentContainerStyle={styles.columnsContent}
          >
            {columns.map((column) => (
              <StaffColumn
                key={column.member.id}
                layout={column}
                nowMs={now.nowMs}
                scrollY={scrollY}
              />
            ))}
          </Animated.ScrollView>
          {nowTop !== null && (
            <NowLine top={nowTop} minuteOfDay={now.minuteOfDay} />
          )}
        </View>
      </Animated.ScrollView>
      {day.entries.length === 0 && !hasClosed && <EmptyDayPrompt />}
    </View>
  );
}
