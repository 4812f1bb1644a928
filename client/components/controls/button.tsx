import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors, type Colors } from '@/theme';
import { Icon, type IconName } from '../display/icon';
import { Text } from '../display/text';
import { useStyles } from './button-styles';
import { Touchable } from './touchable';

type ButtonVariant =
  'primary' | 'tinted' | 'outline' | 'text' | 'danger' | 'dangerTinted';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is for footers and sheets, `small` for cards and headers. */
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  /** Disables the button while the phone is offline. Set it on whatever edits. */
  requiresNetwork?: boolean;
  /** Limits the label's growth with the system text size, as in a header. */
  isDense?: boolean;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  requiresNetwork = false,
  isDense = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const labelColor = isUnavailable
    ? colors.disabled
    : getLabelColor(variant, colors);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isUnavailable && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={labelColor} />}
      {icon && !isLoading && <Icon name={icon} size={16} color={labelColor} />}
      <Text
        variant={size === 'large' ? 'row' : 'label'}
        color={labelColor}
        align="center"
        isDense={isDense}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function getLabelColor(variant: ButtonVariant, colors: Colors): string {
  const colorByVariant: Record<ButtonVariant, string> = {
    primary: colors.onPrimary,
    tinted: colors.tones.primary.foreground,
    outline: colors.body,
    text: colors.primary,
    danger: colors.onDanger,
    dangerTinted: colors.tones.danger.foreground,
  };
  return colorByVariant[variant];
}
