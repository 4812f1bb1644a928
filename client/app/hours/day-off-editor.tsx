import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';

export function DayOffEditorScreen(): ReactNode {
  return <Screen header={<StackHeader title="DayOffEditor" />}>{null}</Screen>;
}
