import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function PublicContentScreen(): ReactNode {
  return <StackHeader title="PublicContent" />;
}
