import type { ReactNode } from 'react';
import { Switch as NativeSwitch, Platform, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme';
import { THUMB_TRAVEL, useStyles } from './switch-styles';
import { Touchable } from './touchable';

const SLIDE_DURATION_MS = 150;

interface SwitchProps {
  /** For screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Every switch edits server data, so it is disabled while the phone is offline. */
export function Switch(props: SwitchProps): ReactNode {
  const isOnline = useIsOnline();
  const PlatformSwitch = Platform.OS === 'ios' ? SystemSwitch : MaterialSwitch;
  return <PlatformSwitch {...props} isDisabled={!isOnline} />;
}

interface PlatformSwitchProps extends SwitchProps {
  isDisabled: boolean;
}

function SystemSwitch({
  label,
  value,
  onChange,
  isDisabled,
}: PlatformSwitchProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <NativeSwitch
      // Unlike View, the native Switch does not translate `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colors.accent }}
      style={styles.systemSwitch}
    />
  );
}

/** React Native's Android switch is the thin Material 2 one, with a touch target under 44. */
function MaterialSwitch({
  label,
  value,
  onChange,
  isDisabled,
}: PlatformSwitchProps): ReactNode {
  const styles = useStyles();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(thumbOffset, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, slideStyle]} />
      </View>
    </Touchable>
  );
}
