import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme';
import { useStyles } from './switch-styles';

interface SwitchProps {
  /** For screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Every switch edits server data, so it is disabled while the phone is offline. */
export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  return (
    <NativeSwitch
      accessible
      // Unlike View, the native Switch does not translate `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={!isOnline}
      thumbColor={colors.switchThumb}
      trackColor={{ true: colors.accent, false: colors.controlBorder }}
      ios_backgroundColor={colors.controlBorder}
      style={[styles.switch, !isOnline && styles.disabled]}
    />
  );
}
