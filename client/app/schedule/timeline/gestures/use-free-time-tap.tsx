import { toTimestamp } from '@dayline/core';
import { useCallback, useState } from 'react';
import { useSheet } from '@/hooks/use-sheet';
import { playSelectionHaptic } from '@/services/haptics';
import { TOUCH_TARGET } from '@/theme';
import { findPointAbove, type SnapPoint } from '../../layout/snap-points';
import type { ColumnLayout, Frame } from '../../layout/timeline-layout';
import { FreeTimeSheet } from './free-time-sheet';

interface TappedTime extends SnapPoint {
  frame: Frame;
}

interface FreeTimeTap {
  /** Set while its sheet is open. */
  tappedTime: TappedTime | null;
  openFreeTime: (column: ColumnLayout, y: number) => void;
}

export function useFreeTimeTap(): FreeTimeTap {
  const { openSheet } = useSheet();
  const [tappedTime, setTappedTime] = useState<TappedTime | null>(null);

  const openFreeTime = useCallback(
    ({ member, left, width, snapPoints }: ColumnLayout, y: number): void => {
      const point = findPointAbove(snapPoints, y);
      if (!point) return;
      const { top, startMs } = point;
      playSelectionHaptic();
      setTappedTime({
        ...point,
        frame: { left, width, top, height: TOUCH_TARGET },
      });
      openSheet(
        <FreeTimeSheet
          member={member}
          startAt={toTimestamp(startMs)}
          onClose={() => setTappedTime(null)}
        />,
      );
    },
    [openSheet],
  );
  return { tappedTime, openFreeTime };
}
