import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { radius, TOUCH_TARGET } from '@/theme';
import { useStyles } from './booking-detail-skeleton-styles';

export function BookingDetailSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={styles.card}>
        <SkeletonRow iconSize={52} />
        <SkeletonBlock height={TOUCH_TARGET} />
      </Card>
      <Card style={styles.card}>
        <SkeletonRow iconSize={20} />
        <SkeletonRow iconSize={20} />
      </Card>
      <Card style={styles.card}>
        <SkeletonBlock width={64} height={16} />
        <SkeletonRow iconSize={20} />
      </Card>
    </Skeleton>
  );
}

function SkeletonRow({ iconSize }: { iconSize: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock
        width={iconSize}
        height={iconSize}
        borderRadius={radius.full}
      />
      <View style={styles.lines}>
        <SkeletonBlock width="65%" height={14} />
        <SkeletonBlock width="40%" height={12} />
      </View>
    </View>
  );
}
