import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { StackHeader } from '@/components/layout/header';
import { useMemberships } from '@/hooks/data/account';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

/** A user with no shops has no screen to go back to, and gets My profile instead. */
export function CreateShopHeader(): ReactNode {
  const navigation = useStackNavigation();
  const { data: memberships } = useMemberships();
  const isFirstShop = memberships?.length === 0;
  return (
    <StackHeader
      title="Create your shop"
      leading={isFirstShop ? 'none' : 'back'}
      trailing={
        isFirstShop && (
          <IconButton
            icon="user"
            label="My profile"
            onPress={() => navigation.navigate('MyProfile')}
          />
        )
      }
    />
  );
}
