import { splitDayPeriod, toTimestamp } from '@dayline/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import type { HourLayout } from '../layout/timeline-layout';
import { useStyles } from './time-axis-styles';

/** A badge would overlap a label that is closer than this. */
const MIN_LABEL_DISTANCE = 17;

/** A time that has a badge on the axis. */
interface TimePoint {
  top: number;
  startMs: number;
}

interface TimeAxisProps {
  hours: HourLayout[];
  now: TimePoint | null;
  /** The snapped time of a tap or a drag. */
  target: TimePoint | null;
  scrollY: SharedValue<number>;
}

/** The hour lines, and the labels and badges to the left of the columns. */
export function TimeAxis({
  hours,
  now,
  target,
  scrollY,
}: TimeAxisProps): ReactNode {
  const styles = useStyles();
  // The top of a tall block can leave the viewport during a drag.
  const targetTop = target?.top ?? 0;
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, scrollY.get() - targetTop) }],
  }));
  return (
    <>
      {hours.map(({ hour, top, label }) => (
        <HourLine
          key={hour}
          top={top}
          label={label}
          isLabelHidden={isNear(now, top) || isNear(target, top)}
        />
      ))}
      {now && !isNear(target, now.top) && (
        <View style={[styles.row, { top: now.top }]}>
          <TimeBadge kind="now" instantMs={now.startMs} />
        </View>
      )}
      {target && (
        <Animated.View style={[styles.row, { top: target.top }, stickyStyle]}>
          <TimeBadge kind="target" instantMs={target.startMs} />
        </Animated.View>
      )}
    </>
  );
}

function isNear(mark: TimePoint | null, top: number): boolean {
  return mark !== null && Math.abs(mark.top - top) < MIN_LABEL_DISTANCE;
}

const HourLine = memo(function HourLine({
  top,
  label,
  isLabelHidden,
}: Omit<HourLayout, 'hour'> & { isLabelHidden: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, { top }]}>
      <Text
        variant="caption"
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        isDense
        style={[styles.hourLabel, isLabelHidden && styles.hidden]}
      >
        {label}
      </Text>
      <View style={styles.hourLine} />
    </View>
  );
});

interface TimeBadgeProps {
  kind: 'now' | 'target';
  instantMs: number;
}

function TimeBadge({ kind, instantMs }: TimeBadgeProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const time = useFormatter().formatTime(toTimestamp(instantMs));
  const isNow = kind === 'now';
  return (
    <View
      accessible
      aria-label={`${isNow ? 'Current' : 'Chosen'} time, ${time}`}
      style={[styles.badge, styles[kind]]}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={isNow ? colors.onAlert : colors.onPrimary}
        align="center"
        isDense
        style={styles.badgeLabel}
      >
        {splitDayPeriod(time).digits}
      </Text>
    </View>
  );
}
