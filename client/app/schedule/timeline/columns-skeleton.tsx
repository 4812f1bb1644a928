import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import type { TimelineLayout } from '../layout/timeline-layout';
import { useStyles } from './columns-skeleton-styles';

const BLOCK_HEIGHTS = [66, 44, 160, 90, 120];
const BLOCK_COUNT = 10;

/** Takes the size of `layout`, so that the scroll offsets stay while another period loads. */
export function ColumnsSkeleton({
  layout: { columns, height },
}: {
  layout: TimelineLayout;
}): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {columns.map(({ left, width }, columnIndex) => (
        <View key={left} style={[styles.column, { width, height }]}>
          {Array.from({ length: BLOCK_COUNT }, (_, index) => (
            <SkeletonBlock
              key={index}
              height={getBlockHeight(columnIndex + index)}
            />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

function getBlockHeight(index: number): number {
  return BLOCK_HEIGHTS[index % BLOCK_HEIGHTS.length] ?? 0;
}
