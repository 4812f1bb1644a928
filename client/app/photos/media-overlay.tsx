import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/controls/icon-button';
import { Text } from '@/components/display/text';
import { ToastHost } from '@/components/feedback/toast-host';
import { useHardwareBack } from '@/hooks/device/use-hardware-back';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { useStyles } from './media-overlay-styles';

interface MediaOverlayProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The black full-screen frame of the camera and the photo viewer. Show it with `openSheet`. */
export function MediaOverlay({
  title,
  footer,
  children,
}: MediaOverlayProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { closeSheet } = useSheet();
  useHardwareBack(closeSheet);
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={[
        styles.overlay,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          icon="x"
          label="Close"
          color={colors.onMedia}
          onPress={closeSheet}
        />
        <Text
          variant="section"
          role="heading"
          align="center"
          color={colors.onMedia}
          isDense
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <View style={styles.content}>
        {children}
        <View style={styles.toastAnchor}>
          <ToastHost />
        </View>
      </View>
      {footer}
    </View>
  );
}
