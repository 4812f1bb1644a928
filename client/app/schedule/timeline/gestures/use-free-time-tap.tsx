import { toTimestamp } from '@dayline/core';
import { useCallback, useEffect, useState } from 'react';
import { useSheet } from '@/hooks/use-sheet';
import { playSelectionHaptic } from '@/services/haptics';
import { findPointAbove, type SnapPoint } from '../../layout/snap-points';
import type { ColumnLayout } from '../../layout/timeline-layout';
import { FreeTimeSheet } from './free-time-sheet';

/** The mark shows for this long before the sheet, which may cover it. */
const SHEET_DELAY_MS = 150;

interface TappedTime extends SnapPoint {
  column: ColumnLayout;
}

export interface FreeTimeTap {
  /** Set from the tap until its sheet closes. */
  tappedTime: TappedTime | null;
  /** Keeps its identity. */
  tapFreeTime: (column: ColumnLayout, y: number) => void;
}

export function useFreeTimeTap(): FreeTimeTap {
  const { openSheet, isCovered } = useSheet();
  const [tappedTime, setTappedTime] = useState<TappedTime | null>(null);

  useEffect(() => {
    if (!tappedTime || isCovered) return;
    const sheet = (
      <FreeTimeSheet
        member={tappedTime.column.member}
        startAt={toTimestamp(tappedTime.startMs)}
        onClose={() => setTappedTime(null)}
      />
    );
    const timer = setTimeout(() => openSheet(sheet), SHEET_DELAY_MS);
    return () => clearTimeout(timer);
  }, [tappedTime, isCovered, openSheet]);

  const tapFreeTime = useCallback((column: ColumnLayout, y: number): void => {
    const point = findPointAbove(column.snapPoints, y);
    if (!point) return;
    playSelectionHaptic();
    setTappedTime({ ...point, column });
  }, []);

  return { tappedTime, tapFreeTime };
}
