import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { logoColors } from '@/theme';

/** A "D" that the timeline's current-time line divides. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View accessible role="img" aria-label="Dayline">
      <Svg width={size} height={size} viewBox="0 0 60 60">
        <Rect width={60} height={60} rx={14} fill={logoColors.tile} />
        <Path
          d="M17 26.25V14.5a1.25 1.25 0 0 1 1.25-1.25H29a16.75 16.75 0 0 1 16.33 13Z"
          fill={logoColors.upperHalf}
        />
        <Path
          d="M17 33.75V45.5a1.25 1.25 0 0 0 1.25 1.25H29a16.75 16.75 0 0 0 16.33-13Z"
          fill={logoColors.lowerHalf}
        />
        <Path
          d="M11.25 30h39.25"
          stroke={logoColors.nowLine}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
        <Circle cx={11.25} cy={30} r={3.25} fill={logoColors.nowLine} />
      </Svg>
    </View>
  );
}
