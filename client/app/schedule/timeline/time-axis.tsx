import { splitDayPeriod } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import type { HourLayout } from '../layout/timeline-layout';
import { useStyles } from './time-axis-styles';

/** The current time's badge would overlap an hour label that is closer than this. */
const MIN_LABEL_DISTANCE = 17;

interface HourLinesProps {
  hours: HourLayout[];
  nowTop: number | null;
}

export function HourLines({ hours, nowTop }: HourLinesProps): ReactNode {
  const styles = useStyles();
  return hours.map(({ top, label }) => {
    const isCovered =
      nowTop !== null && Math.abs(top - nowTop) < MIN_LABEL_DISTANCE;
    return (
      <View key={top} aria-hidden style={[styles.row, { top }]}>
        <Text
          variant="caption"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          isDense
          style={[styles.hourLabel, isCovered && styles.hidden]}
        >
          {label}
        </Text>
        <View style={styles.hourLine} />
      </View>
    );
  });
}

interface NowLineProps {
  top: number;
  minuteOfDay: number;
}

export function NowLine({ top, minuteOfDay }: NowLineProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const time = useFormatter().formatMinuteOfDay(minuteOfDay);
  return (
    <View style={[styles.row, { top }]}>
      <View
        accessible
        aria-label={`Current time, ${time}`}
        style={styles.nowBadge}
      >
        <Text
          variant="caption"
          weight="semibold"
          color={colors.onAlert}
          align="center"
          isDense
          style={styles.nowLabel}
        >
          {splitDayPeriod(time).digits}
        </Text>
      </View>
      <View style={styles.nowLine} />
    </View>
  );
}
