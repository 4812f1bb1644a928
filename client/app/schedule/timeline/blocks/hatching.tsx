import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme';
import type { BlockSize } from './block-label';

const HATCH_SPACING = 14;
const HATCH_WIDTH = 5;

/** Diagonal lines behind the content of a block. */
export function Hatching({ width, height }: BlockSize): ReactNode {
  const colors = useColors();
  const lineCount = Math.ceil((width + height) / HATCH_SPACING);
  const lines = Array.from(
    { length: lineCount },
    (_, index) => `M0 ${index * HATCH_SPACING} l${width} ${-width}`,
  );
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={lines.join(' ')}
        stroke={colors.card}
        strokeOpacity={0.65}
        strokeWidth={HATCH_WIDTH}
        strokeLinecap="square"
      />
    </Svg>
  );
}
