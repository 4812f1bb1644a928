import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function WorkPhotosScreen(): ReactNode {
  return <StackHeader title="WorkPhotos" />;
}
