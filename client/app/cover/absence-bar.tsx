import {
  addDays,
  DAYS_PER_WEEK,
  MAX_DATE,
  type DateRange,
  type StaffMember,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/choices/chip';
import { OptionSheet } from '@/components/sheets/option-sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { DateRangeSheet } from '../bookings/filters/date-range-sheet';
import { toStaffOption } from '../bookings/filters/staff-chip';
import type { Absence } from './absence';
import { useStyles } from './cover-styles';

const CUSTOM_DATES_LABEL = 'Choose dates…';

interface AbsenceBarProps {
  absence: Absence;
  staff: StaffMember[];
  onSelectStaff: (staffId: string) => void;
  onSelectDates: (dates: DateRange) => void;
}

export function AbsenceBar({
  absence: { member, dates },
  staff,
  onSelectStaff,
  onSelectDates,
}: AbsenceBarProps): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();
  return (
    <View style={styles.absenceBar}>
      <View style={styles.memberChip}>
        <Chip
          role="button"
          label={member.displayName}
          avatarName={member.displayName}
          avatarPhotoId={member.photoId}
          isSelected
          onPress={() =>
            openSheet(
              <OptionSheet
                title="Who is away?"
                options={staff.map(toStaffOption)}
                value={member.id}
                onSelect={onSelectStaff}
              />,
            )
          }
        />
      </View>
      <View style={styles.datesChip}>
        <DatesChip dates={dates} onSelect={onSelectDates} />
      </View>
    </View>
  );
}

interface DatesChipProps {
  dates: DateRange;
  onSelect: (dates: DateRange) => void;
}

function DatesChip({ dates, onSelect }: DatesChipProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const { openSheet } = useSheet();
  const presets = listPresets(today);
  const presetLabel = presets.find(
    ({ from, to }) => from === dates.from && to === dates.to,
  )?.label;

  function selectOption(label: string): void {
    const preset = presets.find((preset) => preset.label === label);
    if (preset) {
      onSelect({ from: preset.from, to: preset.to });
    } else {
      const range = presetLabel ? null : dates;
      openSheet(<DateRangeSheet initialRange={range} onApply={onSelect} />);
    }
  }

  const labels = [...presets.map(({ label }) => label), CUSTOM_DATES_LABEL];
  return (
    <Chip
      role="button"
      label={
        presetLabel ?? formatter.formatDateRange(dates.from, dates.to, today)
      }
      isSelected
      onPress={() =>
        openSheet(
          <OptionSheet
            title="When are they away?"
            options={labels.map((label) => ({ value: label, label }))}
            value={presetLabel ?? CUSTOM_DATES_LABEL}
            onSelect={selectOption}
          />,
        )
      }
    />
  );
}

function listPresets(today: string): (DateRange & { label: string })[] {
  const tomorrow = addDays(today, 1);
  const weekEnd = addDays(today, DAYS_PER_WEEK - 1);
  return [
    { label: 'Today', from: today, to: today },
    { label: 'Tomorrow', from: tomorrow, to: tomorrow },
    { label: 'Next 7 days', from: today, to: weekEnd },
    { label: 'From today on', from: today, to: MAX_DATE },
  ];
}
