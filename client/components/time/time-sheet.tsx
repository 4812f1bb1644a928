import { useState, type ReactNode } from 'react';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { Button } from '../controls/button';
import { Text } from '../display/text';
import { Sheet } from '../sheets/sheet';
import { TimePicker } from './time-picker';

interface TimeSheetProps {
  title: string;
  /** From 0 to 1439. */
  initialMinuteOfDay: number;
  onSelect: (minuteOfDay: number) => void;
}

/** Picks one time of day and closes. */
export function TimeSheet({
  title,
  initialMinuteOfDay,
  onSelect,
}: TimeSheetProps): ReactNode {
  const formatter = useFormatter();
  const { closeSheet } = useSheet();
  const [minuteOfDay, setMinuteOfDay] = useState(initialMinuteOfDay);

  function selectTime(): void {
    closeSheet();
    onSelect(minuteOfDay);
  }

  return (
    <Sheet title={title} footer={<Button label="Done" onPress={selectTime} />}>
      <Text variant="title" align="center" aria-live="polite" isTabular>
        {formatter.formatMinuteOfDay(minuteOfDay)}
      </Text>
      <TimePicker minuteOfDay={minuteOfDay} onChange={setMinuteOfDay} />
    </Sheet>
  );
}
