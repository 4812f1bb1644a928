import type { ReactNode } from 'react';
import { UnavailableState } from '@/components/feedback/unavailable-state';

export function DeletedStaffState(): ReactNode {
  return (
    <UnavailableState
      icon="user-x"
      title="This staff member was deleted"
      message="Their past bookings stay in your history."
    />
  );
}
