import type { StaffMember, StartTime } from '@dayline/core';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { SegmentedControl } from '@/components/choices/segmented-control';
import { FormField } from '@/components/forms/form-field';
import { RowGroup } from '@/components/layout/card';
import { useSheet } from '@/hooks/use-sheet';
import type { ServiceFormValues } from '../service-form-schema';
import { ClassTimeRow } from './class-time-row';
import { ClassTimeSheet } from './class-time-sheet';
import type { TimetableRules } from './class-time-warning';
import { listClassTimes, type ClassTime } from './class-times';
import { useStyles } from './timetable-styles';
import { useTimetableRules } from './use-timetable-rules';

const MODE_LABEL = 'When it can be booked';
const MODE_SEGMENTS = [
  { value: false, label: 'Any free time' },
  { value: true, label: 'Weekly timetable' },
];

interface TimetableFieldsProps {
  control: Control<ServiceFormValues, unknown, unknown>;
  /** Undefined for a new service. */
  serviceId: string | undefined;
  staff: StaffMember[];
}

export function TimetableFields({
  control,
  serviceId,
  staff,
}: TimetableFieldsProps): ReactNode {
  const hasTimetable = useWatch({ control, name: 'hasTimetable' });
  const rules = useTimetableRules(control, serviceId, staff);
  return (
    <>
      <FormField
        control={control}
        name="hasTimetable"
        label={MODE_LABEL}
        hint={
          hasTimetable
            ? undefined
            : 'For a class at fixed times, choose a timetable.'
        }
      >
        {({ value, onChange }) => (
          <SegmentedControl
            label={MODE_LABEL}
            segments={MODE_SEGMENTS}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      {hasTimetable && (
        <FormField
          control={control}
          name="startTimes"
          label="Class times"
          hint="Customers can book only these times. Changing them moves no bookings."
        >
          {({ onChange }) => (
            <ClassTimeList rules={rules} onChange={onChange} />
          )}
        </FormField>
      )}
    </>
  );
}

interface ClassTimeListProps {
  rules: TimetableRules;
  onChange: (startTimes: StartTime[]) => void;
}

function ClassTimeList({ rules, onChange }: ClassTimeListProps): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();
  const classTimes = listClassTimes(
    rules.service.startTimes,
    rules.firstWeekday,
  );

  function openEditor(original?: ClassTime): void {
    openSheet(
      <ClassTimeSheet original={original} rules={rules} onChange={onChange} />,
    );
  }

  return (
    <View style={styles.list}>
      {classTimes.length > 0 && (
        <RowGroup>
          {classTimes.map((classTime) => (
            <ClassTimeRow
              key={`${classTime.staffId} ${classTime.startMin}`}
              classTime={classTime}
              rules={rules}
              onPress={() => openEditor(classTime)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="tinted"
        size="small"
        icon="plus"
        label="Add class time"
        isDisabled={rules.service.staffIds.length === 0}
        onPress={openEditor}
      />
    </View>
  );
}
