import { listOfferedStaffIds, type StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { TimezoneNote } from '@/components/display/timezone-note';
import { QueryView } from '@/components/feedback/query-view';
import { InlineSkeleton } from '@/components/feedback/skeleton';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useReloadSlots } from '@/hooks/data/bookings/slots';
import { DayPicker } from './days/day-picker';
import { PickerSection } from './picker-section';
import { ServiceCard } from './service-card';
import { StaffChips } from './staff-chips';
import { DayTimes } from './times/day-times';
import { OtherTimeButton, OtherTimeCard } from './times/other-time';
import { SlotGridSkeleton } from './times/slot-grid';
import type { SlotPickerState } from './use-slot-picker';

interface SlotPickerProps {
  picker: SlotPickerState;
  /** Reloads the screen's own data on a pull; the picker reloads the slots. */
  onRefresh: () => Promise<unknown>;
  /** Shown above the service. */
  children?: ReactNode;
}

/** A screen's content for picking a service, a staff member, a day and a time. */
export function SlotPicker({
  picker,
  onRefresh,
  children,
}: SlotPickerProps): ReactNode {
  const reloadSlots = useReloadSlots();
  const { service, staffMember, changeSelection } = picker;
  const otherTimeQuery = picker.isSlotSelected ? null : picker.customTimeQuery;
  return (
    <ScrollContent onRefresh={() => Promise.all([onRefresh(), reloadSlots()])}>
      {children}
      <PickerSection title="Service">
        <ServiceCard picker={picker} />
      </PickerSection>
      {service.staff.length > 1 && (
        <PickerSection
          title={service.startTimes.length > 0 ? 'Teacher' : 'Staff'}
        >
          <StaffChips
            key={service.id}
            staff={listStaffOptions(picker)}
            selectedId={staffMember?.id ?? null}
            onSelect={(staffId) => changeSelection({ staffId })}
          />
        </PickerSection>
      )}
      <DayPicker
        criteria={picker.criteria}
        selectedDate={picker.date}
        onSelectDate={(date) => changeSelection({ date })}
      />
      <TimezoneNote />
      <QueryView
        query={picker.dayQuery}
        subject="the free times"
        skeleton={<SlotGridSkeleton />}
      >
        {(day) => (
          <>
            {otherTimeQuery && (
              <QueryView
                query={otherTimeQuery}
                subject="that day's bookings"
                skeleton={<InlineSkeleton />}
              >
                {(customTime) => (
                  <OtherTimeCard customTime={customTime} picker={picker} />
                )}
              </QueryView>
            )}
            {/* "Closed" or "No free times" would contradict a chosen time. */}
            {(day.slots.length > 0 || !picker.choice) && (
              <DayTimes day={day} picker={picker} />
            )}
            {!otherTimeQuery && <OtherTimeButton picker={picker} />}
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}

/** A class offers its teachers and whoever is selected. Anyone who performs it can take a custom time. */
function listStaffOptions({
  service,
  staffMember,
  customTimeQuery,
}: SlotPickerState): StaffMember[] {
  if (customTimeQuery) return service.staff;
  const offeredIds = listOfferedStaffIds(service);
  return service.staff.filter(
    ({ id }) => offeredIds.includes(id) || id === staffMember?.id,
  );
}
