import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function StaffHoursScreen(): ReactNode {
  return <StackHeader title="StaffHours" />;
}
