import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function JoinShopScreen(): ReactNode {
  return <StackHeader title="JoinShop" />;
}
