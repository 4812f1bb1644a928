import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { FormSkeleton } from '@/components/forms/form-skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useUser } from '@/hooks/data/account';
import { JoinShopForm } from './join-shop-form';

export function JoinShopScreen(): ReactNode {
  const userQuery = useUser();
  const header = <StackHeader title="Enter invite code" />;
  if (userQuery.data)
    return <JoinShopForm header={header} user={userQuery.data} />;
  return (
    <Screen header={header}>
      <QueryView
        query={userQuery}
        subject="your account"
        skeleton={<FormSkeleton fieldCount={2} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
