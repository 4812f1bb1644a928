import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import type { ImportKind } from '@/hooks/data/customers/imports';

interface StepScreenProps {
  kind: ImportKind;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  kind,
  footer,
  children,
}: StepScreenProps): ReactNode {
  return (
    <Screen header={<StackHeader title={`Import ${kind}`} />} footer={footer}>
      {children}
    </Screen>
  );
}
