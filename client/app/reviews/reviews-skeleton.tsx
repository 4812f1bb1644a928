import { INTEGER_BOUNDS } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { radius, TOUCH_TARGET } from '@/theme';
import { useStyles } from './reviews-skeleton-styles';

const CARD_COUNT = 3;
const CHIP_WIDTHS = [48, 116, 80, 80];

export function ReviewsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={styles.row}>
        <SkeletonBlock width={104} height={92} />
        <View style={styles.lines}>
          {Array.from({ length: INTEGER_BOUNDS.rating.max }, (_, index) => (
            <SkeletonBlock key={index} height={8} />
          ))}
        </View>
      </Card>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width, index) => (
          <SkeletonBlock
            key={index}
            width={width}
            height={TOUCH_TARGET}
            borderRadius={radius.full}
          />
        ))}
      </View>
      <SkeletonReviewCards />
    </Skeleton>
  );
}

/** For the list under a rating and filters that have loaded. */
export function ReviewListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.list}>
      <SkeletonReviewCards />
    </Skeleton>
  );
}

function SkeletonReviewCards(): ReactNode {
  const styles = useStyles();
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} style={styles.card}>
      <View style={styles.row}>
        <SkeletonBlock width={40} height={40} borderRadius={radius.full} />
        <View style={styles.lines}>
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="65%" height={12} />
        </View>
      </View>
      <SkeletonBlock width={80} height={14} />
      <SkeletonBlock height={12} />
      <SkeletonBlock width="70%" height={12} />
    </Card>
  ));
}
