import type { StaffMember } from '@dayline/core';
import { type ReactNode } from 'react';
import { Switch } from '@/components/controls/switch';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { useSetStaffActive } from '@/hooks/data/staff';
import { useSavedSwitch } from '@/hooks/saving/use-saved-switch';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { HoursRow, WorkPhotosRow } from './work-rows';

interface WorkSectionProps {
  staffMember: StaffMember;
  canManage: boolean;
}

export function WorkSection({
  staffMember,
  canManage,
}: WorkSectionProps): ReactNode {
  const navigation = useStackNavigation();
  const staffId = staffMember.id;
  return (
    <Section title="Work">
      <RowGroup>
        {canManage && <ActiveRow staffMember={staffMember} />}
        <HoursRow staffId={staffId} />
        <Row
          title="Upcoming bookings"
          leading={<RowIcon icon="calendar" tone="blue" />}
          onPress={() => navigation.navigate('UpcomingBookings', { staffId })}
        />
        {canManage && (
          <Row
            title="Cover an absence"
            leading={<RowIcon icon="users" />}
            onPress={() => navigation.navigate('Cover', { staffId })}
          />
        )}
        <WorkPhotosRow staffId={staffId} />
      </RowGroup>
    </Section>
  );
}

/** Saves at once rather than with the form, because ending access and a blocked delete also change `active`. */
function ActiveRow({
  staffMember: { id, active },
}: {
  staffMember: StaffMember;
}): ReactNode {
  const { save, isSaving } = useSetStaffActive(id);
  const showToast = useShowToast();
  const activeSwitch = useSavedSwitch({
    savedValue: active,
    isSaving,
    saveValue: saveActive,
  });

  function saveActive(value: boolean): void {
    const message = value ? 'Bookings turned on' : 'New bookings stopped';
    save(value, {
      onSuccess: () => showToast({ kind: 'success', message }),
      failureMessage: "Couldn't change this setting.",
    });
  }

  return (
    <Row
      title="Takes bookings"
      subtitle={activeSwitch.value ? undefined : 'Existing bookings stay.'}
      leading={<RowIcon icon="check-circle" />}
      trailing={<Switch label="Takes bookings" {...activeSwitch} />}
    />
  );
}
