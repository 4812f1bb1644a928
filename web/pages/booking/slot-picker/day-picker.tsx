import {
  addDays,
  DAYS_PER_WEEK,
  formatDayLabel,
  listDates,
} from '@dayline/core';
import clsx from 'clsx';
import { Calendar, ChevronLeft, ChevronRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { ChoiceTile } from '@/components/controls/choice-tile';
import { IconButton } from '@/components/controls/icon-button';
import { useFormatter } from '@/hooks/use-formatter';
import { getDayStatus } from './bookable-dates';
import { MonthDialog } from './month-dialog';
import { PickerSection } from './picker-section';
import type { SlotPickerState } from './use-slot-picker';
import styles from './day-picker.module.css';

interface DayPickerProps {
  picker: SlotPickerState;
  onSelectDate: (date: string) => void;
}

export function DayPicker({ picker, onSelectDate }: DayPickerProps): ReactNode {
  const { today, lastDate, week } = picker;
  const formatter = useFormatter(picker.timezone);
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const shownDate = picker.date ?? today;
  const nextWeekDate = addDays(shownDate, DAYS_PER_WEEK);

  return (
    <PickerSection
      title={formatter.formatDate(shownDate, 'month')}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label="Previous week"
            disabled={week.from <= today}
            onClick={() => onSelectDate(addDays(shownDate, -DAYS_PER_WEEK))}
          />
          <IconButton
            icon={ChevronRight}
            label="Next week"
            disabled={week.to >= lastDate}
            onClick={() =>
              onSelectDate(nextWeekDate < lastDate ? nextWeekDate : lastDate)
            }
          />
          <IconButton
            icon={Calendar}
            label="Choose a date"
            onClick={() => setIsMonthOpen(true)}
            className={styles.monthButton}
          />
        </>
      }
    >
      <div role="radiogroup" aria-label="Day" className={styles.week}>
        {listDates(week.from, week.to).map((date) => (
          <DayTile
            key={date}
            date={date}
            picker={picker}
            onSelectDate={onSelectDate}
          />
        ))}
      </div>
      {isMonthOpen && (
        <MonthDialog
          picker={picker}
          onSelectDate={onSelectDate}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </PickerSection>
  );
}

function DayTile({
  date,
  picker,
  onSelectDate,
}: DayPickerProps & { date: string }): ReactNode {
  const formatter = useFormatter(picker.timezone);
  const day = picker.weekDays.find((weekDay) => weekDay.date === date);
  const status = day ? getDayStatus(day, picker) : 'free';

  return (
    <ChoiceTile
      name="date"
      label={formatDayLabel(date, day, formatter)}
      checked={date === picker.date}
      disabled={date > picker.lastDate}
      isMuted={status !== 'free'}
      onChange={() => onSelectDate(date)}
      className={styles.day}
    >
      <small>{formatter.formatDate(date, 'shortWeekday')}</small>
      <span
        className={clsx(
          status === 'free' && styles.free,
          day?.closed && styles.closed,
        )}
      >
        {Number(date.slice(-2))}
      </span>
      {status === 'full' && <span className={styles.tag}>Full</span>}
    </ChoiceTile>
  );
}
