import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { radius } from '@/theme';
import { CARD_HEIGHT } from './summary/period-summary-styles';
import { useStyles } from './today-skeleton-styles';

const BLOCK_HEIGHTS_BY_COLUMN = [
  [66, 44, 160, 140],
  [44, 90, 66, 200],
  [120, 66, 44, 180],
];

export function TodaySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.cards}>
        <SkeletonBlock
          width={76}
          height={CARD_HEIGHT}
          borderRadius={radius.card}
        />
        <View style={styles.column}>
          <SkeletonBlock height={CARD_HEIGHT} borderRadius={radius.card} />
        </View>
      </View>
      <SkeletonBlock width="50%" height={16} />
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
