import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import type { ClosedLayout } from '../../layout/timeline-layout';
import { GRID_INSET, MIN_REGULAR_BLOCK_WIDTH } from '../metrics';
import { useStyles } from './closed-block-styles';
import { Hatching } from './hatching';
import { memoizeByValue } from './memoize-by-value';

const LABEL_HEIGHT = 26;

interface ClosedBlockProps {
  layout: ClosedLayout;
  width: number;
  scrollY: SharedValue<number>;
}

/** Hatched time. Its label stays in view for as long as the visible part can hold it. */
export const ClosedBlock = memoizeByValue(function ClosedBlock({
  layout: { top, height, label },
  width,
  scrollY,
}: ClosedBlockProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const stickyStyle = useAnimatedStyle(() => {
    const hiddenHeight = Math.max(0, scrollY.get() - GRID_INSET - top);
    const hasRoom = height - hiddenHeight >= LABEL_HEIGHT;
    return {
      opacity: hasRoom ? 1 : 0,
      transform: [{ translateY: hiddenHeight }],
    };
  });

  return (
    <View style={[styles.frame, { top, width, height }]}>
      <View style={styles.block}>
        <Hatching width={width} height={height} />
        {height >= LABEL_HEIGHT && (
          <Animated.View style={stickyStyle}>
            <Text
              variant="caption"
              color={colors.body}
              isDense
              style={[
                styles.label,
                width < MIN_REGULAR_BLOCK_WIDTH && styles.narrowLabel,
              ]}
            >
              {label}
            </Text>
          </Animated.View>
        )}
      </View>
    </View>
  );
});
