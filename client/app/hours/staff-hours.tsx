import { hasMinimumRole } from '@dayline/core';
import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useHoursSchedule } from '@/hooks/data/schedule/hours';
import { combineQueries } from '@/hooks/data/loadable';
import { useStaffMember } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import type { ScreenProps } from '@/navigation/types';
import { DeletedStaffState } from '../staff-editor/deleted-staff-state';
import { HoursFrame } from './hours-frame';
import { PersonalWeekFields } from './personal/personal-week-fields';
import { PersonalWeekSummary } from './personal/personal-week-summary';
import { useHoursForm } from './use-hours-form';

export function StaffHoursScreen({
  route,
}: ScreenProps<'StaffHours'>): ReactNode {
  const { staffId } = route.params;
  const canEdit = hasMinimumRole(useCurrentShop().membership, 'manager');
  const query = combineQueries({
    schedule: useHoursSchedule(),
    staffMember: useStaffMember(staffId),
  });
  const form = useHoursForm(query.data?.schedule.hours, staffId);

  if (query.data?.staffMember === null) {
    return (
      <Screen header={<StackHeader title="Hours" />}>
        <DeletedStaffState />
      </Screen>
    );
  }
  return (
    <HoursFrame staffId={staffId} query={query} form={canEdit ? form : null}>
      {({ schedule: { hours }, staffMember }) =>
        staffMember &&
        (canEdit ? (
          <PersonalWeekFields
            control={form.control}
            staffMember={staffMember}
            hours={hours}
          />
        ) : (
          <PersonalWeekSummary staffMember={staffMember} hours={hours} />
        ))
      }
    </HoursFrame>
  );
}
