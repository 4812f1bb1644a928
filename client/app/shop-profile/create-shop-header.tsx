import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { StackHeader } from '@/components/layout/header';
import { useMemberships } from '@/hooks/data/account';
import { useSheet } from '@/hooks/use-sheet';
import { SignOutSheet } from '../auth/sign-out-sheet';

/** A user with no shops has no screen to go back to, and gets Sign out instead. */
export function CreateShopHeader(): ReactNode {
  const { openSheet } = useSheet();
  const { data: memberships } = useMemberships();
  const isFirstShop = memberships?.length === 0;
  return (
    <StackHeader
      title="Create your shop"
      leading={isFirstShop ? 'none' : 'back'}
      trailing={
        isFirstShop && (
          <IconButton
            icon="log-out"
            label="Sign out"
            onPress={() => openSheet(<SignOutSheet />)}
          />
        )
      }
    />
  );
}
