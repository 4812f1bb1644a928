import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/theme';
import { RowGroup } from '../layout/card';
import { SkeletonBlock } from './skeleton';
import { useStyles } from './skeleton-rows-styles';

interface SkeletonRowsProps {
  rowCount: number;
  circleSize: number;
}

/** The shape of a `RowGroup` whose rows have a circle and two lines, for a `Skeleton`. */
export function SkeletonRows({
  rowCount,
  circleSize,
}: SkeletonRowsProps): ReactNode {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock
            width={circleSize}
            height={circleSize}
            borderRadius={radius.full}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" height={14} />
            <SkeletonBlock width="75%" height={12} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
