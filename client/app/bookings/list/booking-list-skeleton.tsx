import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { useStyles } from './booking-list-skeleton-styles';

export function BookingListSkeleton({
  rowCount,
}: {
  rowCount: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={72} height={16} />
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.time}>
            <SkeletonBlock width={42} height={16} />
            <SkeletonBlock width={22} height={10} />
          </View>
          <SkeletonBlock width={3} height={40} />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={16} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
