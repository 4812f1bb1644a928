import { MINUTES_PER_HOUR, type StartTime } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { ButtonPair } from '@/components/controls/button-pair';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { Text } from '@/components/display/text';
import { FieldFrame } from '@/components/forms/field-frame';
import { Sheet } from '@/components/sheets/sheet';
import { TimePicker } from '@/components/time/time-picker';
import { useSheet } from '@/hooks/use-sheet';
import { WarningLine } from '../../../components/feedback/warning-line';
import { describeWarning, type TimetableRules } from './class-time-warning';
import { addClassTime, removeClassTime, type ClassTime } from './class-times';
import { useStyles } from './timetable-styles';
import { WeekdayPicker } from './weekday-picker';

const DEFAULT_START_MIN = 10 * MINUTES_PER_HOUR;

interface ClassTimeSheetProps {
  /** Undefined adds a class time. */
  original: ClassTime | undefined;
  rules: TimetableRules;
  onChange: (startTimes: StartTime[]) => void;
}

export function ClassTimeSheet({
  original,
  rules,
  onChange,
}: ClassTimeSheetProps): ReactNode {
  const styles = useStyles();
  const { closeSheet } = useSheet();
  const { service, staff, firstWeekday, formatter } = rules;
  const teachers = staff.filter(({ id }) => service.staffIds.includes(id));
  const [classTime, setClassTime] = useState<ClassTime>(
    original ?? {
      staffId: teachers[0]?.id ?? '',
      startMin: DEFAULT_START_MIN,
      weekdays: [],
    },
  );
  const otherTimes = original
    ? removeClassTime(service.startTimes, original)
    : service.startTimes;
  const warning = describeWarning(classTime, {
    ...rules,
    service: { ...service, startTimes: otherTimes },
  });

  function applyStartTimes(startTimes: StartTime[]): void {
    onChange(startTimes);
    closeSheet();
  }

  const doneButton = {
    label: original ? 'Done' : 'Add',
    isDisabled:
      classTime.weekdays.length === 0 ||
      !service.staffIds.includes(classTime.staffId),
    onPress: () => applyStartTimes(addClassTime(otherTimes, classTime)),
  };

  return (
    <Sheet
      title={`Class at ${formatter.formatMinuteOfDay(classTime.startMin)}`}
      footer={
        <>
          {warning ? (
            <WarningLine message={warning} />
          ) : (
            <Text variant="caption" style={styles.summary}>
              {classTime.weekdays.length === 0
                ? 'Choose one or more days'
                : `Ends at ${formatter.formatMinuteOfDay(classTime.startMin + service.durationMin)}`}
            </Text>
          )}
          {original ? (
            <ButtonPair
              size="large"
              leading={{
                variant: 'dangerTinted',
                label: 'Remove',
                onPress: () => applyStartTimes(otherTimes),
              }}
              trailing={doneButton}
            />
          ) : (
            <Button requiresNetwork {...doneButton} />
          )}
        </>
      }
    >
      <FieldFrame label="Every week on">
        <WeekdayPicker
          weekdays={classTime.weekdays}
          firstWeekday={firstWeekday}
          onChange={(weekdays) => setClassTime({ ...classTime, weekdays })}
        />
      </FieldFrame>
      <TimePicker
        minuteOfDay={classTime.startMin}
        onChange={(startMin) => setClassTime({ ...classTime, startMin })}
      />
      <FieldFrame label="Teacher">
        <ChipGroup label="Teacher">
          {teachers.map(({ id, displayName, photoId }) => (
            <Chip
              key={id}
              role="radio"
              label={displayName}
              avatarName={displayName}
              avatarPhotoId={photoId}
              isSelected={id === classTime.staffId}
              onPress={() => setClassTime({ ...classTime, staffId: id })}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
    </Sheet>
  );
}
