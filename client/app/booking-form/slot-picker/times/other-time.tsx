import {
  MINUTES_PER_HOUR,
  resolveZonedDay,
  toInstantMs,
  toTimestamp,
  toWallClock,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { RowGroup } from '@/components/layout/card';
import { TimeSheet } from '@/components/time/time-sheet';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { ChangeRow } from '../change-row';
import type { CustomTime } from '../custom-time';
import type { SlotPickerState } from '../use-slot-picker';

const DEFAULT_MINUTE_OF_DAY = 12 * MINUTES_PER_HOUR;

export function OtherTimeButton({
  picker,
}: {
  picker: SlotPickerState;
}): ReactNode {
  const openTimeSheet = useTimeSheet(picker);
  return (
    <Button
      variant="outline"
      size="small"
      icon="clock"
      label="Other time"
      onPress={openTimeSheet}
    />
  );
}

interface OtherTimeCardProps {
  customTime: CustomTime;
  picker: SlotPickerState;
}

/** Shows a chosen time that no tile offers, and why it cannot be booked if it cannot. */
export function OtherTimeCard({
  customTime: { startAt, choice, refusal },
  picker,
}: OtherTimeCardProps): ReactNode {
  const formatter = useFormatter();
  const openTimeSheet = useTimeSheet(picker);
  return (
    <>
      <RowGroup>
        <ChangeRow
          icon="clock"
          subject="time"
          title={formatter.formatTime(startAt)}
          subtitle={
            choice
              ? (choice.hoursWarnings[0]?.title ?? 'Free')
              : 'Not available'
          }
          onPress={openTimeSheet}
        />
      </RowGroup>
      {refusal !== null && (
        <Notice
          tone="danger"
          icon="slash"
          title={refusal}
          message="Choose another time, service or person."
        />
      )}
    </>
  );
}

function useTimeSheet(picker: SlotPickerState): () => void {
  const { timezone } = useCurrentShop().shop;
  const formatter = useFormatter();
  const { openSheet } = useSheet();
  const { date, lastStartAt, changeSelection } = picker;

  function selectTime(minuteOfDay: number): void {
    const startMs = toInstantMs(resolveZonedDay(date, timezone), minuteOfDay);
    changeSelection({ startAt: toTimestamp(startMs), isCustomTime: true });
  }

  return () =>
    openSheet(
      <TimeSheet
        title={`Start on ${formatter.formatDate(date, 'medium')}`}
        initialMinuteOfDay={
          lastStartAt
            ? toWallClock(Date.parse(lastStartAt), timezone).minuteOfDay
            : DEFAULT_MINUTE_OF_DAY
        }
        onSelect={selectTime}
      />,
    );
}
