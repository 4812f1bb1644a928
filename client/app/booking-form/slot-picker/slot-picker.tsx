import type { ReactNode } from 'react';
import { TimezoneNote } from '@/components/display/timezone-note';
import { QueryView } from '@/components/feedback/query-view';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useReloadSlots } from '@/hooks/data/slots';
import { DayPicker } from './days/day-picker';
import { PickerSection } from './picker-section';
import { ServiceCard } from './service-card';
import { StaffChips } from './staff-chips';
import { DayTimes } from './times/day-times';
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
  return (
    <ScrollContent onRefresh={() => Promise.all([onRefresh(), reloadSlots()])}>
      {children}
      <PickerSection title="Service">
        <ServiceCard picker={picker} />
      </PickerSection>
      {service.staff.length > 1 && (
        <PickerSection title="Staff">
          <StaffChips
            key={service.id}
            staff={service.staff}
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
        {(day) => <DayTimes day={day} picker={picker} />}
      </QueryView>
    </ScrollContent>
  );
}
