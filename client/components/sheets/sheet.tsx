import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/hooks/device/use-hardware-back';
import { useSheet } from '@/hooks/use-sheet';
import { IconButton } from '../controls/icon-button';
import { Text } from '../display/text';
import { ToastHost } from '../feedback/toast-host';
import { SheetContent } from './sheet-content';
import { useStyles } from './sheet-styles';

interface SheetProps {
  title: string;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** Set when `children` hold their own list; the sheet then adds no scrolling or padding. */
  hasOwnScrolling?: boolean;
  /** Keeps the height constant while the content changes, as during a search. */
  isFullHeight?: boolean;
  /** Replaces closing for the close button, the scrim and Android's back. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** The panel of a bottom sheet. Show it with `useSheet().openSheet`. */
export function Sheet({
  title,
  footer,
  hasOwnScrolling,
  isFullHeight,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { closeSheet } = useSheet();
  const dismissSheet = onDismiss ?? closeSheet;
  useHardwareBack(dismissSheet);
  // The keyboard's height is reported as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const bottomSpacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, -keyboardOffset.value),
  }));

  return (
    <>
      <Pressable
        aria-hidden
        onPress={dismissSheet}
        style={StyleSheet.absoluteFill}
      />
      <View
        pointerEvents="box-none"
        style={[styles.frame, { marginTop: topInset }]}
      >
        <ToastHost />
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[styles.panel, isFullHeight && styles.fullHeight]}
        >
          <View style={styles.header}>
            <Text variant="section" role="heading" isDense style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={dismissSheet} />
          </View>
          {hasOwnScrolling ? children : <SheetContent>{children}</SheetContent>}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          <Animated.View style={bottomSpacerStyle} />
        </View>
      </View>
    </>
  );
}
