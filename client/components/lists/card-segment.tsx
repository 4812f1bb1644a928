import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './card-segment-styles';

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `RowGroup`. It includes the screen's gutters. */
export function CardSegment({
  index,
  rowCount,
  children,
}: CardSegmentProps): ReactNode {
  const styles = useStyles();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  return (
    <View style={styles.frame}>
      <View
        style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
      >
        {!isFirst && <View style={styles.divider} />}
        {children}
      </View>
    </View>
  );
}
