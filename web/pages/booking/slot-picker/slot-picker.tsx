import { Globe } from 'lucide-react';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { getForeignTimezoneName } from '@/services/timezone-name';
import { getDayStatus } from './bookable-dates';
import { DayPicker } from './day-picker';
import { SlotGrid, SlotGridSkeleton } from './slot-grid';
import { UnavailableDay } from './unavailable-day';
import type { SlotPickerState, SlotSelection } from './use-slot-picker';
import styles from './slot-picker.module.css';

interface SlotPickerProps {
  picker: SlotPickerState;
  /** Omitted for Anyone. */
  staffName?: string;
  partySize: number;
  showsSeats: boolean;
  /** The start of the booking that is being rescheduled. */
  currentStartAt?: string;
  onChange: (selection: SlotSelection) => void;
}

export function SlotPicker({
  picker,
  staffName,
  partySize,
  onChange,
  ...gridProps
}: SlotPickerProps): ReactNode {
  const timezoneName = getForeignTimezoneName(picker.timezone);

  function selectDate(date: string): void {
    onChange({ date, startAt: null });
  }

  return (
    <>
      <DayPicker picker={picker} onSelectDate={selectDate} />
      {timezoneName && (
        <p className={styles.timezone}>
          <Globe size={16} />
          Times are in {timezoneName}
        </p>
      )}
      <QueryView
        query={picker.dayQuery}
        subject="the free times"
        skeleton={<SlotGridSkeleton />}
      >
        {(day) => {
          const status = getDayStatus(day, picker);
          return status === 'free' ? (
            <SlotGrid
              picker={picker}
              day={day}
              onSelectStart={(startAt) => onChange({ date: day.date, startAt })}
              {...gridProps}
            />
          ) : (
            <UnavailableDay
              picker={picker}
              date={day.date}
              status={status}
              staffName={staffName}
              partySize={partySize}
              onSelectDate={selectDate}
            />
          );
        }}
      </QueryView>
    </>
  );
}
