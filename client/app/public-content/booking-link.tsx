import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function BookingLinkScreen(): ReactNode {
  return <StackHeader title="BookingLink" />;
}
