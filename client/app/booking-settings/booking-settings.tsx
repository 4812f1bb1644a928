import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function BookingSettingsScreen(): ReactNode {
  return <StackHeader title="BookingSettings" />;
}
