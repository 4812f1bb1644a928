import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { radius } from '@/theme';
import { useStyles } from './thread-skeleton-styles';

const BUBBLE_SIZES = [
  { width: '70%', height: 64 },
  { width: '55%', height: 42 },
  { width: '40%', height: 42 },
  { width: '75%', height: 64 },
  { width: '50%', height: 42 },
] as const;

export function ThreadSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.thread}>
      {BUBBLE_SIZES.map((size, index) => (
        <View key={index} style={index % 2 === 1 && styles.ownRow}>
          <SkeletonBlock {...size} borderRadius={radius.card} />
        </View>
      ))}
    </Skeleton>
  );
}
