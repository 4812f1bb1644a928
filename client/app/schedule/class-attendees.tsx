import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';

export function ClassAttendeesScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="ClassAttendees" />}>{null}</Screen>
  );
}
