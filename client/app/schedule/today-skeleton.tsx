import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { radius } from '@/theme';
import { CARD_HEIGHT } from './summary/period-summary-styles';
import { useStyles } from './today-skeleton-styles';

const TILE_COUNT = 3;
const BLOCK_HEIGHTS_BY_COLUMN = [
  [66, 44, 160, 90],
  [44, 90, 66, 140],
  [120, 66, 44, 110],
];

export function TodaySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.tiles}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.column}>
            <SkeletonBlock height={54} borderRadius={radius.control} />
          </View>
        ))}
      </View>
      <SkeletonBlock height={CARD_HEIGHT} borderRadius={radius.card} />
      <View style={styles.timeline}>
        {BLOCK_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            <SkeletonBlock width="70%" height={28} borderRadius={radius.full} />
            {heights.map((height, index) => (
              <SkeletonBlock key={index} height={height} />
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
