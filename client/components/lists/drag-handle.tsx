import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme';
import { Touchable } from '../controls/touchable';
import { Icon } from '../display/icon';
import { useStyles } from './drag-handle-styles';

interface DragHandleProps {
  label: string;
  index: number;
  itemCount: number;
  onDragStart: () => void;
  onMove: (toIndex: number) => void;
}

/** Starts a drag. A screen reader gets the actions Move up and Move down instead. */
export function DragHandle({
  label,
  index,
  itemCount,
  onDragStart,
  onMove,
}: DragHandleProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const moves = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => isOnline && toIndex >= 0 && toIndex < itemCount);
  const isDisabled = moves.length === 0;

  function performMove(actionName: string): void {
    const move = moves.find(({ name }) => name === actionName);
    if (!move) return;
    onMove(move.toIndex);
    AccessibilityInfo.announceForAccessibility(
      `${label} is now ${move.toIndex + 1} of ${itemCount}`,
    );
  }

  return (
    <Touchable
      aria-label={`Reorder ${label}`}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={(event) =>
        performMove(event.nativeEvent.actionName)
      }
      disabled={isDisabled}
      onPressIn={onDragStart}
      style={styles.handle}
    >
      <Icon name="menu" color={isDisabled ? colors.border : colors.secondary} />
    </Touchable>
  );
}
