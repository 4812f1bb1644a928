import {
  findDateHours,
  findDayOff,
  getWorkingRanges,
  type DateHours,
  type HoursSchedule,
  type StaffMember,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Switch } from '@/components/controls/switch';
import { Avatar } from '@/components/display/avatar';
import { FieldFrame } from '@/components/forms/field-frame';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import { formatShortRanges } from '../week/week-labels';
import { applyDraft } from './date-hours-draft';

interface WorkingStaffFieldProps {
  schedule: HoursSchedule;
  staff: StaffMember[];
  draft: DateHours;
  onChange: (staffId: string, isWorking: boolean) => void;
}

/** Asks who works all of the shop's hours in `draft`, and shows the hours that result for each person. */
export function WorkingStaffField({
  schedule,
  staff,
  draft,
  onChange,
}: WorkingStaffFieldProps): ReactNode {
  const draftSchedule = applyDraft(schedule, draft);
  return (
    <FieldFrame
      label="Who works all of these hours?"
      hint="Anyone switched off keeps their usual hours. For a whole day away, add a day off."
    >
      <RowGroup>
        {staff.map((staffMember) => (
          <StaffRow
            key={staffMember.id}
            schedule={draftSchedule}
            staffMember={staffMember}
            date={draft.date}
            isWorking={draft.workingStaffIds?.includes(staffMember.id) ?? false}
            onChange={(isWorking) => onChange(staffMember.id, isWorking)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

interface StaffRowProps {
  schedule: HoursSchedule;
  staffMember: StaffMember;
  date: string;
  isWorking: boolean;
  onChange: (isWorking: boolean) => void;
}

/** A day off and a person's own hours for `date` both win over the switch, so they replace it. */
function StaffRow({
  schedule,
  staffMember: { id, displayName, photoId },
  date,
  isWorking,
  onChange,
}: StaffRowProps): ReactNode {
  const formatter = useFormatter();
  const hours = formatShortRanges(
    formatter,
    getWorkingRanges(schedule, id, date),
    '\n',
  );
  const rowProps = {
    title: displayName,
    leading: <Avatar name={displayName} photoId={photoId} />,
  };

  if (findDayOff(schedule.daysOff, id, date)) {
    return <Row {...rowProps} subtitle="Has the day off" />;
  }
  if (findDateHours(schedule.dateHours, id, date)) {
    return (
      <Row
        {...rowProps}
        subtitle={`${hours || 'Not working'}\nOwn hours for this date`}
      />
    );
  }
  return (
    <Row
      {...rowProps}
      subtitle={
        hours && !isWorking ? `Still works ${hours}` : hours || 'Not working'
      }
      trailing={
        <Switch
          label={`${displayName} works these hours`}
          value={isWorking}
          onChange={onChange}
        />
      }
    />
  );
}
