import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import type { ClosedLayout } from '../layout/timeline-layout';
import { useStyles } from './closed-block-styles';
import { GRID_INSET } from './metrics';

const HATCH_SPACING = 14;
const HATCH_WIDTH = 5;
const LABEL_HEIGHT = 26;

interface ClosedBlockProps {
  layout: ClosedLayout;
  width: number;
  scrollY: SharedValue<number>;
}

/** Hatched time. Its label stays in view for as long as the visible part can hold it. */
export function ClosedBlock({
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
        <Svg width={width} height={height} style={styles.hatching}>
          <Path
            d={createHatchPath(width, height)}
            stroke={colors.card}
            strokeOpacity={0.65}
            strokeWidth={HATCH_WIDTH}
            strokeLinecap="square"
          />
        </Svg>
        {height >= LABEL_HEIGHT && (
          <Animated.View style={stickyStyle}>
            <Text
              variant="caption"
              color={colors.body}
              isDense
              style={styles.label}
            >
              {label}
            </Text>
          </Animated.View>
        )}
      </View>
    </View>
  );
}

/** Returns SVG path data for diagonal lines that cover `width` by `height`. */
function createHatchPath(width: number, height: number): string {
  const lineCount = Math.ceil((width + height) / HATCH_SPACING);
  return Array.from(
    { length: lineCount },
    (_, index) => `M0 ${index * HATCH_SPACING} l${width} ${-width}`,
  ).join(' ');
}
