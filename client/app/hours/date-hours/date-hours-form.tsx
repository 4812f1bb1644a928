import { findDateHours, type StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { DateField } from '@/components/calendar/date-field';
import { Button } from '@/components/controls/button';
import { TimezoneNote } from '@/components/display/timezone-note';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import {
  useReplaceDateHours,
  type ScheduleChange,
  type StoredHoursSchedule,
} from '@/hooks/data/schedule/hours';
import { useLatestCallback } from '@/hooks/saving/use-latest-callback';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useScheduleEditor } from '../conflicts/use-schedule-editor';
import { StaffMemberRow } from '../staff-member-row';
import { PERSONAL_WEEK_LABELS, SHOP_WEEK_LABELS } from '../week/week-labels';
import { findErrorMessage } from '../week/week-ranges';
import { getUsualRanges } from './date-hours-draft';
import { DateHoursNotice } from './date-hours-notice';
import { RangeListField } from './range-list-field';
import { RestoreHoursSheet } from './restore-hours-sheet';
import { useDateHoursDraft } from './use-date-hours-draft';
import { WorkingStaffField } from './working-staff-field';

interface DateHoursFormProps {
  schedule: StoredHoursSchedule;
  staff: StaffMember[];
  /** Null for the shop's hours. */
  staffMember: StaffMember | null;
  date: string;
  onChangeDate: (date: string) => void;
}

export function DateHoursHeader(): ReactNode {
  return <StackHeader title="Hours for one date" leading="close" />;
}

export function DateHoursForm({
  schedule,
  staff,
  staffMember,
  date,
  onChangeDate,
}: DateHoursFormProps): ReactNode {
  const { today } = useNow();
  const { openSheet } = useSheet();
  const { save, isSaving } = useReplaceDateHours();
  const staffId = staffMember?.id ?? null;
  const key = { staffId, date };
  const activeStaff = staff.filter(({ active }) => active);
  const { draft, hasChanges, setRanges, setIsWorking } = useDateHoursDraft(
    schedule,
    activeStaff.map(({ id }) => id),
    key,
  );
  const { finishSave } = useScheduleEditor(hasChanges);
  const usualRanges = getUsualRanges(schedule, key);
  const errorMessage = findErrorMessage(draft.ranges);
  const isValid = errorMessage === undefined;

  // Retry must send the edits made since the failure.
  const retry = useLatestCallback(submit);

  function handleSaved(change: ScheduleChange): void {
    finishSave({ ...change, subject: 'Hours', staffId });
  }

  function submit(): void {
    if (!isValid) return;
    save(draft, { onSuccess: handleSaved, onRetry: retry });
  }

  return (
    <Screen
      header={<DateHoursHeader />}
      footer={
        <Button
          label="Save hours"
          isDisabled={!isValid}
          isLoading={isSaving}
          requiresNetwork
          onPress={submit}
        />
      }
    >
      <ScrollContent isForm>
        {staffMember && (
          <RowGroup>
            <StaffMemberRow staffMember={staffMember} />
          </RowGroup>
        )}
        <DateField date={date} minDate={today} onChange={onChangeDate} />
        <RangeListField
          ranges={draft.ranges}
          usualRanges={usualRanges}
          labels={staffMember ? PERSONAL_WEEK_LABELS : SHOP_WEEK_LABELS}
          errorMessage={errorMessage}
          onChange={setRanges}
        />
        <TimezoneNote />
        {isValid && (
          <DateHoursNotice
            schedule={schedule}
            staff={activeStaff}
            staffMember={staffMember}
            draft={draft}
          />
        )}
        {findDateHours(schedule.dateHours, staffId, date) && (
          <Button
            variant="outline"
            icon="rotate-ccw"
            label="Restore usual hours"
            isDisabled={isSaving}
            requiresNetwork
            onPress={() =>
              openSheet(
                <RestoreHoursSheet
                  {...key}
                  usualRanges={usualRanges}
                  onRestored={handleSaved}
                />,
              )
            }
          />
        )}
        {isValid && !staffMember && activeStaff.length > 0 && (
          <WorkingStaffField
            schedule={schedule}
            staff={activeStaff}
            draft={draft}
            onChange={setIsWorking}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
