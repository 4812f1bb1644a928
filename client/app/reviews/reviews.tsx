import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function ReviewsScreen(): ReactNode {
  return <StackHeader title="Reviews" />;
}
