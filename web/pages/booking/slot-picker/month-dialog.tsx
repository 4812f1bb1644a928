import {
  addDays,
  DAYS_PER_WEEK,
  formatDayLabel,
  getWeekday,
  listDates,
  listWeekdays,
} from '@dayline/core';
import clsx from 'clsx';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { Dialog } from '@/components/layout/dialog';
import { useSlots } from '@/hooks/data/slots';
import { useFormatter } from '@/hooks/use-formatter';
import { getBrowserLocale } from '@/services/browser-locale';
import { isSelectableDate } from './bookable-dates';
import { getMonth } from './month';
import type { SlotPickerState } from './use-slot-picker';
import styles from './month-dialog.module.css';

interface MonthDialogProps {
  picker: SlotPickerState;
  onSelectDate: (date: string) => void;
  onClose: () => void;
}

export function MonthDialog({
  picker,
  onSelectDate,
  onClose,
}: MonthDialogProps): ReactNode {
  const { today, lastDate } = picker;
  const formatter = useFormatter(picker.timezone);
  const [month, setMonth] = useState(getMonth(picker.date ?? today));
  const { data: slotList } = useSlots(picker.source, month);
  const weekdays = listWeekdays(getFirstWeekday());

  function renderDate(date: string): ReactNode {
    const day = slotList?.days.find((slotDay) => slotDay.date === date);
    const isSelectable = isSelectableDate(date, picker);
    const slotCount = day?.slots.length;
    return (
      <button
        key={date}
        type="button"
        aria-label={formatDayLabel(date, day, formatter)}
        aria-pressed={date === picker.date}
        aria-current={date === today && 'date'}
        disabled={!isSelectable || slotCount === 0}
        onClick={() => {
          onClose();
          onSelectDate(date);
        }}
        className={clsx(
          styles.date,
          slotCount && styles.free,
          isSelectable && day?.closed && styles.closed,
        )}
        style={{ gridColumn: weekdays.indexOf(getWeekday(date)) + 1 }}
      >
        {Number(date.slice(-2))}
      </button>
    );
  }

  return (
    <Dialog title="Choose a date" onClose={onClose}>
      <div className={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={month.from <= today}
          onClick={() => setMonth(getMonth(addDays(month.from, -1)))}
        />
        <h3 aria-live="polite">{formatter.formatDate(month.from, 'month')}</h3>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={month.to >= lastDate}
          onClick={() => setMonth(getMonth(addDays(month.to, 1)))}
        />
      </div>
      <div className={styles.grid}>
        {weekdays.map((weekday) => (
          <span key={weekday} aria-hidden className={styles.caption}>
            {formatter.formatWeekday(weekday, 'shortWeekday')}
          </span>
        ))}
        {listDates(month.from, month.to).map(renderDate)}
      </div>
      <p className={styles.caption}>
        You can book up to {formatter.formatDate(lastDate, 'long')}.
      </p>
    </Dialog>
  );
}

/** Returns 0 for Sunday. A browser without `getWeekInfo` gets Monday. */
function getFirstWeekday(): number {
  const weekInfo = new Intl.Locale(getBrowserLocale()).getWeekInfo?.();
  return (weekInfo?.firstDay ?? 1) % DAYS_PER_WEEK;
}
