import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/theme';
import { Skeleton, SkeletonBlock } from '../feedback/skeleton';
import { useStyles } from './form-skeleton-styles';

export function FormSkeleton({
  fieldCount,
}: {
  fieldCount: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.form}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={50} borderRadius={radius.control} />
        </View>
      ))}
    </Skeleton>
  );
}
