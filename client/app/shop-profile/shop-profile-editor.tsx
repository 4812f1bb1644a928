import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';

export function ShopProfileEditorScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="ShopProfileEditor" />}>{null}</Screen>
  );
}
