import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function ManageShopScreen(): ReactNode {
  return <StackHeader title="ManageShop" />;
}
