import type { HoursRange, StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { TimezoneNote } from '@/components/display/timezone-note';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { selectWeek } from '../week/week-ranges';
import { WeekTable } from './week-table';

interface PersonalWeekSummaryProps {
  staffMember: StaffMember;
  hours: HoursRange[];
}

/** A person's week as they see it with the staff role. */
export function PersonalWeekSummary({
  staffMember: { id, displayName, photoId },
  hours,
}: PersonalWeekSummaryProps): ReactNode {
  const shopWeek = selectWeek(hours, null);
  const personalWeek = selectWeek(hours, id);
  const usesShopHours = personalWeek.length === 0;
  return (
    <>
      <RowGroup>
        <Row
          title={usesShopHours ? 'Same as the shop' : 'Your own hours'}
          subtitle="Ask an owner or a manager to change your hours or days off."
          leading={<Avatar name={displayName} photoId={photoId} />}
        />
      </RowGroup>
      <TimezoneNote />
      <WeekTable
        week={usesShopHours ? shopWeek : personalWeek}
        shopWeek={shopWeek}
      />
    </>
  );
}
