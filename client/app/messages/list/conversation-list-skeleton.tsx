import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { radius } from '@/theme';
import { AVATAR_SIZE } from './conversation-card-styles';
import { useStyles } from './conversation-list-skeleton-styles';

const ROW_COUNT = 7;

export function ConversationListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
            borderRadius={radius.full}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={14} />
            <SkeletonBlock width="70%" height={10} />
            <SkeletonBlock width="90%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
