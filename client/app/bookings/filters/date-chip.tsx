import type { ReactNode } from 'react';
import { Chip } from '@/components/choices/chip';
import { OptionSheet, type Option } from '@/components/sheets/option-sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import {
  DATE_PRESETS,
  type BookingFilters,
  type DatePreset,
} from './booking-filters';
import { DateRangeSheet } from './date-range-sheet';

const LABEL_BY_PRESET: Record<DatePreset, string> = {
  'from-today': 'From today',
  today: 'Today',
  'next-7-days': 'Next 7 days',
  past: 'Past',
  all: 'All dates',
};

const OPTIONS: Option<DatePreset | 'custom'>[] = [
  ...DATE_PRESETS.map((value) => ({ value, label: LABEL_BY_PRESET[value] })),
  { value: 'custom', label: 'Choose dates…' },
];

interface DateChipProps {
  dates: BookingFilters['dates'];
  onChange: (dates: BookingFilters['dates']) => void;
}

export function DateChip({ dates, onChange }: DateChipProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const { openSheet } = useSheet();
  const isPreset = typeof dates === 'string';
  const label = isPreset
    ? LABEL_BY_PRESET[dates]
    : formatter.formatDateRange(dates.from, dates.to, today);

  function selectOption(value: DatePreset | 'custom'): void {
    if (value === 'custom') {
      const range = isPreset ? null : dates;
      openSheet(<DateRangeSheet initialRange={range} onApply={onChange} />);
    } else {
      onChange(value);
    }
  }

  return (
    <Chip
      role="button"
      label={label}
      isSelected={dates !== 'all'}
      onPress={() =>
        openSheet(
          <OptionSheet
            title="Dates"
            options={OPTIONS}
            value={isPreset ? dates : 'custom'}
            onSelect={selectOption}
          />,
        )
      }
    />
  );
}
