import type { ReactNode } from 'react';
import { Icon, type IconName } from '../display/icon';
import { Text } from '../display/text';
import { useStyles } from './select-button-styles';
import { useStyles as useInputStyles } from './text-input-styles';
import { Touchable } from './touchable';

interface SelectButtonProps {
  /** Names the value for screen readers. */
  label: string;
  value: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Shows a value in the box of a text input, and opens its picker. */
export function SelectButton({
  label,
  value,
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: SelectButtonProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      style={[inputStyles.box, styles.select, isInvalid && inputStyles.invalid]}
      onPress={onPress}
    >
      <Text style={styles.value}>{value}</Text>
      <Icon name={icon} />
    </Touchable>
  );
}
