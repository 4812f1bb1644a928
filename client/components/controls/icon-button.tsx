import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme';
import { Icon, type IconName } from '../display/icon';
import { useStyles } from './icon-button-styles';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'raised' | 'filled' | 'primary';
  /** A theme colour for the icon. */
  color?: string;
  isDisabled?: boolean;
  /** Disables the button while the phone is offline. Set it on whatever edits. */
  requiresNetwork?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
  requiresNetwork = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const defaultColor =
    variant === 'primary' ? colors.onPrimary : colors.heading;
  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isUnavailable && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color ?? defaultColor} />
    </Touchable>
  );
}
