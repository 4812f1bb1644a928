import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function PagePreviewScreen(): ReactNode {
  return <StackHeader title="PagePreview" />;
}
