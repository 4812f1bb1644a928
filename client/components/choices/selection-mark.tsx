import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme';
import { Icon } from '../display/icon';
import { useStyles } from './selection-mark-styles';

interface SelectionMarkProps {
  shape: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** Decorative: the enclosing control carries the role and the state. */
export function SelectionMark({
  shape,
  isSelected,
}: SelectionMarkProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[styles.mark, styles[shape], isSelected && styles.selectedMark]}
    >
      {isSelected && <Icon name="check" size={14} color={colors.onPrimary} />}
    </View>
  );
}
