import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function StaffEditorScreen(): ReactNode {
  return <StackHeader title="StaffEditor" />;
}
