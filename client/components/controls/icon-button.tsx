import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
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
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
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
  isLoading = false,
  requiresNetwork = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const isPrimary = variant === 'primary';
  const primaryIconColor = isUnavailable ? colors.disabled : colors.onPrimary;
  const iconColor = color ?? (isPrimary ? primaryIconColor : colors.heading);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isUnavailable && (isPrimary ? styles.disabledPrimary : styles.disabled),
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={iconColor} />
      ) : (
        <Icon name={icon} size={22} color={iconColor} />
      )}
    </Touchable>
  );
}
