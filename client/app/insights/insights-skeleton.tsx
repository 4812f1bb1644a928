import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { useStyles } from './insights-skeleton-styles';

const BAR_HEIGHTS = [56, 76, 92, 124, 100, 112, 68];
const FIGURE_COUNT = 4;
const RANKING_WIDTHS = ['100%', '75%', '45%'] as const;

export function InsightsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.lines}>
        <SkeletonBlock width="65%" height={14} />
        <SkeletonBlock width="40%" height={30} />
        <SkeletonBlock width="80%" height={12} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} width="10.5%" height={height} />
          ))}
        </View>
      </Card>
      <Card style={styles.figures}>
        {Array.from({ length: FIGURE_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width="20%" height={60} />
        ))}
      </Card>
      <Card style={styles.lines}>
        <SkeletonBlock width="35%" height={16} />
        {RANKING_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={24} />
        ))}
      </Card>
    </Skeleton>
  );
}
