import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';

export function CreateShopScreen(): ReactNode {
  return <Screen header={<StackHeader title="CreateShop" />}>{null}</Screen>;
}
