import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './progress-ring-styles';

const SIZE = 72;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface ProgressRingProps {
  doneCount: number;
  stepCount: number;
}

export function ProgressRing({
  doneCount,
  stepCount,
}: ProgressRingProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const arcLength = (CIRCUMFERENCE * doneCount) / stepCount;
  return (
    <View
      accessible
      role="img"
      aria-label={`${doneCount} of ${stepCount} steps done`}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.accent}
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <View style={styles.label}>
        <Text variant="row" weight="bold" isDense>
          {doneCount}/{stepCount}
        </Text>
      </View>
    </View>
  );
}
