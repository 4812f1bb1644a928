import type { ReactNode } from 'react';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { radius } from '@/theme';
import { PORTRAIT_SIZE } from '../staff-editor/portrait/portrait-picker-styles';
import { useStyles } from './profile-card-styles';

export function MyProfileSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.card}>
        <SkeletonBlock
          width={PORTRAIT_SIZE}
          height={PORTRAIT_SIZE}
          borderRadius={radius.full}
        />
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="45%" height={22} borderRadius={radius.full} />
      </Card>
    </Skeleton>
  );
}
