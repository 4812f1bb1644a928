import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { radius } from '@/theme';
import { useStyles } from './rows-skeleton-styles';

interface RowsSkeletonProps {
  rowCount: number;
  hasAvatars?: boolean;
}

/** The shape of a list of `CardSegment`s. */
export function RowsSkeleton({
  rowCount,
  hasAvatars,
}: RowsSkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasAvatars && (
              <SkeletonBlock
                width={40}
                height={40}
                borderRadius={radius.full}
              />
            )}
            <View style={styles.lines}>
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="45%" height={12} />
            </View>
            <SkeletonBlock width={72} height={12} />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
