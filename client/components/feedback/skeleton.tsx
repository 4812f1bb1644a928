import { useEffect, type ReactNode } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius } from '@/theme';
import { Card } from '../layout/card';
import { useStyles } from './skeleton-styles';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

interface SkeletonProps {
  /** Overrides the default, which is the padding of a screen's content. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses `children`, which draw the shape of the content that is loading. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  borderRadius = radius.small,
}: SkeletonBlockProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

/** The shape of a card with a round icon and two lines. */
export function SkeletonCard(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <SkeletonBlock width={40} height={40} borderRadius={radius.full} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="80%" height={12} />
      </View>
    </Card>
  );
}

/** One card, for a part of a sheet or a screen that has its own padding. */
export function InlineSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.inline}>
      <SkeletonCard />
    </Skeleton>
  );
}

export function ListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonCard key={index} />
      ))}
    </Skeleton>
  );
}
