import {
  formatSeatsLeft,
  getSlotLabels,
  groupSlots,
  type Slot,
  type SlotDay,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { ChoiceTile } from '@/components/controls/choice-tile';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { useFormatter } from '@/hooks/use-formatter';
import { PickerSection } from './picker-section';
import type { SlotPickerState } from './use-slot-picker';
import styles from './slot-grid.module.css';

const SKELETON_TILE_COUNT = 12;

interface SlotGridProps {
  picker: SlotPickerState;
  day: SlotDay;
  showsSeats: boolean;
  currentStartAt?: string;
  onSelectStart: (startAt: string) => void;
}

export function SlotGrid({
  picker,
  day,
  showsSeats,
  currentStartAt,
  onSelectStart,
}: SlotGridProps): ReactNode {
  const formatter = useFormatter(picker.timezone);

  function renderSlot({
    startAt,
    availableSeats,
    teacherName,
  }: Slot): ReactNode {
    const isCurrent = startAt === currentStartAt;
    const time = formatter.formatTime(startAt);
    const { label, digits, caption } = getSlotLabels({
      time,
      isCurrent,
      seatCount: showsSeats || teacherName ? availableSeats : null,
    });
    const tileProps = {
      name: 'start',
      checked: startAt === picker.startAt,
      disabled: isCurrent,
      onChange: () => onSelectStart(startAt),
    };
    if (!teacherName) {
      return (
        <ChoiceTile key={startAt} label={label} {...tileProps}>
          <span>{digits}</span>
          {caption && <small>{caption}</small>}
        </ChoiceTile>
      );
    }
    return (
      <ChoiceTile
        key={startAt}
        label={`${label}, with ${teacherName}`}
        className={styles.class}
        {...tileProps}
      >
        <span>{time}</span>
        <small className={styles.teacher}>with {teacherName}</small>
        <small>{isCurrent ? caption : formatSeatsLeft(availableSeats)}</small>
      </ChoiceTile>
    );
  }

  return (
    <div role="radiogroup" aria-label="Time" className={styles.groups}>
      {groupSlots(day.slots, day.date, picker.timezone).map(
        ({ title, slots }) => (
          <PickerSection key={title} title={title}>
            <div className={styles.grid}>{slots.map(renderSlot)}</div>
          </PickerSection>
        ),
      )}
    </div>
  );
}

export function SlotGridSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width={72} height={20} />
      <div className={styles.grid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <SkeletonBlock
            key={index}
            height="var(--touch-target)"
            borderRadius="var(--radius-small)"
          />
        ))}
      </div>
    </Skeleton>
  );
}
