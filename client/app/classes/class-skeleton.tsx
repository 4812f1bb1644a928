import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { SkeletonRows } from '@/components/feedback/skeleton-rows';
import { Card } from '@/components/layout/card';
import { TOUCH_TARGET } from '@/theme';
import { useStyles } from './class-card-styles';

export function ClassSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={styles.card}>
        <SkeletonBlock width="50%" height={18} />
        <SkeletonBlock width="35%" height={14} />
        <SkeletonBlock width="70%" height={20} />
        <View style={styles.seats}>
          <SkeletonBlock width="30%" height={16} />
          <SkeletonBlock height={6} />
        </View>
        <SkeletonBlock height={TOUCH_TARGET} />
      </Card>
      <SkeletonBlock width="30%" height={16} />
      <SkeletonRows rowCount={3} circleSize={40} />
    </Skeleton>
  );
}
