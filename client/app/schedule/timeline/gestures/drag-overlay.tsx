import { toTimestamp } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useFormatter } from '@/hooks/use-formatter';
import { TOUCH_TARGET, useColors } from '@/theme';
import { getEntryTitle } from '../../entries';
import {
  getColumnSpan,
  type TimelineLayout,
} from '../../layout/timeline-layout';
import { BlockLabel } from '../blocks/block-label';
import { formatBlockTimes } from '../blocks/block-text';
import { useStyles } from './drag-overlay-styles';
import { TargetOutline } from './target-outline';
import type { Drag } from './use-booking-drag';

const LIFT_SCALE = 1.04;

interface DragOverlayProps {
  layout: TimelineLayout;
  drag: Drag;
  left: SharedValue<number>;
  top: SharedValue<number>;
}

/** Draws a drag over the columns, so that none of their blocks renders for it. */
export function DragOverlay({
  layout,
  drag: { entry, block, target, isDropped },
  left,
  top,
}: DragOverlayProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const liftedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: left.get() },
      { translateY: top.get() },
      { scale: isDropped ? 1 : LIFT_SCALE },
    ],
  }));
  const column = layout.columns[target.columnIndex];
  if (!column) return null;

  const { startMs } = target;
  const endMs = startMs + entry.endMs - entry.startMs;
  const span = getColumnSpan(layout, column, { startMs, endMs });
  // The scale is not linear, so the same booking can be taller or shorter here.
  const size = {
    width: Math.min(block.frame.width, column.width),
    height: Math.max(span.height, TOUCH_TARGET),
  };
  const times = formatBlockTimes(
    { startAt: toTimestamp(startMs), endAt: toTimestamp(endMs) },
    formatter,
  );
  const text = {
    title: getEntryTitle(entry),
    details: [times.range, entry.booking.serviceName],
    shortDetails: [times.start],
  };

  return (
    <>
      <View style={[styles.overlay, styles.originCover, block.frame]} />
      <TargetOutline frame={{ ...size, left: column.left, top: span.top }} />
      <Animated.View
        testID="dragged-block"
        style={[styles.overlay, size, liftedStyle]}
      >
        <View style={styles.lifted}>
          <BlockLabel
            text={text}
            size={size}
            color={colors.onPrimary}
            titleColor={colors.onPrimary}
          />
        </View>
      </Animated.View>
    </>
  );
}
