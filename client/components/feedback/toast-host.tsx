import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/use-runtime';
import { useIsTopmost } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { Touchable } from '../controls/touchable';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useStyles } from './toast-host-styles';

const DURATION_MS_BY_KIND = { success: 3000, error: 10_000 };

/**
 * Each screen and sheet has its own host, because iOS presents a modal screen
 * above anything at the app's root. Only the topmost host shows the toast.
 */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { toast: currentToast, dismissToast } = useStore(
    useRuntime().toastStore,
  );
  const toast = useIsTopmost() ? currentToast : null;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dismissToast(toast),
      DURATION_MS_BY_KIND[toast.kind],
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  return (
    <Animated.View role="alert" entering={FadeInDown} style={styles.toast}>
      {toast.kind === 'error' ? (
        <Icon name="alert-circle" color={colors.inverseDanger} />
      ) : (
        <Icon name="check-circle" color={colors.inversePrimary} />
      )}
      <Text variant="detail" color={colors.onInverse} style={styles.message}>
        {toast.message}
      </Text>
      {toast.onRetry && (
        <Touchable
          style={styles.retry}
          onPress={() => {
            dismissToast(toast);
            toast.onRetry?.();
          }}
        >
          <Text variant="label" color={colors.inversePrimary}>
            Retry
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}
