import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { TOUCH_TARGET } from '@/theme';
import { COVER_HEIGHT } from './metrics';
import { useStyles } from './page-skeleton-styles';

const SERVICE_COUNT = 4;

export function PageSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={COVER_HEIGHT} borderRadius={0} />
        <View style={styles.content}>
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={26} />
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="45%" height={14} />
          </View>
          <SkeletonBlock height={24} />
          {Array.from({ length: SERVICE_COUNT }, (_, index) => (
            <View key={index} style={styles.service}>
              <View style={styles.lines}>
                <SkeletonBlock width={140} height={16} />
                <SkeletonBlock width={90} height={12} />
              </View>
              <SkeletonBlock width={66} height={TOUCH_TARGET} />
            </View>
          ))}
        </View>
      </Skeleton>
    </View>
  );
}
