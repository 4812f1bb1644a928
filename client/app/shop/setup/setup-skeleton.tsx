import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { radius } from '@/theme';
import { useStyles } from './setup-skeleton-styles';

const STEP_COUNT = 4;

export function SetupSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card>
        <SkeletonRow circleSize={72} />
      </Card>
      <Card style={styles.steps}>
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <SkeletonRow key={index} circleSize={40} />
        ))}
      </Card>
    </Skeleton>
  );
}

function SkeletonRow({ circleSize }: { circleSize: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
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
  );
}
