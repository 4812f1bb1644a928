import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import type { BookableService } from '../use-catalog';
import type { Rebooking } from './use-rebooking';

interface RebookingNoticeProps {
  rebooking: Rebooking;
  bookableServices: BookableService[];
}

/** Says so if the last service or staff member could not be preselected. A deleted one has no name to show. */
export function RebookingNotice({
  rebooking: { serviceId, staffId },
  bookableServices,
}: RebookingNoticeProps): ReactNode {
  const lastService = useServices().data?.find(({ id }) => id === serviceId);
  const lastStaffMember = useStaff().data?.find(({ id }) => id === staffId);
  if (!serviceId) return null;

  const service = bookableServices.find(({ id }) => id === serviceId);
  if (!service) {
    return (
      <Notice
        tone="warning"
        icon="alert-triangle"
        title={`${lastService?.name ?? 'Their last service'} is no longer available`}
        message="Choose another service below."
      />
    );
  }
  if (service.staff.some(({ id }) => id === staffId)) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-triangle"
      title={`${lastStaffMember?.displayName ?? 'The person they saw'} no longer performs ${service.name}`}
      message="Choose someone else below."
    />
  );
}
