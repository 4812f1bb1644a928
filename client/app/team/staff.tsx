import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function StaffScreen(): ReactNode {
  return <StackHeader title="Staff" />;
}
