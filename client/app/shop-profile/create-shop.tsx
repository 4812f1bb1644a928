import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { FormSkeleton } from '@/components/forms/form-skeleton';
import { Screen } from '@/components/layout/screen';
import { useUser } from '@/hooks/data/account';
import { CreateShopForm } from './create-shop-form';
import { CreateShopHeader } from './create-shop-header';

export function CreateShopScreen(): ReactNode {
  const userQuery = useUser();
  if (userQuery.data) return <CreateShopForm user={userQuery.data} />;
  return (
    <Screen header={<CreateShopHeader />}>
      <QueryView
        query={userQuery}
        subject="your account"
        skeleton={<FormSkeleton fieldCount={7} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
