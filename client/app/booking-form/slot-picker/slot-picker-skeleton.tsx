import { DAYS_PER_WEEK } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '@/components/feedback/skeleton';
import { radius, TOUCH_TARGET } from '@/theme';
import { DAY_TILE_HEIGHT } from './days/day-tile-styles';
import { useStyles } from './slot-picker-skeleton-styles';
import { SlotGridPlaceholder } from './times/slot-grid';

export function SlotPickerSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width={56} height={14} />
      <SkeletonCard />
      <SkeletonBlock width={40} height={14} />
      <BlockRow count={4} height={TOUCH_TARGET} borderRadius={radius.full} />
      <SkeletonBlock width={96} height={14} />
      <BlockRow
        count={DAYS_PER_WEEK}
        height={DAY_TILE_HEIGHT}
        borderRadius={radius.control}
      />
      <SlotGridPlaceholder />
    </Skeleton>
  );
}

interface BlockRowProps {
  count: number;
  height: number;
  borderRadius: number;
}

function BlockRow({ count, ...blockProps }: BlockRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock {...blockProps} />
        </View>
      ))}
    </View>
  );
}
