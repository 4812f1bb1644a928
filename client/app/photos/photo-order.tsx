import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function PhotoOrderScreen(): ReactNode {
  return <StackHeader title="PhotoOrder" />;
}
