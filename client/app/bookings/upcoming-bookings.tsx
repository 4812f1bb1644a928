import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function UpcomingBookingsScreen(): ReactNode {
  return <StackHeader title="UpcomingBookings" />;
}
