import type { BookingStatus } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import type { IconName } from '@/components/display/icon';
import type { StatusAppearance } from '@/components/display/status-badge';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { playErrorHaptic } from '@/services/haptics';
import { useColors } from '@/theme';
import type { ScheduleEntry } from '../../entries';
import { useOpenEntry } from '../../use-open-entry';
import { getDragRefusal, LIFT_DELAY_MS } from '../gestures/drag-rules';
import { BlockLabel, type BlockSize } from './block-label';
import { useStyles } from './block-styles';
import { getEntryText } from './block-text';
import { memoizeByValue } from './memoize-by-value';

/** Confirmed is the one status without an icon, so that the exceptions stand out. */
const ICON_BY_STATUS: Partial<Record<BookingStatus, IconName>> = {
  pending: 'clock',
  completed: 'check',
  no_show: 'user-x',
};
const MOVE_ACTIONS = [{ name: 'reschedule', label: 'Reschedule' }];

interface EntryBlockProps {
  entry: ScheduleEntry;
  size: BlockSize;
  appearance: StatusAppearance;
}

export const EntryBlock = memoizeByValue(function EntryBlock({
  entry,
  size,
  appearance,
}: EntryBlockProps): ReactNode {
  const styles = useStyles();
  const { foreground, background } = useColors().tones[appearance.tone];
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const openEntry = useOpenEntry(entry);
  const text = getEntryText(entry, appearance.label, useFormatter());
  const { id: bookingId, status } = entry.booking;
  const dragRefusal = getDragRefusal(entry, useIsOnline());

  function explainRefusal(): void {
    if (!dragRefusal) return;
    playErrorHaptic();
    showToast({ kind: 'error', message: dragRefusal });
  }

  return (
    <Touchable
      aria-label={text.accessibilityLabel}
      accessibilityActions={dragRefusal ? undefined : MOVE_ACTIONS}
      onAccessibilityAction={() =>
        navigation.navigate('Reschedule', { bookingId })
      }
      onPress={openEntry}
      // Also keeps the release after a drag from counting as a press.
      onLongPress={explainRefusal}
      delayLongPress={LIFT_DELAY_MS}
      style={styles.frame}
    >
      <View style={[styles.block, { backgroundColor: background }]}>
        <View
          style={
            status === 'pending'
              ? [styles.outline, styles.dashed, { borderColor: foreground }]
              : [styles.accent, { backgroundColor: foreground }]
          }
        />
        <BlockLabel
          text={text}
          size={size}
          color={foreground}
          icon={ICON_BY_STATUS[status]}
        />
      </View>
    </Touchable>
  );
});
