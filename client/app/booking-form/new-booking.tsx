import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';

export function NewBookingScreen(): ReactNode {
  return <Screen header={<StackHeader title="NewBooking" />}>{null}</Screen>;
}
