import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { radius, TOUCH_TARGET } from '@/theme';
import { AVATAR_SIZE, useStyles } from './identity-card-styles';

export function ProfileSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={styles.card}>
        <View style={[styles.identity, styles.skeletonIdentity]}>
          <SkeletonBlock
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
            borderRadius={radius.full}
          />
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock width="70%" height={12} />
        </View>
        <SkeletonBlock height={TOUCH_TARGET} />
      </Card>
      <Card>
        <SkeletonBlock height={40} />
      </Card>
      <Card style={styles.card}>
        <SkeletonBlock width="30%" height={12} />
        <SkeletonBlock width="85%" height={14} />
      </Card>
    </Skeleton>
  );
}
