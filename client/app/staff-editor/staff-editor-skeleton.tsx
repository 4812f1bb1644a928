import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { radius } from '@/theme';
import { PORTRAIT_SIZE } from './portrait/portrait-picker-styles';
import { useStyles } from './staff-editor-skeleton-styles';

const INPUT_HEIGHTS = [50, 50, 104];

export function StaffEditorSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.form}>
      <View style={styles.portrait}>
        <SkeletonBlock
          width={PORTRAIT_SIZE}
          height={PORTRAIT_SIZE}
          borderRadius={radius.full}
        />
      </View>
      {INPUT_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={height} borderRadius={radius.control} />
        </View>
      ))}
    </Skeleton>
  );
}
