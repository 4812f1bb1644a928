import type { ReactNode } from 'react';
import { UnavailableState } from '@/components/feedback/unavailable-state';

export function CustomerNotFound(): ReactNode {
  return (
    <UnavailableState
      icon="user-x"
      title="Customer not found"
      message="Someone on the team has erased this customer, or merged them with another."
    />
  );
}
