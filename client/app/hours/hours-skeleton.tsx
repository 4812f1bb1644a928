import { listWeekdays } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { radius } from '@/theme';
import { useStyles } from './hours-skeleton-styles';

export function HoursSkeleton({
  hasPerson,
}: {
  hasPerson: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      {hasPerson && <SkeletonCard />}
      <RowGroup>
        {listWeekdays(0).map((weekday) => (
          <View key={weekday} style={styles.row}>
            <SkeletonBlock width={40} height={14} />
            <SkeletonBlock width={46} height={26} borderRadius={radius.full} />
            <View style={styles.range}>
              <SkeletonBlock height={36} />
            </View>
          </View>
        ))}
      </RowGroup>
      <View style={styles.heading}>
        <SkeletonBlock width={72} height={16} />
      </View>
      <SkeletonCard />
    </Skeleton>
  );
}
