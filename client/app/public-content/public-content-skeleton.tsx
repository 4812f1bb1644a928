import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ROW_ICON_SIZE } from '@/components/display/icon-circle';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { SkeletonRows } from '@/components/feedback/skeleton-rows';
import { Card } from '@/components/layout/card';
import { radius, TOUCH_TARGET } from '@/theme';
import { useStyles } from './access-card-styles';

export function PublicContentSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <SkeletonBlock width={48} height={48} borderRadius={radius.full} />
          <View style={styles.skeletonLines}>
            <SkeletonBlock width="55%" height={18} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </View>
        <SkeletonBlock height={TOUCH_TARGET} />
      </Card>
      <SkeletonRows rowCount={2} circleSize={ROW_ICON_SIZE} />
      <SkeletonBlock width="45%" height={16} />
      <SkeletonRows rowCount={2} circleSize={ROW_ICON_SIZE} />
      <SkeletonBlock width="30%" height={16} />
      <SkeletonRows rowCount={1} circleSize={ROW_ICON_SIZE} />
    </Skeleton>
  );
}
