import type { HoursRange, StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Switch } from '@/components/controls/switch';
import { TimezoneNote } from '@/components/display/timezone-note';
import { FieldError } from '@/components/forms/field-frame';
import { useFieldFocus } from '@/components/forms/use-field-focus';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { isEveryDayOff } from '../hours-form-schema';
import { StaffMemberRow } from '../staff-member-row';
import type { HoursForm } from '../use-hours-form';
import { WeekField } from '../week/week-field';
import { PERSONAL_WEEK_LABELS } from '../week/week-labels';
import { selectWeek } from '../week/week-ranges';
import { WeekTable } from './week-table';

interface PersonalWeekFieldsProps {
  control: HoursForm['control'];
  staffMember: StaffMember;
  hours: HoursRange[];
}

export function PersonalWeekFields({
  control,
  staffMember,
  hours,
}: PersonalWeekFieldsProps): ReactNode {
  const {
    field: { ref, value: usesShopHours, onChange },
  } = useController({ control, name: 'usesShopHours' });
  const ranges = useWatch({ control, name: 'ranges' });
  const frameRef = useFieldFocus(ref);
  const shopWeek = selectWeek(hours, null);

  return (
    <>
      <View ref={frameRef} collapsable={false}>
        <RowGroup>
          <StaffMemberRow staffMember={staffMember} />
          <Row
            title="Same as the shop"
            subtitle={
              usesShopHours
                ? 'Turn off to set different hours.'
                : "Turn on to follow the shop's hours."
            }
            trailing={
              <Switch
                label="Same as the shop"
                value={usesShopHours}
                onChange={onChange}
              />
            }
          />
        </RowGroup>
      </View>
      {isEveryDayOff({ usesShopHours, ranges }) && (
        <FieldError message="Turn on at least one day. For time away, add days off or turn off “Takes bookings” in the staff profile." />
      )}
      <TimezoneNote />
      {usesShopHours ? (
        <WeekTable week={shopWeek} shopWeek={shopWeek} />
      ) : (
        <WeekField
          control={control}
          name="ranges"
          labels={PERSONAL_WEEK_LABELS}
          shopWeek={shopWeek}
        />
      )}
    </>
  );
}
