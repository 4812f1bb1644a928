import { INTEGER_BOUNDS } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { useStyles } from './rating-stars-styles';

const STAR_COUNT = INTEGER_BOUNDS.rating.max;
const STAR_PATH =
  'M10 1.5l2.78 5.63L19 8.04l-4.5 4.39 1.06 6.19L10 15.69l-5.56 2.93 1.06-6.19L1 8.04l6.22-.91z';
// In the units of `STAR_PATH`.
const STAR_SIZE = 20;
const STAR_GAP = 3;
const ROW_WIDTH = STAR_COUNT * (STAR_SIZE + STAR_GAP) - STAR_GAP;

interface RatingStarsProps {
  /** From 0 to 5. A fraction fills part of a star. */
  rating: number;
  /** The height of a star. */
  size?: number;
}

export function RatingStars({
  rating,
  size = 14,
}: RatingStarsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const ratingText = Number.isInteger(rating)
    ? rating
    : formatter.formatRating(rating);
  const gapWidth = (size * STAR_GAP) / STAR_SIZE;
  const filledWidth = rating * size + Math.floor(rating) * gapWidth;
  return (
    <View
      accessible
      role="img"
      aria-label={`${ratingText} out of ${STAR_COUNT} stars`}
    >
      <StarRow size={size} color={colors.controlBorder} />
      <View style={[styles.filledStars, { width: filledWidth }]}>
        <StarRow size={size} color={colors.star} />
      </View>
    </View>
  );
}

function StarRow({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg
      width={Math.ceil((size * ROW_WIDTH) / STAR_SIZE)}
      height={size}
      viewBox={`0 0 ${ROW_WIDTH} ${STAR_SIZE}`}
    >
      {Array.from({ length: STAR_COUNT }, (_, index) => (
        <Path
          key={index}
          d={STAR_PATH}
          transform={`translate(${index * (STAR_SIZE + STAR_GAP)} 0)`}
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
