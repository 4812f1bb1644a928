import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Screen } from '@/components/layout/screen';
import { useUser } from '@/hooks/data/account';
import { radius } from '@/theme';
import { CreateShopForm } from './create-shop-form';
import { CreateShopHeader } from './create-shop-header';
import { useStyles } from './create-shop-styles';

const SKELETON_FIELD_COUNT = 7;

export function CreateShopScreen(): ReactNode {
  const userQuery = useUser();
  if (userQuery.data) return <CreateShopForm user={userQuery.data} />;
  return (
    <Screen header={<CreateShopHeader />}>
      <QueryView
        query={userQuery}
        subject="your account"
        skeleton={<FormSkeleton />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

function FormSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonField}>
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={50} borderRadius={radius.control} />
        </View>
      ))}
    </Skeleton>
  );
}
